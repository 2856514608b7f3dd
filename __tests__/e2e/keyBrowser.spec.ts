import { expect, test } from "__tests__/support/e2e";
import { getKeyRow, getKeyRows, searchKeys } from "__tests__/support/keyBrowserPage";
import { encodeUtf8 } from "helpers/bytes";

test("acceptance 3: a pattern search shows exactly the matching keys", async ({
  app,
  server,
  redis,
}) => {
  await redis.pipeline(["user:1", "user:2", "order:1"].map((name) => ["SET", encodeUtf8(name), 1]));
  await app.connect(server);
  await expect(getKeyRows(app)).toHaveCount(3);

  await searchKeys(app, "user:*");

  await expect(getKeyRows(app)).toHaveCount(2);
  await expect(getKeyRow(app, "user:1")).toContainText("String");
  await expect(getKeyRow(app, "user:2")).toContainText("String");
});
