import { readFileSync } from "node:fs";

import { APP_VERSION } from "config/appVersion";

it("equals the version in package.json", () => {
  expect(APP_VERSION).toBe(JSON.parse(readFileSync("package.json", "utf8")).version);
});
