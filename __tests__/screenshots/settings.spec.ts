import { test } from "__tests__/support/e2e";

test("settings", async ({ app, capture }) => {
  await app.launch();
  await app.getButton("Settings").click();
  await capture("settings");
  await app.getText("Fonts").scrollIntoViewIfNeeded();
  await capture("settings-about");

  await app.getButton("Delete all app data").click();
  await capture("settings-delete-all");
  await app.page.evaluate(() => (window.previewDevice.secrets.isFailing = true));
  await app.pressInSheet("Delete all");
  await capture("settings-delete-failed");

  await app.getButton(/History limit/).click();
  await capture("settings-history-limit");
  await app.getField("Commands to keep").fill("50000");
  await app.getButton("Save").click();
  await capture("settings-history-limit-invalid");
});

test("damaged settings", async ({ app, capture }) => {
  await app.launch([], { "settings.v1": "{" });
  await app.getButton("Settings").click();
  await capture("settings-damaged");
});
