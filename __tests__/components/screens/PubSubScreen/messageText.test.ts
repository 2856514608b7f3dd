import {
  formatChannel,
  formatPayloadPreview,
  toPublishDraft,
} from "components/screens/PubSubScreen/messageText";
import { asBytes, encodeUtf8 } from "helpers/bytes";
import { TruncatedString } from "redis/reply";

const channel = encodeUtf8("news");

it.each([
  ["news feed", "news feed"],
  ["news ", '"news "'],
  [" news", '" news"'],
])("shows the channel %j as %s", (name, expected) => {
  expect(formatChannel(encodeUtf8(name))).toBe(expected);
});

it("previews indented JSON on one line", () => {
  expect(formatPayloadPreview(encodeUtf8('{\n  "id": 1\n}'))).toBe('{ "id": 1 }');
});

it("previews binary bytes as escapes", () => {
  expect(formatPayloadPreview(asBytes("a\x00\xff"))).toBe("a\\x00\\xff");
});

it("turns a text message into a draft", () => {
  const payload = encodeUtf8("é\n");
  expect(toPublishDraft({ channel, payload })).toEqual({ channel: "news", payload: "é\n" });
});

it.each([
  ["binary", asBytes("\xff")],
  ["truncated", new TruncatedString(encodeUtf8("a"), 2)],
])("makes no draft of a %s message", (_, payload) => {
  expect(toPublishDraft({ channel, payload })).toBeUndefined();
});
