import { expect, test } from "__tests__/support/e2e";
import {
  fillFields,
  getPassedReport,
  getSwitch,
  openNewConnection,
} from "__tests__/support/editorScreen";

test("new connection", async ({ app, server, capture }) => {
  await openNewConnection(app);
  await capture("editor-new");
  await fillFields(app, { Host: `redis://${server.host}:${server.port}/2` });
  await app.getButton("Test connection").click();
  await expect(getPassedReport(app)).toBeVisible();
  await capture("editor-test-passed");
  await getSwitch(app, "SSH tunnel").click();
  await getSwitch(app, "TLS").click();
  await app.getButton("Save").click();
  await capture("editor-invalid");
  await getSwitch(app, "SSH tunnel").click();
  await app.getButton("Save").click();
  await expect(app.getCard(server.host)).toBeVisible();
});
