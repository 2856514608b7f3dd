import type { AppDriver } from "__tests__/support/AppDriver";
import { expect, test } from "__tests__/support/e2e";
import {
  createTemplateRecords,
  getChip,
  publishText,
  submitSubscription,
  subscribeToChannel,
} from "__tests__/support/pubSubScreen";
import { parseCommand } from "__tests__/support/terminal";

const HELLO = { name: "hello", channel: "news", payload: "hello" };

const openNews = async (app: AppDriver, ...parameters: Parameters<AppDriver["connect"]>) => {
  await app.connect(...parameters);
  await app.openTab("Pub/Sub");
  await subscribeToChannel(app, "news");
};

const getMessage = (app: AppDriver, payload: string) =>
  app.getButton(new RegExp(`^news \\d\\d:\\d\\d:\\d\\d ${payload}$`));

test("acceptance 9: publishing a template reaches the subscriber and the feed", async ({
  app,
  server,
}) => {
  await openNews(app, server);
  await app.getField("Channel").fill("news");
  await app.getField("Payload").fill("hello");
  await app.getButton("Templates").click();
  await expect(app.getHeading("No templates")).toBeVisible();
  await app.getButton("Save current message").click();
  await app.getField("Name").fill("hello");
  await app.getButton("Save").click();
  await expect(app.getButton("Use hello")).toBeVisible();
  await app.getButton("Back").click();
  await app.getField("Channel").clear();
  await app.getField("Payload").clear();

  await app.getButton("Templates").click();
  await app.getButton("Use hello").click();
  await app.getButton("Publish").click();
  await expect(app.getText("Received by 1 subscriber")).toBeVisible();
  await expect(getMessage(app, "hello")).toBeVisible();
});

test("a double tap on Publish sends one message", async ({ app, page, server, redis }) => {
  await openNews(app, server);
  await app.getField("Channel").fill("news");
  await page.clock.setFixedTime(Date.now());
  await app.getButton("Publish").dblclick({ delay: 50 });
  await expect(app.getText("Received by 1 subscriber")).toBeVisible();
  await publishText(redis, "news", "last");
  await expect(getMessage(app, "last")).toBeVisible();
  await expect(app.getText("2 messages")).toBeVisible();
});

test("a paused feed counts new messages and shows them on resume", async ({
  app,
  server,
  redis,
}) => {
  await openNews(app, server);
  await app.getButton("Pause").click();
  await publishText(redis, "news", "first", "second");
  await expect(app.getText("2 new")).toBeVisible();
  await expect(getMessage(app, "second")).toBeHidden();
  await app.getButton("Resume").click();
  await expect(getMessage(app, "second")).toBeVisible();
});

test("the feed keeps receiving while another tab is open", async ({ app, server, redis }) => {
  await openNews(app, server);
  await app.openTab("Monitor");
  await publishText(redis, "news", "hidden");
  await app.openTab("Pub/Sub");
  await expect(getMessage(app, "hidden")).toBeVisible();
});

test("typing works during 50,000 messages, and the newest is on top", async ({
  app,
  server,
  redis,
}) => {
  await openNews(app, server);
  for (const [index, character] of [..."0123456789"].entries()) {
    const payloads = Array.from({ length: 5000 }, (_, offset) => String(index * 5000 + offset + 1));
    await publishText(redis, "news", ...payloads);
    await app.getField("Payload").press(character);
  }
  await expect(app.getField("Payload")).toHaveValue("0123456789");
  await expect(app.getText("Last 1,000 of 50,000")).toBeVisible();
  await expect(getMessage(app, "50000")).toBeInViewport();
});

