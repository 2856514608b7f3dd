import { type Context, createContext, useContext } from "react";

import type { ConfirmationRequest } from "components/ui/ConfirmationSheet";
import type { ColorScheme } from "config/theme";
import type { AppStores } from "stores/createAppStores";
import type { SessionStores } from "stores/createSessionStores";

export const AppStoresContext = createContext<AppStores | undefined>(undefined);
export const SessionStoresContext = createContext<SessionStores | undefined>(undefined);
export const ColorSchemeContext = createContext<ColorScheme>("dark");
export const IsInSheetContext = createContext(false);

export type Confirm = (request: ConfirmationRequest) => Promise<boolean>;
export const ConfirmContext = createContext<Confirm | undefined>(undefined);

/** Closes every session, and starts the app again on new stores that reload from the device. */
export const RestartContext = createContext<(() => void) | undefined>(undefined);

export const useRequiredContext = <Value>(context: Context<Value | undefined>): Value => {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error("useRequiredContext was called outside the provider of context");
  }
  return value;
};
