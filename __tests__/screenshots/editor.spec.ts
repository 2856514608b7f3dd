import type { Locator } from "@playwright/test";

import { expect, test } from "__tests__/support/e2e";
import {
  fillFields,
  getFailedReport,
  getPassedReport,
  getSwitch,
  openNewConnection,
} from "__tests__/support/editorScreen";
import { generateCertificates } from "dev/servers/certificates";
import { startOpensshServer } from "dev/servers/opensshServer";
import { KEY_PASSPHRASE, generateSshKey } from "dev/servers/sshKeys";
import { startTlsRedisServer } from "dev/servers/tlsRedisServer";
import { REDIS_PASSWORD } from "dev/testLogins";

const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

test("new connection", async ({ app, faultProxy, capture }) => {
  await openNewConnection(app);
  await capture("editor-new");

  await fillFields(app, { Host: "https://cache.example.com", Port: 70000, "DB index": "" });
  await app.getButton("Save").click();
  await capture("editor-invalid");

  await fillFields(app, { Host: `redis://${faultProxy.host}:${faultProxy.port}/20` });
  await app.getButton("Save").click();
  await capture("editor-database-limit");

  faultProxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
  await app.getButton("Test connection").click();
  await capture("editor-testing");
  faultProxy.cutConnections();
  await expect(getFailedReport(app)).toBeVisible();
  await capture("editor-test-failed");
});

test("TLS inside SSH", async ({ app, capture }) => {
  const key = generateSshKey("Ed25519", { passphrase: KEY_PASSPHRASE });
  const certificates = await generateCertificates();
  const server = await startTlsRedisServer(certificates, { requiresClientCertificate: true });
  const bastion = await startOpensshServer({ authorizedKeys: [key] });
  try {
    await openNewConnection(app);
    await fillFields(app, { Name: "Checkout", Host: `rediss://${server.host}:${server.port}` });
    await app.getButton(/Certificates and server name/).click();
    await getSwitch(app, "SSH tunnel").click();
    await fillFields(app, {
      "CA bundle": certificates.authority.certificate,
      "Client certificate": certificates.client.certificate,
      "Client key": certificates.client.privateKey,
      "SSH host": `${bastion.user}@${bastion.host}:${bastion.port}`,
      "Private key": key.privateKey,
    });
    await scrollToTop(getSwitch(app, "TLS"));
    await capture("editor-tls");

    await app.getButton("Test connection").click();
    await expect(app.getText(/needs its passphrase/)).toBeVisible();
    await capture("editor-passphrase-required");

    await fillFields(app, { Passphrase: KEY_PASSPHRASE });
    await app.getButton("Test connection").click();
    await app.pressInSheet("Trust");
    await expect(getPassedReport(app)).toBeVisible();
    await scrollToTop(getSwitch(app, "SSH tunnel"));
    await capture("editor-test-passed");

    await app.getButton("Save").click();
    await app.selectCardAction("Checkout", "Edit");
    await app.page.getByRole("radio", { name: "Red" }).click();
    await capture("editor-saved-key");
  } finally {
    await Promise.all([bastion.stop(), server.stop(), certificates.remove()]);
  }
});

test("decrypting a key", async ({ app, capture }) => {
  const keygenArguments = ["-a", "400"];
  const key = generateSshKey("Ed25519", { passphrase: KEY_PASSPHRASE, keygenArguments });
  await openNewConnection(app);
  await getSwitch(app, "SSH tunnel").click();
  await fillFields(app, {
    Host: "redis://cache.internal",
    "SSH host": "deploy@bastion.example.com",
    "Private key": key.privateKey,
    Passphrase: KEY_PASSPHRASE,
  });
  await app.getButton("Save").click();
  await expect(app.page.getByRole("progressbar", { name: "Unlocking the key" })).toBeVisible();
  await capture("editor-decrypting");
});

test("failed login", async ({ app, server, capture }) => {
  await app.launch([{ ...server, name: "Checkout", secrets: { password: REDIS_PASSWORD } }]);
  await app.getCard("Checkout").click();
  await expect(app.getHeading("Edit connection")).toBeVisible();
  await capture("editor-login-error");

  await app.getButton("Remove saved Password").click();
  await app.page.evaluate(() => (window.previewDevice.secrets.isFailing = true));
  await app.getButton("Save").click();
  await capture("editor-save-failed");
});
