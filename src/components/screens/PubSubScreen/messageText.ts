import { type ByteString, asBytes } from "helpers/bytes";
import { toDisplayText } from "helpers/displayText";
import { toEditableText } from "helpers/value/editableText";
import type { PublishedMessage } from "redis/pubsub";
import type { PublishDraft } from "stores/pubSubStore";

/** More than one line of the widest phone shows. */
const MAX_PREVIEW_LENGTH = 120;

/** Quotes a name that starts or ends with a space, which would look like another channel's. */
export const formatChannel = (channel: ByteString): string => {
  const text = toDisplayText(channel, MAX_PREVIEW_LENGTH);
  return text === text.trim() ? text : `"${text}"`;
};

/** Returns the start of `payload` on one line, with a space for each line break and its indent. */
export const formatPayloadPreview = (payload: ByteString): string => {
  const start = payload.slice(0, 4 * MAX_PREVIEW_LENGTH).replace(/\r?\n[ \t]*/g, " ");
  return toDisplayText(asBytes(start), MAX_PREVIEW_LENGTH);
};

/** Returns undefined for a truncated or binary `message`, which a text field cannot reproduce. */
export const toPublishDraft = (message: PublishedMessage): PublishDraft | undefined => {
  if (typeof message.payload !== "string") {
    return undefined;
  }
  const channel = toEditableText(message.channel, "singleLine");
  const payload = toEditableText(message.payload);
  return channel.encoding === "plain" && payload.encoding === "plain"
    ? { channel: channel.text, payload: payload.text }
    : undefined;
};
