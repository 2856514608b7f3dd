import { AppStoresContext, useRequiredContext } from "providers/contexts";
import type { AppStores } from "stores/createAppStores";

export const useAppStores = (): AppStores => useRequiredContext(AppStoresContext);
