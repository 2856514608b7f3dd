import AxeBuilder from "@axe-core/playwright";
import { type Page, test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "__tests__/support/AppDriver";
import { type FaultProxy, startFaultProxy } from "dev/servers/faultProxy";
import { type RedisServer, startRedisServer } from "dev/servers/redisServer";
import type { RedisClient } from "redis/RedisClient";

interface Fixtures {
  app: AppDriver;
  /** A new, empty server for each test. Configure it with `test.use({ serverArguments })`. */
  server: RedisServer;
  serverArguments: string[];
  /** Enlarges text as the phone's font size setting does. */
  fontScale: number;
  /** A second client of `server`, to arrange and to check its data. */
  redis: RedisClient;
  /** A proxy to `server`. Connect the app to it to cut, stall or slow the link. */
  faultProxy: FaultProxy;
  /** Saves `screenshots/<theme>-<width>/<name>.png`, and checks contrast and labels with axe. */
  capture: (name: string) => Promise<void>;
}

const ANIMATION_DURATION_MS = 400;
const AXE_RULES = [
  "color-contrast",
  "label",
  "button-name",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
  "aria-dialog-name",
  "aria-progressbar-name",
  "aria-required-attr",
  "role-img-alt",
  "svg-img-alt",
];

/** Scales the pixel sizes of the text classes in the stylesheet, and of the inputs. */
const scaleFonts = (page: Page, fontScale: number) =>
  page.route("/styles.css", async (route) => {
    const css = (await (await route.fetch()).text()).replace(
      /(font-size|line-height): ([\d.]+)px/g,
      (_match, property: string, size: string) => `${property}: ${Number(size) * fontScale}px`,
    );
    const inputCss = `input, textarea { font-size: ${14 * fontScale}px !important }`;
    await route.fulfill({ contentType: "text/css", body: css + inputCss });
  });

export const test = baseTest.extend<Fixtures>({
  serverArguments: [[], { option: true }],

  fontScale: [1, { option: true }],

  app: async ({ page, fontScale }, provide) => {
    if (fontScale !== 1) {
      await scaleFonts(page, fontScale);
    }
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },

  server: async ({ serverArguments }, provide) => {
    const server = await startRedisServer({ serverArguments });
    await provide(server);
    await server.stop();
  },

  redis: async ({ server }, provide) => provide(await server.connectClient()),

  faultProxy: async ({ server }, provide) => {
    const faultProxy = await startFaultProxy(server);
    await provide(faultProxy);
    await faultProxy.stop();
  },

  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${project.name.replace("-", "/")}/${name}.png` });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(AXE_RULES)
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
      );
      expect.soft(findings, `axe findings in ${name}`).toEqual([]);
    }),
});

export { expect };
