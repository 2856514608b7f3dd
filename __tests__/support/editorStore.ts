import { setUpSshApp } from "__tests__/support/sshSessions";
import type { SocketAddress } from "adapters/DeviceAdapters";
import type { Connection } from "services/connections/connection";
import { type ConnectionFormValues, getInitialFormValues } from "services/editor/connectionForm";
import { createConnectionEditorStore } from "stores/connectionEditorStore";

export type FormChanges = Partial<ConnectionFormValues>;

export const getAddressFields = ({ host, port }: SocketAddress): FormChanges => ({
  host,
  port: String(port),
});

export const getSshFields = (server: SocketAddress & { user: string }): FormChanges => ({
  sshEnabled: true,
  sshHost: server.host,
  sshPort: String(server.port),
  sshUser: server.user,
});

/** Runs a fresh app for each test, and drives its editor store as the screen does. */
export const setUpEditor = () => {
  const context = setUpSshApp();

  const openEditor = (connection?: Connection) => {
    const store = createConnectionEditorStore(context.app.stores, connection);
    const { testForm, saveForm, cancelAction } = store.getState();
    const getValues = (changes: FormChanges) => ({
      ...getInitialFormValues(connection),
      ...(!connection && { name: "Cache", host: "127.0.0.1" }),
      ...changes,
    });
    return {
      store,
      cancelAction,
      saveForm: (changes: FormChanges) => saveForm(getValues(changes)),
      testForm: async (changes: FormChanges) => {
        await testForm(getValues(changes));
        return store.getState().testReport;
      },
    };
  };

  const getSavedConnection = () => context.app.stores.connections.getState().value[0];
  const readSavedSecrets = () => context.app.stores.repository.readSecrets(getSavedConnection());

  /** Saves a new connection, and opens the editor on it. */
  const editSavedForm = async (changes: FormChanges) => {
    expect(await openEditor().saveForm(changes)).toBe(true);
    return openEditor(getSavedConnection());
  };

  return Object.assign(context, {
    openEditor,
    editSavedForm,
    getSavedConnection,
    readSavedSecrets,
  });
};
