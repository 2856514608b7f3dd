import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Footer } from "components/layout/Footer";
import {
  useKeyBrowser,
  useKeyBrowserState,
} from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Banner } from "components/ui/Banner";
import { ButtonRow } from "components/ui/ButtonRow";
import { Chip } from "components/ui/Chip";
import { useIsConnected } from "hooks/useSession";
import { MAX_KEY_NAME_COUNT } from "services/keys/keyLimits";

import { ProgressLine, getScanPercent } from "./ProgressLine";

/** The progress of an unfinished scan, with the actions that continue or stop it. */
export const ScanControls = (): ReactElement => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { activity, progress } = useKeyBrowserState("activity", "progress");
  const { loadMore, searchAll, stopScan } = useKeyBrowserState("loadMore", "searchAll", "stopScan");
  const isFull = useKeyBrowser((state) => state.keyCount >= MAX_KEY_NAME_COUNT);

  if (isFull) {
    return (
      <Footer>
        <Banner
          title={t("keyBrowser.scan.limitTitle")}
          message={t("keyBrowser.scan.limitMessage")}
        />
      </Footer>
    );
  }

  const percent = getScanPercent(progress);
  const detail =
    percent === undefined
      ? t("keyBrowser.scan.examined", { count: progress.examinedKeyCount })
      : t("keyBrowser.scan.percent", { percent: percent === 0 ? "<1" : percent });
  const title = t(activity === "idle" ? "keyBrowser.scan.paused" : "keyBrowser.scan.searching");

  return (
    <Footer>
      <ProgressLine title={title} detail={detail} percent={percent} tone="violet">
        {activity === "searchingAll" && <Chip label={t("keyBrowser.stop")} onPress={stopScan} />}
      </ProgressLine>
      {activity !== "searchingAll" && (
        <ButtonRow>
          <Chip
            label={t("keyBrowser.scan.loadMore")}
            isDisabled={!isConnected || activity !== "idle"}
            onPress={() => void loadMore()}
          />
          <Chip
            tone="violet"
            label={t("keyBrowser.scan.searchAll")}
            isDisabled={!isConnected}
            onPress={() => void searchAll()}
          />
        </ButtonRow>
      )}
    </Footer>
  );
};
