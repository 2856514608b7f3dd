import { expect } from "@playwright/test";

import type { AppDriver } from "__tests__/support/AppDriver";

/** Types `input` in the terminal and presses Run. */
export const submitCommand = async (app: AppDriver, input: string) => {
  await app.getField("Command").fill(input);
  await app.getButton("Run").click();
};

/** Runs each of `lines` in the terminal, and waits for its reply. */
export const runCommands = async (app: AppDriver, ...lines: string[]) => {
  for (const line of lines) {
    await submitCommand(app, line);
    await expect(app.getField("Command")).toHaveValue("");
    await expect(app.getText("Waiting for the reply…")).toBeHidden();
  }
};

/** Swipes the History row of `command` to the left, which uncovers its Delete button. */
export const swipeHistoryRow = async (app: AppDriver, command: string) => {
  await app.getText(command).hover({ position: { x: 200, y: 10 } });
  const { x, y } = (await app.getText(command).boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x, y + 10, { steps: 12 });
  await app.page.mouse.up();
};

/** Types the name that the confirmation asks for, once its sheet has stopped moving. */
export const typeConfirmation = async (app: AppDriver, commandName: string) => {
  const field = app.getField(`Type ${commandName} to confirm`);
  await expect(app.getSheet().getByRole("heading")).toBeInViewport();
  await field.click();
  await field.fill(commandName);
};
