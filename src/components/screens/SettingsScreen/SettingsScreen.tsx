import ChevronRight from "lucide-react-native/icons/chevron-right";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import ScanSearch from "lucide-react-native/icons/scan-search";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { SafeArea } from "components/layout/Screen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { ErrorBanner } from "components/ui/Banner";
import { Icon } from "components/ui/Icon";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow, ToggleRow } from "components/ui/ListRow";
import { SegmentedControl } from "components/ui/SegmentedControl";
import { Text } from "components/ui/Text";
import { APP_VERSION } from "config/appVersion";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { useToast } from "hooks/useToast";
import type { Settings } from "services/storage/settingsRecord";

import { DeleteAllDataSection } from "./components/DeleteAllDataSection";
import { NumberSettingRow } from "./components/NumberSettingRow";

const APPEARANCES = ["system", "dark", "light"] as const;

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { value: settings, loadError, load, update } = useStore(useAppStores().settings);

  const saveSettings = (changes: Partial<Settings>): void => {
    update((current) => ({ ...current, ...changes })).catch(toast.showError);
  };

  return (
    <SafeArea>
      <ScreenHeader title={t("settings.title")} />
      <ScrollView>
        <View className="gap-5 px-page pb-6 pt-1">
          <ErrorBanner
            error={loadError}
            action={{ label: t("common.retry"), onPress: () => void load() }}
          />
          <View className="gap-2">
            <Text variant="label" color="secondary" role="heading">
              {t("settings.groups.appearance")}
            </Text>
            <SegmentedControl
              label={t("settings.groups.appearance")}
              options={APPEARANCES.map((value) => ({
                value,
                label: t(`settings.appearances.${value}`),
              }))}
              value={settings.appearance}
              onChange={(appearance) => saveSettings({ appearance })}
            />
          </View>
          <ListGroup title={t("settings.groups.commands")}>
            <NumberSettingRow name="historyLimit" icon={RotateCcwClock} />
            <NumberSettingRow name="scanCount" icon={ScanSearch} />
          </ListGroup>
          <ListGroup title={t("settings.groups.security")}>
            <ToggleRow
              icon={ShieldAlert}
              title={t("settings.confirmDangerous.title")}
              subtitle={t("settings.confirmDangerous.subtitle")}
              isOn={settings.confirmDangerous}
              onChange={(confirmDangerous) => saveSettings({ confirmDangerous })}
            />
            <ListRow
              icon={FingerprintPattern}
              title={t("settings.trustedHosts")}
              trailing={<Icon icon={ChevronRight} size={18} color="secondary" />}
              onPress={() => navigation.navigate("TrustedHosts")}
            />
          </ListGroup>
          <DeleteAllDataSection />
          <ListGroup title={t("settings.groups.about")}>
            <ListRow title={t("settings.version")} value={APP_VERSION} />
            <ListRow
              title={t("settings.privacy.title")}
              subtitle={t("settings.privacy.statement")}
            />
            <ListRow title={t("settings.fonts.title")} subtitle={t("settings.fonts.credits")} />
          </ListGroup>
        </View>
      </ScrollView>
    </SafeArea>
  );
};
