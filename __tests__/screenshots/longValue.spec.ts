import { test } from "__tests__/support/e2e";
import { openKeyRow } from "__tests__/support/keyBrowserPage";
import { encodeUtf8 } from "helpers/bytes";

test("long value", async ({ app, server, redis, capture }) => {
  await redis.send([
    "SET",
    encodeUtf8("export:orders"),
    encodeUtf8("70342,58.40,EUR\n".repeat(20_000)),
  ]);
  await app.connect(server);
  await openKeyRow(app, "export:orders");
  await app.page.getByRole("radio", { name: "Hex" }).click();
  await capture("key-hex");
  await app.getButton("Edit").click();
  await app.getButton("Next part").click();
  await capture("key-editor-long-value");
});
