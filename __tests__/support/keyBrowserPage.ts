import type { AppDriver } from "__tests__/support/AppDriver";

const escapeRegExp = (text: string) => text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&");

export const searchKeys = async (app: AppDriver, pattern: string) => {
  await app.getField("Key pattern").fill(pattern);
  await app.getField("Key pattern").press("Enter");
};

/** Returns the row of the key or group `name`, once it shows its type or count. */
export const getKeyRow = (app: AppDriver, name: string, role: "button" | "checkbox" = "button") =>
  app.page.getByRole(role, { name: new RegExp(`^${escapeRegExp(name)}, `) });

/** Returns the key rows that are on screen or near it. */
export const getKeyRows = (app: AppDriver) =>
  app.page.getByRole("button", { name: /, (no expiry|expires .*|No access)$/ });

export const openKeyRow = (app: AppDriver, name: string) => getKeyRow(app, name).click();
