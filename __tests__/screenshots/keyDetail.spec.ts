import { searchKeys } from "__tests__/support/keyBrowserPage";
import { expect, startBlockingScript, test } from "__tests__/support/keyDetailPage";
import { MAX_VALUE_LENGTH } from "config/limits";
import { SAMPLE_COMMANDS } from "dev/sampleData";

test.beforeEach(({ redis }) => redis.pipeline(SAMPLE_COMMANDS));

test("string", async ({ app, faultProxy, detail, runCommand, capture }) => {
  await app.connect(faultProxy);
  await detail.open("config:checkout");
  await capture("key-string");

  await app.getButton("Edit").click();
  const json = await app.getField("Value").inputValue();
  await detail.fillFields({ Value: json.replace("true", "yes") });
  await app.getButton("Save").click();
  await capture("key-editor-invalid-json");

  await runCommand(
    "SET config:checkout",
    String(await runCommand("GET config:checkout")).replace(":3,", ":10,"),
  );
  await detail.fillFields({ Value: json.replace(": 3,", ": 5,") });
  await capture("key-editor-string");
  await app.getButton("Save").click();
  await capture("key-editor-conflict");
  await app.getButton("Keep editing").click();

  faultProxy.injectFault({ kind: "cut", direction: "reply", afterByteCount: 0 });
  await app.getButton("Save").click();
  await capture("key-editor-no-reply");
  await app.getButton("Retry").click();
  await runCommand("DEL config:checkout");
  await app.getButton("Save").click();
  await capture("key-editor-key-gone");
  await detail.goBack();
  await app.pressInSheet("Discard");
  await capture("key-missing");
});

test("hash", async ({ app, faultProxy, detail, runCommand, capture }) => {
  await app.connect(faultProxy);
  await detail.open("cart:8841");
  await capture("key-hash");

  await app.getButton("TTL").click();
  await app.getField("TTL").fill("2");
  await detail.selectOption("h");
  await capture("key-ttl");
  await app.getField("TTL").fill("1.5");
  await app.getButton("Save").click();
  await capture("key-ttl-invalid");
  await app.pressInSheet("Persist");

  await app.getButton("Rename").click();
  await app.getField("New name").fill("cart:8842");
  await app.getButton("Rename", app.getSheet()).click();
  await capture("key-rename-exists");
  await app.pressInSheet("Cancel");

  await app.getText("items").click();
  await capture("key-hash-field");
  await app.pressInSheet("Edit");
  await runCommand("HDEL cart:8841 items");
  await app.getButton("Save").click();
  await capture("key-editor-field-removed");
  await app.getButton("Reload").click();

  await app.getButton("Add field").click();
  await detail.fillFields({ Field: "total", Value: "12.90" });
  await app.getButton("Add field").click();
  await capture("key-add-field-exists");
  await detail.goBack();
  await app.pressInSheet("Discard");

  await detail.fillFields({ "Filter fields": "coupon" });
  await expect(app.getText("No fields match")).toBeVisible();
  await capture("key-hash-no-match");
  await app.getButton("Clear filter").click();
  await expect(app.getText("customer")).toBeVisible();
  faultProxy.cutConnections();
  await capture("key-connection-lost");
});

test("list, set and sorted set", async ({ app, server, detail, runCommand, capture }) => {
  await app.connect(server);
  await detail.open("queue:emails");
  await capture("key-list");
  await app.getButton("Push item").click();
  await capture("key-add-item");
  await detail.goBack();
  await detail.selectRowAction(/order-confirmation/, "Edit");
  await runCommand("LPOP queue:emails");
  await app.getButton("Save").click();
  await capture("key-editor-list-changed");
  await app.getButton("Reload").click();
  await expect(detail.getFigure("Items: 239")).toBeVisible();
  await detail.goBack();

  await detail.open("tags:product:204");
  await capture("key-set");
  await runCommand("ACL SETUSER default -srem");
  await detail.selectRowAction(/^(cotton|apparel|organic|summer|bestseller)$/, "Delete");
  await capture("key-delete-member");
  await app.pressInSheet("Delete");
  await capture("key-set-denied");
  await detail.goBack();

  await runCommand("ZADD leaderboard:2027:w02 -inf banned 0.1 guest");
  await detail.open("leaderboard:2027:w02");
  await capture("key-sorted-set");
  await app.getText("guest").click();
  await capture("key-sorted-set-member");
  await app.pressInSheet("Edit score");
  await capture("key-editor-score");
  await runCommand("ZADD leaderboard:2027:w02 25 guest");
  await app.getButton("Save").click();
  await capture("key-editor-score-conflict");
});

