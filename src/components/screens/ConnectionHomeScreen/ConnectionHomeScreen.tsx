import type { ReactElement, ReactNode } from "react";

import { Screen } from "components/layout/Screen";
import { SessionBanner } from "components/layout/SessionBanner";
import type { HomeTabParams } from "config/routes";
import { useSessionStatus } from "hooks/useSession";

import { FirstConnectState } from "./components/FirstConnectState";
import { SessionHeader } from "./components/SessionHeader";

interface ConnectionHomeScreenProps {
  activeTab: keyof HomeTabParams;
  /** The tabs and their bar. Once shown, they stay, so that loaded data survives a lost link. */
  children: ReactNode;
}

export const ConnectionHomeScreen = ({
  activeTab,
  children,
}: ConnectionHomeScreenProps): ReactElement => {
  const hasConnected = useSessionStatus((status) => status.hasConnected);
  return (
    <Screen>
      <SessionHeader activeTab={activeTab} />
      {hasConnected ? (
        <>
          <SessionBanner className="mx-page mb-2" />
          {children}
        </>
      ) : (
        <FirstConnectState />
      )}
    </Screen>
  );
};
