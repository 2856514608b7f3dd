import { getAddressFields, getSshFields, setUpEditor } from "__tests__/support/editorStore";
import { installFakeClock } from "__tests__/support/fakeClock";
import { setUpRedisServer } from "__tests__/support/redisServer";
import { waitUntil } from "__tests__/support/waitUntil";
import { CONNECT_TIMEOUT_MS } from "config/limits";
import { type TestCertificates, generateCertificates } from "dev/servers/certificates";
import { startFaultProxy } from "dev/servers/faultProxy";
import { startOpensshServer } from "dev/servers/opensshServer";
import { findFreePort } from "dev/servers/processes";
import { startRedisServer } from "dev/servers/redisServer";
import {
  SSH_PASSWORD,
  requirePassword,
  startScriptedSshServer,
} from "dev/servers/scriptedSshServer";
import { startTlsRedisServer } from "dev/servers/tlsRedisServer";
import { REDIS_PASSWORD } from "dev/testLogins";
import type { TestReport } from "services/editor/testConnection";

const redis = setUpRedisServer({ serverArguments: ["--databases", "32"] });
const context = setUpEditor();
const { openEditor, editSavedForm, stopAfterTest } = context;

let certificates: TestCertificates;
beforeAll(async () => {
  certificates = await generateCertificates();
});
afterAll(() => certificates.remove());

const expectPassed = (report: TestReport | undefined, stepNames: string[]) =>
  expect(report).toMatchObject({
    state: "passed",
    steps: stepNames.map((name) => ({ name, durationMs: expect.any(Number) })),
  });

const expectFailed = (report: TestReport | undefined, stepName: string, code: string) => {
  expect(report).toMatchObject({ state: "failed", error: { code } });
  expect(report?.steps.find((step) => step.durationMs === undefined)?.name).toBe(stepName);
};

const startPasswordServer = async () =>
  stopAfterTest(await startRedisServer({ serverArguments: ["--requirepass", REDIS_PASSWORD] }));

const startStalledProxy = async () => {
  const proxy = stopAfterTest(await startFaultProxy(redis.server));
  proxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
  return proxy;
};

describe("over TCP", () => {
  it("times each step", async () => {
    expectPassed(await openEditor().testForm(getAddressFields(redis.server)), ["tcp", "ping"]);
  });

  it("logs in with the saved password", async () => {
    const server = await startPasswordServer();
    const editor = await editSavedForm({ ...getAddressFields(server), password: REDIS_PASSWORD });
    expectPassed(await editor.testForm({}), ["tcp", "ping"]);
  });

  it("stores nothing", async () => {
    const server = await startPasswordServer();
    await openEditor().testForm({ ...getAddressFields(server), password: REDIS_PASSWORD });
    const { storage, secrets } = context.app.device;
    expect([...storage.entries, ...secrets.entries]).toEqual([]);
  });

  it("fails at PING without the password", async () => {
    const report = await openEditor().testForm(getAddressFields(await startPasswordServer()));
    expectFailed(report, "ping", "authenticationRequired");
  });

  it("fails at the connection on an unused port", async () => {
    const report = await openEditor().testForm({ port: String(await findFreePort()) });
    expectFailed(report, "tcp", "connectionRefused");
  });

  it("times out when the server never answers", async () => {
    const proxy = await startStalledProxy();
    installFakeClock();
    const report = openEditor().testForm(getAddressFields(proxy));
    await waitUntil(() => !proxy.isFaultArmed());
    jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);
    expectFailed(await report, "ping", "connectTimeout");
  });

  it("closes its socket after passing", async () => {
    const proxy = stopAfterTest(await startFaultProxy(redis.server));
    expectPassed(await openEditor().testForm(getAddressFields(proxy)), ["tcp", "ping"]);
    await waitUntil(() => proxy.getOpenSocketCount() === 0);
  });

  it("closes its socket and leaves no report when it is cancelled", async () => {
    const proxy = await startStalledProxy();
    const editor = openEditor();
    const report = editor.testForm(getAddressFields(proxy));
    await waitUntil(() => !proxy.isFaultArmed());
    editor.cancelAction();
    expect(await report).toBeUndefined();
    await waitUntil(() => proxy.getOpenSocketCount() === 0);
  });
});

