import { readFile } from "node:fs/promises";

import { expect } from "__tests__/support/e2e";
import { fillFields, getSwitch } from "__tests__/support/editorScreen";
import { openKeyRow } from "__tests__/support/keyBrowserPage";
import { subscribeToChannel } from "__tests__/support/pubSubScreen";
import { openTrustedHosts, test } from "__tests__/support/sshE2e";
import { runCommands } from "__tests__/support/terminalPage";
import { generateCertificates } from "dev/servers/certificates";
import {
  ONE_TIME_CODE,
  SSH_PASSWORD,
  requireAnswers,
  requireKeyThen,
  startScriptedSshServer,
} from "dev/servers/scriptedSshServer";
import { KEY_PASSPHRASE, generateSshKey } from "dev/servers/sshKeys";
import { startTlsRedisServer } from "dev/servers/tlsRedisServer";
import { OTHER_REDIS_PASSWORD, REDIS_PASSWORD } from "dev/testLogins";

/** Returns the lines of `secret` that identify it: all of a password, and the body of a PEM key. */
const getFragments = (secret) =>
  secret.split("\n").filter((line) => line && !line.startsWith("-----"));

test("no secret reaches storage, an export or the console", async ({
  app,
  page,
  stopAfterTest,
}) => {
  test.slow();
  const certificates = await generateCertificates();
  stopAfterTest({ stop: certificates.remove });
  const redisServer = stopAfterTest(
    await startTlsRedisServer(certificates, {
      requiresClientCertificate: true,
      serverArguments: ["--requirepass", REDIS_PASSWORD],
    }),
  );
  const sshKey = generateSshKey("Ed25519", { passphrase: KEY_PASSPHRASE });
  const bastion = stopAfterTest(
    await startScriptedSshServer(
      requireKeyThen("keyboard-interactive", requireAnswers(["Code", ONE_TIME_CODE])),
    ),
  );

  const outputs = [];
  page.on("console", (message) => outputs.push(message.text()));
  const exportFile = async (buttonName) => {
    const download = page.waitForEvent("download");
    await app.getButton(buttonName).click();
    outputs.push(await readFile(await (await download).path(), "utf8"));
  };
  const startTunnelConnection = async (name) => {
    await app.getButton("Add connection").click();
    await fillFields(app, {
      Name: name,
      Host: redisServer.host,
      Port: redisServer.port,
      Password: REDIS_PASSWORD,
    });
    await getSwitch(app, "SSH tunnel").click();
    await fillFields(app, {
      "SSH host": bastion.host,
      "SSH port": bastion.port,
      "SSH user": bastion.user,
    });
  };
  const saveConnection = async (name) => {
    await app.getButton("Save").click();
    await expect(app.getCard(name)).toBeVisible({ timeout: 60_000 });
  };

  await test.step("save every kind of secret", async () => {
    await app.launch();
    await startTunnelConnection("With password");
    await page.getByRole("radio", { name: "Password" }).click();
    await fillFields(app, { "SSH password": SSH_PASSWORD });
    await saveConnection("With password");

    await startTunnelConnection("With keys");
    await page.getByRole("radio", { name: "Private key" }).click();
    await fillFields(app, { "Private key": sshKey.privateKey, Passphrase: KEY_PASSPHRASE });
    await getSwitch(app, "TLS").click();
    await app.getButton(/^Certificates and server name/).click();
    await fillFields(app, {
      "CA bundle": certificates.authority.certificate,
      "Client certificate": certificates.client.certificate,
      "Client key": certificates.client.privateKey,
    });
    await saveConnection("With keys");
  });

  await test.step("use every screen", async () => {
    await app.getCard("With keys").click();
    await app.pressInSheet("Trust");
    await app.getField("Code").fill(ONE_TIME_CODE);
    await app.pressInSheet("Continue");

    await app.getButton("New key").click();
    await fillFields(app, { Name: "greeting", Value: "hello" });
    await app.getButton("Create").click();
    await app.getButton("Edit").click();
    await fillFields(app, { Value: "hello again" });
    await app.getButton("Save").click();
    await expect(app.getButton("Rename")).toBeVisible();
    await app.getButton("Back").click();
    await openKeyRow(app, "greeting");

    await app.openTab("Terminal");
    await runCommands(app, `AUTH ${OTHER_REDIS_PASSWORD}`, "CONFIG GET requirepass", "PING");
    await exportFile("Export output");
    await app.getButton("History").click();
    await expect(app.getText("AUTH ****")).toBeVisible();
    await app.getButton("Back").click();

    await app.openTab("Pub/Sub");
    await subscribeToChannel(app, "news");
    await fillFields(app, { Channel: "news", Payload: "hello" });
    await app.getButton("Templates").click();
    await app.getButton("Save current message").click();
    await fillFields(app, { Name: "hello" });
    await app.getButton("Save").click();
    await app.getButton("Use hello").click();

    await app.openTab("Monitor");
    await expect(app.getText("Connected clients")).toBeVisible();
    await app.getButton("Disconnect").click();
    await exportFile("Export connections");
    await openTrustedHosts(app);
  });

  const storedSecrets = Object.values(await app.readStore("secrets"));
  const unsavedSecrets = [KEY_PASSPHRASE, ONE_TIME_CODE, OTHER_REDIS_PASSWORD, sshKey.privateKey];
  const visibleText = [...outputs, ...Object.values(await app.readStore("storage"))].join("\n");
  const findFragments = (secrets, text) =>
    secrets.flatMap(getFragments).filter((fragment) => text.includes(fragment));

  expect(storedSecrets).toHaveLength(5);
  expect(findFragments([...storedSecrets, ...unsavedSecrets], visibleText)).toEqual([]);
  expect(findFragments(unsavedSecrets, storedSecrets.join("\n"))).toEqual([]);
});