test.describe("a scrolled feed", () => {
  test.beforeEach(async ({ app, page, server, redis }) => {
    await openNews(app, server);
    await publishText(redis, "news", ...Array.from({ length: 40 }, (_, index) => `old${index}`));
    await getMessage(app, "old39").hover();
    await page.mouse.wheel(0, 800);
    await expect(app.getButton("Show newest")).toBeVisible();
    await expect(getMessage(app, "old27")).toBeInViewport();
    await publishText(redis, "news", ...Array.from({ length: 20 }, (_, index) => `new${index}`));
    await expect(app.getText("60 messages")).toBeVisible();
  });

  test("keeps its rows in place when messages arrive", async ({ app }) => {
    await expect(getMessage(app, "old27")).toBeInViewport();
  });

  test("returns to the top with Show newest", async ({ app }) => {
    await app.getButton("Show newest").click();
    await expect(getMessage(app, "new19")).toBeInViewport();
  });
});

test("a message opens in the value viewer and becomes a template", async ({
  app,
  server,
  redis,
}) => {
  await openNews(app, server);
  await publishText(redis, "news", '{"id":9007199254740993}');
  await app.getButton(/9007199254740993/).click();
  await expect(app.getSheet().getByText('"id": 9007199254740993')).toBeVisible();
  await app.pressInSheet("Save as template");
  await expect(app.getField("Payload")).toHaveValue('{"id":9007199254740993}');
});

test("a denied channel shows the reason and adds no chip", async ({ app, server, redis }) => {
  await redis.send(parseCommand("ACL SETUSER default resetchannels &news"));
  await openNews(app, server);
  await submitSubscription(app, "billing");
  await expect(app.page.getByRole("alert")).toContainText("Can’t subscribe to billingNOPERM");
  await expect(getChip(app, "billing")).toBeHidden();
});

test("a dropped subscriber shows a banner whose Retry restores it", async ({
  app,
  server,
  redis,
}) => {
  await openNews(app, server);
  await redis.send(["CLIENT", "KILL", "TYPE", "PUBSUB"]);
  await expect(app.getText("Subscriptions stopped")).toBeVisible();
  await app.getButton("Retry").click();
  await expect(app.getText("Waiting for messages")).toBeVisible();
  expect(await publishText(redis, "news", "back")).toEqual([1]);
});

test("a read-only connection subscribes but offers no Publish", async ({ app, server }) => {
  await openNews(app, { ...server, isReadOnly: true });
  await expect(app.getText("This connection is read-only, so it can’t publish.")).toBeVisible();
  await expect(app.getButton("Publish")).toBeHidden();
});

test.describe("a saved template", () => {
  test.beforeEach(async ({ app, server }) => {
    await app.connect(server, createTemplateRecords(HELLO));
    await app.openTab("Pub/Sub");
    await app.getButton("Templates").click();
    await app.getButton("Edit hello").click();
  });

  test("fills the publish panel with its edited payload", async ({ app }) => {
    await app.getField("Payload").fill("line 1\nline 2");
    await app.getButton("Save").click();
    await app.getButton("Use hello").click();
    await expect(app.getField("Payload")).toHaveValue("line 1\nline 2");
  });

  test("is deleted after a confirmation", async ({ app }) => {
    await app.getButton("Delete template").click();
    await app.pressInSheet("Delete");
    await expect(app.getHeading("No templates")).toBeVisible();
  });
});

test.describe("a template over a typed payload", () => {
  test.beforeEach(async ({ app, server }) => {
    await app.connect(server, createTemplateRecords(HELLO));
    await app.openTab("Pub/Sub");
    await app.getField("Payload").fill("typed");
    await app.getButton("Templates").click();
    await app.getButton("Use hello").click();
  });

  test("leaves the payload after Cancel", async ({ app }) => {
    await app.pressInSheet("Cancel");
    await app.getButton("Back").click();
    await expect(app.getField("Payload")).toHaveValue("typed");
  });

  test("replaces the payload after a confirmation", async ({ app }) => {
    await app.pressInSheet("Replace");
    await expect(app.getField("Payload")).toHaveValue(HELLO.payload);
  });
});