describe("over TLS", () => {
  it("passes with a private CA and a client certificate", async () => {
    const options = { requiresClientCertificate: true };
    const server = stopAfterTest(await startTlsRedisServer(certificates, options));
    const report = await openEditor().testForm({
      ...getAddressFields(server),
      tlsEnabled: true,
      tlsCaBundle: certificates.authority.certificate,
      tlsClientCertificate: certificates.client.certificate,
      tlsClientKey: certificates.client.privateKey,
    });
    expectPassed(report, ["tls", "ping"]);
  });

  it("fails at the handshake with an expired certificate", async () => {
    const options = { certificateName: "expired" } as const;
    const server = stopAfterTest(await startTlsRedisServer(certificates, options));
    const report = await openEditor().testForm({
      ...getAddressFields(server),
      tlsEnabled: true,
      tlsCaBundle: certificates.authority.certificate,
    });
    expectFailed(report, "tls", "certificateExpired");
  });
});

describe("over SSH", () => {
  const startBastion = async () => {
    const bastion = stopAfterTest(await startScriptedSshServer(requirePassword));
    const fields = {
      ...getAddressFields(redis.server),
      ...getSshFields(bastion),
      sshAuth: "password" as const,
      sshPassword: SSH_PASSWORD,
    };
    return { bastion, fields };
  };

  it("times each step of TLS inside the tunnel", async () => {
    const server = stopAfterTest(await startTlsRedisServer(certificates));
    const bastion = stopAfterTest(await startOpensshServer({ authorizedKeys: [context.key] }));
    await context.trustServer(bastion);
    const report = await openEditor().testForm({
      ...getAddressFields(server),
      ...getSshFields(bastion),
      sshPrivateKey: context.key.privateKey,
      tlsEnabled: true,
      tlsCaBundle: certificates.authority.certificate,
    });
    expectPassed(report, ["ssh", "tcp", "tls", "ping"]);
  });

  it("leaves out the time that the user takes to check the fingerprint", async () => {
    const { fields } = await startBastion();
    installFakeClock();
    const report = openEditor().testForm(fields);
    const prompt = await context.waitForPrompt("hostKey");
    jest.advanceTimersByTime(60_000);
    prompt.accept();
    expect((await report)?.steps[0]).toEqual({ name: "ssh", durationMs: 0 });
  });

  it("withdraws the fingerprint question when it is cancelled", async () => {
    const editor = openEditor();
    const report = editor.testForm((await startBastion()).fields);
    await context.waitForPrompt("hostKey");
    editor.cancelAction();
    await report;
    expect(context.getPrompts()).toEqual([]);
  });

  it("fails at the login with a wrong password", async () => {
    const { bastion, fields } = await startBastion();
    await context.trustServer(bastion);
    const report = await openEditor().testForm({ ...fields, sshPassword: SSH_PASSWORD.trim() });
    expectFailed(report, "ssh", "passwordRejected");
  });

  it("fails after the login, and closes the tunnel, when Redis is unreachable", async () => {
    const { bastion, fields } = await startBastion();
    const proxy = stopAfterTest(await startFaultProxy(bastion));
    await context.trustServer({ ...bastion, port: proxy.port });
    const ports = { sshPort: String(proxy.port), port: String(await findFreePort()) };
    expectFailed(await openEditor().testForm({ ...fields, ...ports }), "tcp", "targetUnreachable");
    await waitUntil(() => proxy.getOpenSocketCount() === 0);
  });
});

describe("the DB limit", () => {
  it("rises to the tested server's DB count", async () => {
    const editor = openEditor();
    const address = getAddressFields(redis.server);
    await editor.testForm(address);
    expect(await editor.saveForm({ ...address, dbIndex: "32" })).toBe(false);
    expect(await editor.saveForm({ ...address, dbIndex: "31" })).toBe(true);
  });

  it("does not rise for another server", async () => {
    const editor = openEditor();
    await editor.testForm(getAddressFields(redis.server));
    expect(await editor.saveForm({ host: "other", dbIndex: "20" })).toBe(false);
  });

  it("admits the tested DB when the server denies CONFIG", async () => {
    const serverArguments = ["--databases", "32", "--rename-command", "CONFIG", ""];
    const server = stopAfterTest(await startRedisServer({ serverArguments }));
    const editor = openEditor();
    const fields = { ...getAddressFields(server), dbIndex: "20" };
    await editor.testForm(fields);
    expect(await editor.saveForm(fields)).toBe(true);
  });
});
