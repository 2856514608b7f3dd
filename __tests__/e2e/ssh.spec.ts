import { expect } from "__tests__/support/e2e";
import {
  fillFields,
  getPassedReport,
  getSwitch,
  openNewConnection,
} from "__tests__/support/editorScreen";
import { openKeyRow } from "__tests__/support/keyBrowserPage";
import {
  buildTrustedHostsRecord,
  buildTunnelConnection,
  openTrustedHosts,
  test,
  toFingerprintPattern,
} from "__tests__/support/sshE2e";
import { TLS_SERVER_NAME, generateCertificates } from "dev/servers/certificates";
import { startOpensshServer } from "dev/servers/opensshServer";
import {
  ONE_TIME_CODE,
  requireAnswers,
  requireKeyThen,
  startScriptedSshServer,
} from "dev/servers/scriptedSshServer";
import { KEY_PASSPHRASE, generateSshKey } from "dev/servers/sshKeys";
import { startTlsRedisServer } from "dev/servers/tlsRedisServer";
import { encodeUtf8 } from "helpers/bytes";

test("edits a key through TLS inside SSH, with a passphrase-protected key", async ({
  app,
  stopAfterTest,
}) => {
  const certificates = await generateCertificates();
  stopAfterTest({ stop: certificates.remove });
  const server = stopAfterTest(
    await startTlsRedisServer(certificates, { certificateName: "nameOnly" }),
  );
  const key = generateSshKey("Ed25519", { passphrase: KEY_PASSPHRASE });
  const bastion = stopAfterTest(await startOpensshServer({ authorizedKeys: [key] }));
  const redis = await server.connectClient();
  const keyName = encodeUtf8("greeting");
  await redis.send(["SET", keyName, encodeUtf8("hello")]);

  await openNewConnection(app);
  await fillFields(app, { Name: "Production", Host: server.host, Port: server.port });
  await getSwitch(app, "TLS").click();
  await app.getButton(/Certificates and server name/).click();
  await fillFields(app, {
    "CA bundle": certificates.authority.certificate,
    "Server name": TLS_SERVER_NAME,
  });
  await getSwitch(app, "SSH tunnel").click();
  await fillFields(app, {
    "SSH host": bastion.host,
    "SSH port": bastion.port,
    "SSH user": bastion.user,
    "Private key": key.privateKey,
    Passphrase: KEY_PASSPHRASE,
  });
  await app.getButton("Test connection").click();
  await expect(app.getSheet()).toContainText(toFingerprintPattern(bastion.fingerprint));
  await app.pressInSheet("Trust");
  await expect(getPassedReport(app)).toBeVisible();
  await app.getButton("Save").click();

  await app.openConnection("Production");
  await openKeyRow(app, "greeting");
  await app.getButton("Edit").click();
  await app.getField("Value").fill("hello through the tunnel");
  await app.getButton("Save").click();

  await expect.poll(() => redis.send(["GET", keyName])).toBe("hello through the tunnel");
  const storedData = JSON.stringify([
    await app.readStore("storage"),
    await app.readStore("secrets"),
  ]);
  expect(storedData).not.toContain(KEY_PASSPHRASE);
  expect(JSON.stringify(await app.readStore("storage"))).not.toContain("PRIVATE KEY");
});

test("refuses a changed host key until the user replaces it", async ({
  app,
  server,
  stopAfterTest,
}) => {
  const key = generateSshKey();
  const previousKey = generateSshKey();
  const bastion = stopAfterTest(await startOpensshServer({ authorizedKeys: [key] }));
  await app.launch(
    [await buildTunnelConnection(server, bastion, key)],
    buildTrustedHostsRecord({
      host: bastion.host,
      port: bastion.port,
      fingerprint: previousKey.fingerprint,
    }),
  );

  await app.getCard("Checkout cache").click();
  await expect(app.getSheet()).toContainText("SSH host key has changed");
  await expect(app.getSheet()).toContainText(toFingerprintPattern(previousKey.fingerprint));
  await expect(app.getSheet()).toContainText(toFingerprintPattern(bastion.fingerprint));
  await app.pressInSheet("Don’t connect");
  await expect(app.getText(/^The connection was refused/)).toBeVisible();
  expect(bastion.getOutput()).not.toContain("Accepted publickey");

  await app.getButton("Retry").click();
  await app.pressInSheet("Replace");
  await expect(app.page.getByRole("tablist")).toBeVisible();
  expect((await app.readStore("storage"))["trustedHosts.v1"]).toContain(bastion.fingerprint);
});

test("asks for a one-time code after the key", async ({ app, server, stopAfterTest }) => {
  const script = requireKeyThen("keyboard-interactive", requireAnswers(["Code: ", ONE_TIME_CODE]));
  const bastion = stopAfterTest(await startScriptedSshServer(script));
  await app.launch([await buildTunnelConnection(server, bastion, generateSshKey("RSA 2048"))]);

  await app.getCard("Checkout cache").click();
  await app.pressInSheet("Trust");
  await app.getField("Code").fill(ONE_TIME_CODE);
  await app.pressInSheet("Continue");
  await expect(app.page.getByRole("tablist")).toBeVisible();
});

test("removes only the chosen trusted host", async ({ app }) => {
  const { fingerprint } = generateSshKey();
  const hosts = [22, 2222].map((port) => ({ host: "bastion.example.com", port, fingerprint }));
  await app.launch([], buildTrustedHostsRecord(...hosts));
  await openTrustedHosts(app);

  await app.getButton("Remove bastion.example.com:22").click();
  await app.pressInSheet("Remove");

  await expect(app.getText("Port 22")).toBeHidden();
  expect(JSON.parse((await app.readStore("storage"))["trustedHosts.v1"])).toMatchObject([
    { port: 2222 },
  ]);
});
