import type { AppDriver } from "__tests__/support/AppDriver";

export const openNewConnection = async (app: AppDriver) => {
  await app.launch();
  await app.getButton("Add connection").click();
};

/** Fills each field, given by its label, in order. */
export const fillFields = async (app: AppDriver, fields: Record<string, string | number>) => {
  for (const [label, value] of Object.entries(fields)) {
    await app.getField(label).fill(String(value));
  }
};

export const getSwitch = (app: AppDriver, name: string) =>
  app.page.getByRole("switch", { name, exact: true });

export const getPassedReport = (app: AppDriver) =>
  app.page.getByRole("status", { name: "Test passed" });

export const getFailedReport = (app: AppDriver) =>
  app.page.getByRole("alert", { name: "Test failed" });
