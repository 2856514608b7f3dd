import type { AppDriver } from "__tests__/support/AppDriver";
import { expect, test } from "__tests__/support/e2e";
import { getSwitch } from "__tests__/support/editorScreen";
import { REDIS_PASSWORD } from "dev/testLogins";

const openSettings = (app: AppDriver) => app.getButton("Settings").click();

const submitScanCount = async (app: AppDriver, text: string) => {
  await app.getButton(/SCAN COUNT/).click();
  await app.getField("Keys per request").fill(text);
  await app.getButton("Save").click();
};

test("every setting survives a restart", async ({ app }) => {
  await app.launch();
  await openSettings(app);
  await app.page.getByRole("radio", { name: "Light" }).click();
  await getSwitch(app, "Confirm dangerous commands").click();
  await app.getButton(/History limit/).click();
  await app.getField("Commands to keep").fill("50");
  await app.pressInSheet("Save");
  await submitScanCount(app, "1000");
  await expect(app.getSheet()).toBeHidden();

  await app.page.reload();
  await openSettings(app);
  await expect(app.page.getByRole("radio", { name: "Light" })).toBeChecked();
  await expect(getSwitch(app, "Confirm dangerous commands")).not.toBeChecked();
  await expect(app.getButton(/History limit/)).toHaveText(/50$/);
  await expect(app.getButton(/SCAN COUNT/)).toHaveText(/1,000$/);
});

test("a SCAN COUNT of 0 is refused", async ({ app }) => {
  await app.launch();
  await openSettings(app);
  await submitScanCount(app, "0");
  await expect(app.getText("Enter a whole number from 1 to 10,000.")).toBeVisible();
  expect(await app.readStore("storage")).toEqual({});
});

test("damaged settings show their error, and a failed save keeps the typed text", async ({
  app,
}) => {
  await app.launch([], { "settings.v1": "{" });
  await openSettings(app);
  await expect(app.getText("Saved data is damaged")).toBeVisible();
  await submitScanCount(app, "300");
  await expect(app.getSheet().getByRole("alert")).toContainText("Saved data is damaged");
  await expect(app.getField("Keys per request")).toHaveValue("300");
});

test("Delete all app data closes every session and starts afresh", async ({ app, faultProxy }) => {
  const unopened = { name: "Jobs", host: "jobs", secrets: { password: REDIS_PASSWORD } };
  await app.launch([{ ...faultProxy, name: "Cache" }, unopened]);
  await app.openConnection("Cache");
  await app.getButton("Back").click();
  await openSettings(app);
  await app.getButton("Delete all app data").click();
  await app.pressInSheet("Delete all");

  await expect(app.getText("No connections yet")).toBeVisible();
  await expect.poll(faultProxy.getOpenSocketCount).toBe(0);
  expect(await app.readStore("storage")).toEqual({});
  expect(await app.readStore("secrets")).toEqual({});
});

test("cancelling Delete all app data deletes nothing", async ({ app }) => {
  await app.launch([{ name: "Cache", host: "cache" }]);
  await openSettings(app);
  await app.getButton("Delete all app data").click();
  await app.pressInSheet("Cancel");
  expect(await app.readStore("storage")).toHaveProperty(["connections.v1"]);
});