test("stream and new key", async ({ app, server, detail, runCommand, capture }) => {
  await app.connect(server);
  await detail.open("events:orders");
  await capture("key-stream");
  await app.getText("event shipped").first().click();
  await capture("key-stream-entry");
  await app.getButton("event shipped", app.getSheet()).click();
  await capture("key-stream-value");
  await app.pressInSheet("Delete entry");
  await app.pressInSheet("Cancel");
  await runCommand("XTRIM events:orders MAXLEN 0");
  await app.getButton("Refresh").click();
  await capture("key-stream-empty");
  await app.getButton("Add entry").click();
  await app.getButton("Add another field").click();
  await capture("key-add-entry");
  await detail.goBack();
  await app.pressInSheet("Discard");
  await detail.goBack();

  await app.getButton("New key").first().click();
  await capture("key-new");
  await detail.selectOption("Sorted Set");
  await detail.fillFields({ Member: "user:1042", Score: "high", "TTL (optional)": "0" });
  await app.getButton("Create").click();
  await capture("key-new-invalid");
});

test("unusual keys", async ({ app, vectorSetProxy, detail, runCommand, capture }) => {
  const longName = `report:${"2027-01-10:eu-west-1:".repeat(12)}`;
  await runCommand("SET", longName, "ready");
  await runCommand("SET export:orders", "order,total\n".repeat(MAX_VALUE_LENGTH / 4));
  await runCommand("SADD embeddings:products a");
  await app.connect(vectorSetProxy);
  await detail.open("embeddings:products");
  await capture("key-other-type");
  await detail.goBack();

  await searchKeys(app, "report:*");
  await app.getButton(/^report:/).click();
  await capture("key-long-name");
  await detail.goBack();

  await detail.open("export:orders");
  await capture("key-string-truncated");
  await detail.goBack();

  await detail.open("thumbnail:product:204");
  await app.getButton("Edit").click();
  await capture("key-editor-binary");
});

test("read-only, denied and loading", async ({ app, faultProxy, detail, runCommand, capture }) => {
  await app.connect({ ...faultProxy, isReadOnly: true });
  await detail.open("cart:8841");
  await capture("key-read-only");
  await detail.goBack();

  await runCommand("ACL SETUSER default -hscan");
  await detail.open("cart:8841");
  await capture("key-denied");
  await detail.goBack();

  faultProxy.injectFault({ kind: "stall", direction: "reply", afterByteCount: 0 });
  await app.getButton(/^cart:8841,/).click();
  await capture("key-loading");
});

test("slow and busy server", async ({ app, server, detail, runCommand, capture }) => {
  await app.connect(server);
  await detail.open("cart:8841");
  await runCommand("CLIENT PAUSE 10000 WRITE");
  await detail.selectRowAction(String((await runCommand("HKEYS cart:8841"))[0]), "Delete");
  await app.pressInSheet("Delete");
  await expect(app.page.getByRole("progressbar", { name: "Deleting" })).toBeVisible();
  await capture("key-deleting-field");
  await runCommand("CLIENT UNPAUSE");

  await app.getButton("Add field").click();
  await detail.fillFields({ Field: "note", Value: "gift" });
  await startBlockingScript(server);
  await app.getButton("Add field").click();
  await expect(app.getButton("Stop script")).toBeVisible();
  await capture("key-editor-busy");
  await app.getButton("Stop script").click();
  await capture("key-editor-stop-script");
  await app.pressInSheet("Stop script");
  await expect(app.getText("Script stopped")).toBeVisible();
  await detail.submitEditor("Add field");

  await app.getButton("Rename").click();
  await detail.fillFields({ "New name": "cart:archived" });
  const { completion } = await startBlockingScript(server);
  await app.getButton("Rename", app.getSheet()).click();
  await expect(app.getButton("Stop script")).toBeVisible();
  await capture("key-rename-busy");
  await app.getButton("Stop script").click();
  const question = app.page.getByRole("dialog", { name: "Stop the running script?" });
  await app.getButton("Stop script", question).click();
  await completion;
  await expect(app.getField("New name")).toHaveValue("cart:archived");
});
