import { type FormChanges, setUpEditor } from "__tests__/support/editorStore";
import { type TestCertificates, generateCertificates } from "dev/servers/certificates";
import { findFreePort } from "dev/servers/processes";
import { SSH_PASSWORD } from "dev/servers/scriptedSshServer";
import { KEY_PASSPHRASE, generateSshKey } from "dev/servers/sshKeys";
import { REDIS_PASSWORD } from "dev/testLogins";

const context = setUpEditor();
const { openEditor, editSavedForm, getSavedConnection, readSavedSecrets } = context;

const encryptedKey = generateSshKey("Ed25519", {
  passphrase: KEY_PASSPHRASE,
  keygenArguments: ["-a", "2"],
});
const SSH_FIELDS: FormChanges = {
  sshEnabled: true,
  sshHost: "127.0.0.1",
  sshUser: "deploy",
  sshPrivateKey: encryptedKey.privateKey,
  sshPassphrase: KEY_PASSPHRASE,
};

const getStoredText = (name: "storage" | "secrets") =>
  [...context.app.device[name].entries.values()].join();

describe("a saved password", () => {
  it.each<[string, FormChanges, string | undefined]>([
    ["is kept when its field is untouched", { name: "Renamed" }, REDIS_PASSWORD],
    ["is replaced by typed text", { password: ` ${REDIS_PASSWORD} ` }, ` ${REDIS_PASSWORD} `],
    ["is removed on request", { keepsPassword: false }, undefined],
  ])("%s", async (_description, changes, expected) => {
    const editor = await editSavedForm({ password: REDIS_PASSWORD });
    expect(await editor.saveForm(changes)).toBe(true);
    expect((await readSavedSecrets()).password).toBe(expected);
  });
});

describe("an SSH key", () => {
  it("is described by its type and fingerprint", async () => {
    await openEditor().saveForm(SSH_FIELDS);
    expect(getSavedConnection()?.sshKey).toEqual({
      keyType: "Ed25519",
      fingerprint: encryptedKey.fingerprint,
    });
  });

  it("is stored only in the secret store, without its passphrase", async () => {
    await openEditor().saveForm(SSH_FIELDS);
    expect(getStoredText("secrets")).toContain("BEGIN PRIVATE KEY");
    expect(getStoredText("storage")).not.toContain("PRIVATE KEY");
    expect(getStoredText("secrets") + getStoredText("storage")).not.toContain(KEY_PASSPHRASE);
  });

  it("is decrypted once for a test and the save after it", async () => {
    const editor = openEditor();
    const fields = { ...SSH_FIELDS, sshPort: String(await findFreePort()) };
    const progressValues: unknown[] = [];
    editor.store.subscribe((state) => progressValues.push(state.decryptionProgress));
    await editor.testForm(fields);
    expect(await editor.saveForm(fields)).toBe(true);
    expect(progressValues.filter((progress) => progress === 1)).toHaveLength(1);
  });

  it("is not saved when its decryption is cancelled", async () => {
    const editor = openEditor();
    const saving = editor.saveForm(SSH_FIELDS);
    editor.cancelAction();
    expect(await saving).toBe(false);
    expect(getSavedConnection()).toBeUndefined();
  });

  it.each<[string, FormChanges]>([
    ["sshPassphrase", { sshPassphrase: "" }],
    ["sshPassphrase", { sshPassphrase: `${KEY_PASSPHRASE} ` }],
    ["sshPrivateKey", { sshPrivateKey: encryptedKey.publicKey }],
  ])("reports problem %# at the field %s", async (field, changes) => {
    const editor = openEditor();
    await editor.saveForm({ ...SSH_FIELDS, ...changes });
    expect(editor.store.getState().error).toMatchObject({ field });
  });

  it("survives an edit of another field", async () => {
    await (await editSavedForm(SSH_FIELDS)).saveForm({ name: "Renamed" });
    expect(getSavedConnection()?.sshKey?.fingerprint).toBe(encryptedKey.fingerprint);
    expect((await readSavedSecrets()).ssh).toContain("BEGIN PRIVATE KEY");
  });

  it("is replaced by a password login", async () => {
    const editor = await editSavedForm(SSH_FIELDS);
    await editor.saveForm({ sshAuth: "password", sshPassword: SSH_PASSWORD });
    expect(getSavedConnection()?.sshKey).toBeUndefined();
    expect(await readSavedSecrets()).toEqual({ ssh: SSH_PASSWORD });
  });

  it("is removed when SSH is switched off", async () => {
    await (await editSavedForm(SSH_FIELDS)).saveForm({ sshEnabled: false });
    expect(getStoredText("secrets")).toBe("");
  });
});

describe("a client key", () => {
  let certificates: TestCertificates;
  beforeAll(async () => {
    certificates = await generateCertificates();
  });
  afterAll(() => certificates.remove());

  const getTlsFields = (): FormChanges => ({
    tlsEnabled: true,
    tlsClientCertificate: certificates.client.certificate + certificates.client.privateKey,
    tlsClientKey: certificates.client.privateKey,
  });

  it("stays out of plain storage when it is pasted with the certificate", async () => {
    await openEditor().saveForm(getTlsFields());
    expect(getStoredText("storage")).toContain("BEGIN CERTIFICATE");
    expect(getStoredText("storage")).not.toContain("PRIVATE KEY");
  });

  it("survives an edit of another field", async () => {
    await (await editSavedForm(getTlsFields())).saveForm({ name: "Renamed" });
    expect((await readSavedSecrets()).tls).toContain("BEGIN PRIVATE KEY");
  });

  it("must match a new certificate", async () => {
    const editor = await editSavedForm(getTlsFields());
    await editor.saveForm({ tlsClientCertificate: certificates.ecClient.certificate });
    expect(editor.store.getState().error).toMatchObject({ field: "tlsClientCertificate" });
  });

  it.each<FormChanges>([{ tlsEnabled: false }, { tlsClientCertificate: "" }])(
    "is removed by %j",
    async (changes) => {
      await (await editSavedForm(getTlsFields())).saveForm(changes);
      expect(getStoredText("secrets")).toBe("");
    },
  );
});

describe("the DB index", () => {
  it("is at most 15 for a server that was never reached", async () => {
    const editor = openEditor();
    expect(await editor.saveForm({ dbIndex: "16" })).toBe(false);
    expect(await editor.saveForm({ dbIndex: "15" })).toBe(true);
  });

  it.each([
    ["cache", true],
    ["other", false],
  ])("uses the saved DB count of cache for the host %s: %s", async (host, expected) => {
    const connection = await context.app.addConnection({ host: "cache" });
    const editor = openEditor({ ...connection, databaseCount: 32 });
    expect(await editor.saveForm({ host, dbIndex: "20" })).toBe(expected);
  });

  it("may keep its saved value above 15", async () => {
    const connection = await context.app.addConnection({ host: "cache", dbIndex: 20 });
    expect(await openEditor(connection).saveForm({ name: "Renamed" })).toBe(true);
  });
});
