import type { Session } from "services/sessions/Session";
import type { AppContext } from "stores/appContext";
import type { HistoryStore } from "stores/historyStore";
import { type KeyBrowserStore, createKeyBrowserStore } from "stores/keyBrowserStore";
import { type KeyDetailStore, createKeyDetailStore } from "stores/keyDetailStore";
import { type KeyEvents, createKeyEvents } from "stores/keyEvents";
import { type MonitorStore, createMonitorStore } from "stores/monitorStore";
import { type PubSubStore, createPubSubStore } from "stores/pubSubStore";
import { type TerminalStore, createTerminalStore } from "stores/terminalStore";

/**
 * What each store of a session is built from. The stores outlive a lost or closed connection, and
 * follow `session.status` to stop and resume their work. They are dropped, after a disconnect,
 * when the connection is deleted or edited to reach another server.
 */
export interface SessionContext extends AppContext {
  session: Session;
  history: HistoryStore;
  keyEvents: KeyEvents;
}

export interface SessionStores extends SessionContext {
  keyBrowser: KeyBrowserStore;
  keyDetail: KeyDetailStore;
  terminal: TerminalStore;
  pubSub: PubSubStore;
  monitor: MonitorStore;
}

export const createSessionStores = (
  dependencies: Omit<SessionContext, "keyEvents">,
): SessionStores => {
  const context = { ...dependencies, keyEvents: createKeyEvents() };
  const keyBrowser = createKeyBrowserStore(context);
  return {
    ...context,
    keyBrowser,
    keyDetail: createKeyDetailStore(context),
    terminal: createTerminalStore(context, () => keyBrowser.getState().getLoadedKeyNames()),
    pubSub: createPubSubStore(context),
    monitor: createMonitorStore(context),
  };
};
