import { findDevelopmentModules } from "dev/release/bundleContents";

describe("findDevelopmentModules", () => {
  it("finds modules of dev/ and __tests__/, by absolute or relative path", () => {
    const modulePaths = ["/app/dev/fakeRedis.ts", "__tests__/support/waitUntil.ts"];

    expect(findDevelopmentModules(modulePaths, "/app")).toEqual([
      "dev/fakeRedis.ts",
      "__tests__/support/waitUntil.ts",
    ]);
  });

  it("ignores other directories named dev", () => {
    const modulePaths = ["/dev/app/src/App.tsx", "/dev/app/node_modules/library/dev/index.js"];

    expect(findDevelopmentModules(modulePaths, "/dev/app")).toEqual([]);
  });
});
