import { expect } from "__tests__/support/e2e";
import {
  buildTrustedHostsRecord,
  buildTunnelConnection,
  openTrustedHosts,
  test,
} from "__tests__/support/sshE2e";
import {
  type LoginScript,
  requireKeyThen,
  startScriptedSshServer,
} from "dev/servers/scriptedSshServer";
import { generateSshKey } from "dev/servers/sshKeys";

const askForCode: LoginScript = (context) =>
  context.method === "keyboard-interactive"
    ? context.prompt(
        [{ prompt: "Verification code: ", echo: false }],
        "Two-factor login",
        "Enter the code from your authenticator app.",
        () => context.reject(["keyboard-interactive"]),
      )
    : context.reject();

const loginScript = requireKeyThen("keyboard-interactive", askForCode);

test("first login", async ({ app, server, stopAfterTest, capture }) => {
  const bastion = stopAfterTest(await startScriptedSshServer(loginScript));
  await app.launch([await buildTunnelConnection(server, bastion, generateSshKey())]);
  await app.getCard("Checkout cache").click();
  await expect(app.getHeading("Trust this SSH server?")).toBeVisible();
  await capture("ssh-new-host-key");

  await app.pressInSheet("Trust");
  await app.getField("Verification code").fill("000000");
  await capture("ssh-challenge");

  await app.pressInSheet("Continue");
  await expect(app.getHeading("SSH verification failed")).toBeVisible();
  await capture("ssh-login-failed");
});

test("changed host key", async ({ app, server, stopAfterTest, capture }) => {
  const bastion = stopAfterTest(await startScriptedSshServer(loginScript));
  const { host, port } = bastion;
  await app.launch(
    [await buildTunnelConnection(server, bastion, generateSshKey())],
    buildTrustedHostsRecord({
      host,
      port,
      fingerprint: generateSshKey().fingerprint,
      keyType: "ECDSA P-256",
    }),
  );
  await app.getCard("Checkout cache").click();
  await expect(app.getButton("Replace")).toBeAttached();
  await capture("ssh-changed-host-key");

  await app.pressInSheet("Don’t connect");
  await capture("ssh-host-key-refused");
});

test("trusted hosts", async ({ app, capture }) => {
  const hosts = [
    { host: "bastion.example.com", port: 22 },
    { host: "ec2-203-0-113-25.eu-central-1.compute.example.com", port: 2222, keyType: "RSA 4096" },
  ].map((host) => ({ ...host, fingerprint: generateSshKey().fingerprint }));
  await app.launch([], buildTrustedHostsRecord(...hosts));
  await openTrustedHosts(app);
  await capture("ssh-trusted-hosts");

  await app.getButton(/^Remove ec2/).click();
  await capture("ssh-trusted-hosts-remove");
  await app.pressInSheet("Remove");
  await app.getButton(/^Remove bastion/).click();
  await app.pressInSheet("Remove");
  await expect(app.getHeading("No trusted hosts")).toBeVisible();
  await capture("ssh-trusted-hosts-empty");
});

test("damaged trusted hosts", async ({ app, capture }) => {
  await app.launch([], { "trustedHosts.v1": "{" });
  await openTrustedHosts(app);
  await capture("ssh-trusted-hosts-damaged");
});
