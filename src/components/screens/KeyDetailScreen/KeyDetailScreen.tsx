import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo } from "react";

import { useRouteParams } from "hooks/useAppNavigation";
import { useSessionStores } from "hooks/useSession";
import { OpenKey } from "stores/OpenKey";

import { OpenKeyView } from "./components/OpenKeyView";

export const KeyDetailScreen = (): ReactElement => {
  const { name, type } = useRouteParams("KeyDetail");
  const stores = useSessionStores();
  const openKey = useMemo(() => new OpenKey(stores, name, type), [stores, name, type]);

  useEffect(() => stores.keyDetail.getState().attachKey(openKey), [stores, openKey]);
  useFocusEffect(
    useCallback(() => {
      openKey.setVisible(true);
      return () => openKey.setVisible(false);
    }, [openKey]),
  );

  return <OpenKeyView key={name} openKey={openKey} />;
};
