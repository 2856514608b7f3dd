import { expect, test } from "__tests__/support/e2e";
import {
  createTemplateRecords,
  getChip,
  publishText,
  submitSubscription,
  subscribeToChannel,
} from "__tests__/support/pubSubScreen";
import { parseCommand } from "__tests__/support/terminal";

/** The part of the window that an open keyboard leaves. */
const HEIGHT_RATIO_ABOVE_KEYBOARD = 0.625;
const ORDER = '{"id":5521,"total":"58.40","currency":"EUR","items":[{"sku":"A-204","qty":2}]}';

test("feed", async ({ app, server, redis, capture }) => {
  await app.connect(server);
  await app.openTab("Pub/Sub");
  await capture("pubsub-empty");

  await subscribeToChannel(app, "news");
  await app.page.getByRole("switch", { name: "Pattern" }).click();
  await submitSubscription(app, "orders.*");
  await expect(getChip(app, "pattern orders.*")).toBeVisible();
  await capture("pubsub-waiting");

  await publishText(redis, "news", "deploy finished", "");
  await publishText(redis, "orders.export.eu-west-1.warehouse-7.nightly", "id,total;".repeat(4000));
  await publishText(redis, "orders.paid", ORDER);
  await app.getField("Channel").fill("news");
  await app.getField("Payload").fill("hello");
  await app.getButton("Publish").click();
  await expect(app.getText("5 messages")).toBeVisible();
  await capture("pubsub-live");

  await app.getButton("Pause").click();
  await publishText(redis, "news", ...Array<string>(1284).fill("tick"));
  await expect(app.getText("1,284 new")).toBeVisible();
  await capture("pubsub-paused");

  await app.getButton(/orders\.paid/).click();
  await capture("pubsub-message");
  await app.getButton("Close sheet").click({ position: { x: 5, y: 5 } });
  await app.getButton(/orders\.export/).click();
  await capture("pubsub-message-truncated");
  await app.getButton("Close sheet").click({ position: { x: 5, y: 5 } });
  await app.getButton("Resume").click();
  await app.getButton(/tick/).first().hover();
  await app.page.mouse.wheel(0, 200);
  await capture("pubsub-scrolled");
  await app.getButton("Show newest").click();

  const { width, height } = app.page.viewportSize() ?? { width: 0, height: 0 };
  await app.page.setViewportSize({
    width,
    height: Math.round(height * HEIGHT_RATIO_ABOVE_KEYBOARD),
  });
  await app.getField("Payload").fill('{\n  "id": 5521\n}');
  await capture("pubsub-keyboard-publish");
  await app.getField("Payload").blur();
  await app.getField("Pattern to subscribe to").fill("jobs.*");
  await capture("pubsub-keyboard-subscribe");
});

test("denied, dropped and lost", async ({ app, faultProxy, redis, capture }) => {
  await redis.send(parseCommand("ACL SETUSER default resetchannels &news"));
  await app.connect(faultProxy);
  await app.openTab("Pub/Sub");
  await subscribeToChannel(app, "news");
  await publishText(redis, "news", "deploy finished");

  await submitSubscription(app, "billing");
  await app.getField("Channel").fill("billing");
  await app.getButton("Publish").click();
  await expect(app.getText(/^No permission/)).toBeVisible();
  await capture("pubsub-denied");

  await app.getField("Channel").fill("news");
  await redis.send(["CLIENT", "KILL", "TYPE", "PUBSUB"]);
  await expect(app.getText("Subscriptions stopped")).toBeVisible();
  await app.getButton("Publish").click();
  await capture("pubsub-dropped");

  faultProxy.cutConnections();
  await expect(app.getText("Connection lost")).toBeVisible();
  await capture("pubsub-connection-lost");
});

test("read-only", async ({ app, server, capture }) => {
  await app.connect({ ...server, isReadOnly: true });
  await app.openTab("Pub/Sub");
  await subscribeToChannel(app, "news");
  await capture("pubsub-read-only");
});

test("no templates", async ({ app, server, capture }) => {
  await app.connect(server);
  await app.openTab("Pub/Sub");
  await app.getButton("Templates").click();
  await capture("templates-empty");
  await app.getButton("New template").click();
  await app.getButton("Save").click();
  await capture("template-editor-invalid");
});

test("templates", async ({ app, server, capture }) => {
  const records = createTemplateRecords(
    {
      name: "Invalidate every product page in the EU and US regions",
      channel: "cache.invalidate",
      payload: "",
    },
    { name: "Order paid", channel: "orders.paid", payload: ORDER },
    { name: "Smoke test", channel: "news", payload: "hello" },
  );
  await app.connect(server, records);
  await app.openTab("Pub/Sub");
  await app.getField("Channel").fill("jobs");
  await app.getField("Payload").fill("retry 5521");
  await app.getButton("Templates").click();
  await capture("templates-list");
  await app.getButton("Use Smoke test").click();
  await capture("template-replace");
  await app.pressInSheet("Cancel");
  await app.getButton("Edit Order paid").click();
  await capture("template-editor");
  await app.getButton("Delete template").click();
  await capture("template-delete");
});

test("loading templates", async ({ app, page, server, capture }) => {
  // The templates load at startup, so the read must stall before the app first renders.
  await page.addInitScript(() => {
    Object.defineProperty(window, "previewDevice", {
      set: ({ adapters: { storage } }: typeof window.previewDevice) => {
        const { get } = storage;
        storage.get = (key) => (key === "templates.v1" ? new Promise(() => undefined) : get(key));
      },
    });
  });
  await app.connect(server);
  await app.openTab("Pub/Sub");
  await app.getButton("Templates").click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await capture("templates-loading");
});

test("damaged templates", async ({ app, server, capture }) => {
  await app.connect(server, { "templates.v1": "{" });
  await app.openTab("Pub/Sub");
  await app.getButton("Templates").click();
  await capture("templates-damaged");
});
