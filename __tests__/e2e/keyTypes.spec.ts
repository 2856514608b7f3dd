import { createNames } from "__tests__/support/commandLayer/context";
import { getKeyRow } from "__tests__/support/keyBrowserPage";
import { expect, test } from "__tests__/support/keyDetailPage";

test("creates, edits, renames and deletes a string", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  const json = '{"id":9007199254740993,"2":1.0,"1":"\\u00e9","on":true}';
  await app.connect(server);
  await detail.submitNewKey("String", { Name: "config", Value: json, "TTL (optional)": "1000" });

  await app.getButton("Edit").click();
  const prettyJson = await app.getField("Value").inputValue();
  await app.getField("Value").fill(prettyJson.replace("true", "nope"));
  await app.getButton("Save").click();
  await expect(detail.getAlert("Invalid JSON at line 5, column 9")).toBeVisible();
  await app.getField("Value").fill(prettyJson.replace("true", "false"));
  await detail.submitEditor("Save");
  expect(await runCommand("GET config")).toBe(json.replace("true", "false"));
  expect(await runCommand("TTL config")).toBeGreaterThan(900);

  await app.getButton("Rename").click();
  await app.getField("New name").fill("settings");
  await app.pressInSheet("Rename");
  await expect(app.getHeading("settings")).toBeVisible();

  await app.getButton("Delete").click();
  await expect(app.getSheet()).toContainText("from DB 0 on Checkout cache");
  await app.pressInSheet("Delete");
  await expect(app.getField("Key pattern")).toBeVisible();
  await expect(getKeyRow(app, "settings")).toBeHidden();
  expect(await runCommand("DBSIZE")).toBe(0);
});

test("creates a hash, and adds, edits, filters and deletes its fields", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await app.connect(server);
  await detail.submitNewKey("Hash", { Name: "cart", Field: "qty", Value: "2" });

  await app.getButton("Add field").click();
  await detail.fillFields({ Field: "qty", Value: "TS-204" });
  await app.getButton("Add field").click();
  await expect(detail.getAlert("This field already exists")).toBeVisible();
  await detail.fillFields({ Field: "sku" });
  await detail.submitEditor("Add field");

  await detail.selectRowAction("qty", "Edit");
  await detail.fillFields({ Value: "3" });
  await detail.submitEditor("Save");

  await detail.fillFields({ "Filter fields": "sk" });
  await expect(app.getText("qty")).toBeHidden();
  await detail.selectRowAction("sku", "Delete");
  await app.pressInSheet("Delete");
  await expect(app.getText("No fields match")).toBeVisible();
  expect(await runCommand("HGETALL cart")).toEqual(["qty", "3"]);
});

test("creates a list, and pushes, edits, pages and deletes its items", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await app.connect(server);
  await detail.submitNewKey("List", { Name: "queue", Item: "middle" });
  for (const end of ["left", "right"]) {
    await app.getButton("Push item").click();
    await detail.fillFields({ Item: end });
    await detail.submitEditor(`Push ${end}`);
  }

  await detail.selectRowAction("right", "Edit");
  await detail.fillFields({ Value: "edited" });
  await detail.submitEditor("Save");
  await detail.selectRowAction("middle", "Delete");
  await app.pressInSheet("Delete");
  await expect(detail.getFigure("Items: 2")).toBeVisible();
  expect(await runCommand("LRANGE queue 0 -1")).toEqual(["left", "edited"]);

  await runCommand("RPUSH queue", ...createNames("job", 120));
  await app.getButton("Head first, reverse order").click();
  await app.getText("job119").hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.getText("left")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("creates a set, and deletes the key with its last member", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await app.connect(server);
  await detail.submitNewKey("Set", { Name: "tags", Member: "cotton" });
  await app.getButton("Add member").click();
  await detail.fillFields({ Member: "summer" });
  await detail.submitEditor("Add member");
  await detail.selectRowAction("cotton", "Delete");
  await app.pressInSheet("Delete");
  await expect(detail.getFigure("Members: 1")).toBeVisible();
  expect(await runCommand("SMEMBERS tags")).toEqual(["summer"]);

  await detail.selectRowAction("summer", "Delete");
  await expect(app.getSheet()).toContainText("the key tags is deleted too");
  await app.pressInSheet("Delete");
  await expect(app.getField("Key pattern")).toBeVisible();
  expect(await runCommand("EXISTS tags")).toBe(0);
});

test("creates a sorted set, and adds, rescores and deletes its members", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await app.connect(server);
  await detail.submitNewKey("Sorted Set", { Name: "ranks", Member: "ada", Score: "1,5" });
  await expect(app.getButton("ada 1.5")).toBeVisible();

  await app.getButton("Add member").click();
  await detail.fillFields({ Member: "bo", Score: "inf" });
  await app.getButton("Add member").click();
  await expect(detail.getAlert("Enter a finite number")).toBeVisible();
  await detail.fillFields({ Score: "1447852714123" });
  await detail.submitEditor("Add member");

  await detail.selectRowAction("1447852714123", "Edit score");
  await detail.fillFields({ Score: "-2" });
  await detail.submitEditor("Save");
  await detail.selectRowAction("ada", "Delete");
  await app.pressInSheet("Delete");
  await expect(app.getText("ada")).toBeHidden();
  expect(await runCommand("ZRANGE ranks 0 -1 WITHSCORES")).toEqual(["bo", "-2"]);
});

test("creates a stream, and adds and deletes its entries", async ({
  app,
  server,
  detail,
  runCommand,
}) => {
  await app.connect(server);
  await detail.submitNewKey("Stream", {
    Name: "events",
    "Entry ID": "1700000000000-0",
    Field: "event",
    Value: "paid",
  });
  await expect(app.getText(/Nov 2023/)).toBeVisible();

  await app.getButton("Add entry").click();
  await app.getButton("Add another field").click();
  await detail.fillFields({ Field: "a", Value: "1", "Field 2": "a", "Value 2": "2" });
  await detail.submitEditor("Add entry");
  await expect(app.getButton(/a 1 a 2$/)).toBeVisible();

  await detail.selectRowAction("1700000000000-0", "Delete");
  await app.pressInSheet("Delete");
  await expect(detail.getFigure("Entries: 1")).toBeVisible();
  expect(await runCommand("XRANGE events - +")).toEqual([
    [expect.any(String), ["a", "1", "a", "2"]],
  ]);
});
