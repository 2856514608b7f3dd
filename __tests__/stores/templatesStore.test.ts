import { nodeSockets } from "dev/adapters/nodeSockets";
import { type HeadlessApp, startHeadlessApp } from "dev/headlessApp";
import { MAX_TEMPLATE_NAME_LENGTH, templateFieldsSchema } from "services/pubSub/templates";
import { MAX_RECORD_LENGTH } from "services/storage/RecordStorage";

const HELLO = { name: "hello", channel: "news", payload: "hello" };

let app: HeadlessApp;
const getTemplates = () => app.stores.templates.getState().value;

beforeEach(async () => {
  app = startHeadlessApp();
  await app.stores.templates.saveTemplate(HELLO);
});
afterEach(() => app.stop());

it("loads a template after a restart", async () => {
  app.stop();
  app = startHeadlessApp(nodeSockets, app.device);
  await app.stores.templates.getState().load();
  expect(getTemplates()).toMatchObject([HELLO]);
});

it("sorts templates by name", async () => {
  await app.stores.templates.saveTemplate({ ...HELLO, name: "Zone" });
  await app.stores.templates.saveTemplate({ ...HELLO, name: "Alert" });
  expect(getTemplates().map(({ name }) => name)).toEqual(["Alert", "hello", "Zone"]);
});

it("keeps the ID and the creation time of an edited template", async () => {
  const [previous] = getTemplates();
  await app.stores.templates.saveTemplate({ ...HELLO, payload: "bye" }, previous);
  expect(getTemplates()).toEqual([{ ...previous, payload: "bye", updatedAt: expect.any(String) }]);
});

it("trims the name, but neither the channel nor the payload", async () => {
  await app.stores.templates.saveTemplate({ name: " a ", channel: " b ", payload: " c\n" });
  expect(getTemplates()[0]).toMatchObject({ name: "a", channel: " b ", payload: " c\n" });
});

it("deletes only the given template", async () => {
  await app.stores.templates.saveTemplate({ ...HELLO, name: "other" });
  await app.stores.templates.deleteTemplate(getTemplates()[0]!.id);
  expect(getTemplates()).toMatchObject([{ name: "other" }]);
});

it("rejects a template that storage cannot hold, and keeps the others", async () => {
  const fields = { ...HELLO, payload: "x".repeat(MAX_RECORD_LENGTH) };
  await expect(app.stores.templates.saveTemplate(fields)).rejects.toMatchObject({
    code: "recordTooLarge",
  });
  expect(getTemplates()).toMatchObject([HELLO]);
});

it.each([
  ["an empty payload", { payload: "" }, true],
  ["the longest name", { name: "x".repeat(MAX_TEMPLATE_NAME_LENGTH) }, true],
  ["a longer name", { name: "x".repeat(MAX_TEMPLATE_NAME_LENGTH + 1) }, false],
  ["a blank name", { name: " " }, false],
  ["an empty channel", { channel: "" }, false],
])("validates %s", (_, changes, isValid) => {
  expect(templateFieldsSchema.safeParse({ ...HELLO, ...changes }).success).toBe(isValid);
});
