import { createTestHelpers } from "__tests__/support/commandLayer/context";
import { setUpCommandLayer } from "__tests__/support/commandLayer/realServer";
import { setUpHeadlessApp } from "__tests__/support/headlessApp";
import { waitUntil } from "__tests__/support/waitUntil";
import { asBytes } from "helpers/bytes";
import type { AnyCollection } from "redis/commands/collection";
import type { ConnectionSettings } from "services/connections/connection";
import { findEditableValue, toElement } from "services/keyEditing/keyElements";
import type { ValueEdit } from "services/keyEditing/keyWrites";
import { OpenKey } from "stores/OpenKey";
import type { SessionStores } from "stores/createSessionStores";
import type { KeyEvent } from "stores/keyEvents";

/** Opens the key `name` as Key detail does, and resolves once its first load has ended. */
export const showKey = async (stores: SessionStores, name = "key", knownTypeName?: string) => {
  const openKey = new OpenKey(stores, asBytes(name), knownTypeName);
  const getState = openKey.state.getState;
  const waitForLoad = () => waitUntil(() => getState().runningLoad === undefined);
  const getContent = () => getState().key?.content;
  const getRows = () => (getContent() as AnyCollection).rows;
  const getElement = (index: number) => toElement(getContent() as AnyCollection, getRows()[index]);

  /** Returns the edit that replaces the loaded string, or the row at `index`, by `value`. */
  const createEdit = (value: string, index = 0): ValueEdit => {
    const content = getContent();
    const editable =
      content.type === "string"
        ? { target: { type: "string" } as const, value: asBytes(content.value as string) }
        : findEditableValue(getElement(index));
    return { target: editable.target, value: asBytes(value), expectedValue: editable.value };
  };

  stores.keyDetail.getState().attachKey(openKey);
  openKey.setVisible(true);
  await waitForLoad();
  const events: KeyEvent[] = [];
  stores.keyEvents.subscribe((event) => events.push(event));
  return {
    stores,
    openKey,
    events,
    getState,
    getContent,
    getRows,
    getElement,
    createEdit,
    waitForLoad,
  };
};

/** Runs a real server, and a fresh app whose user may or may not run scripts, for each test. */
export const setUpKeyDetail = (hasScripting = true) => {
  const context = setUpCommandLayer(hasScripting);
  const app = setUpHeadlessApp();
  const connectSession = (settings: Partial<ConnectionSettings> = {}) =>
    app.openSession({ ...context.fixture.server, username: "app", ...settings });
  return {
    app,
    context,
    connectSession,
    runCommand: createTestHelpers(context).runCommand,
    openKeyDetail: async (name?: string, knownTypeName?: string) =>
      showKey(await connectSession(), name, knownTypeName),
  };
};
