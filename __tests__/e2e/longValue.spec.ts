import { expect, test } from "__tests__/support/e2e";
import { openKeyRow } from "__tests__/support/keyBrowserPage";
import { encodeUtf8 } from "helpers/bytes";

const KEY = encodeUtf8("report");
const FILLER = "é,".repeat(150_000);

test("an edit in one part of a long value changes nothing else", async ({ app, server, redis }) => {
  await redis.send(["SET", KEY, encodeUtf8(`${FILLER}limit=3${FILLER}`)]);
  await app.connect(server);
  await openKeyRow(app, "report");
  await app.getButton("Edit").click();
  await app.getField("Find in value").fill("limit=");
  await app.getField("Find in value").press("Enter");
  const partText = await app.getField("Value").inputValue();
  await app.getField("Value").fill(partText.replace("limit=3", "limit=500"));
  await app.getButton("Next part").click();
  await app.getButton("Save").click();

  const expected = encodeUtf8(`${FILLER}limit=500${FILLER}`);
  await expect.poll(async () => (await redis.send(["GET", KEY])) === expected).toBe(true);
});
