import type { NavigatorScreenParams } from "@react-navigation/native";

import type { KeyDetailParams, KeyEditorParams } from "config/keyDetailRoutes";

export type KeysStackParams = {
  KeyBrowser: undefined;
  KeyDetail: KeyDetailParams;
};

export type HomeTabParams = {
  Keys: NavigatorScreenParams<KeysStackParams> | undefined;
  Terminal: undefined;
  PubSub: undefined;
  Monitor: undefined;
};

/** The screens of one session. Each can call `useSessionStores`. */
export type SessionStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  NewKey: undefined;
  KeyEditor: KeyEditorParams;
  History: undefined;
  Templates: undefined;
  TemplateEditor: { templateId?: string; channel?: string; payload?: string } | undefined;
};

export type RootStackParams = {
  Connections: undefined;
  ConnectionEditor: { connectionId: string } | undefined;
  Session: { connectionId: string; initialTab?: keyof HomeTabParams };
  Settings: undefined;
  TrustedHosts: undefined;
};

/** Every route. An action that the nearest navigator cannot handle passes to its parents. */
export type AppRouteParams = RootStackParams & SessionStackParams & HomeTabParams & KeysStackParams;
