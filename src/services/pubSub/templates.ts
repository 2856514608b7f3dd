import { z } from "zod";

import type { RecordDefinition } from "services/storage/RecordStorage";

export const MAX_TEMPLATE_NAME_LENGTH = 60;

/** The channel is never trimmed, because a space is a valid byte of its name. */
export const templateFieldsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_TEMPLATE_NAME_LENGTH),
  channel: z.string().min(1),
  payload: z.string(),
});

const templateSchema = templateFieldsSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type TemplateFields = z.infer<typeof templateFieldsSchema>;
export type MessageTemplate = z.infer<typeof templateSchema>;

/** Returns whether one of `templates` has the channel and the payload of `message`. */
export const isSavedAsTemplate = (
  message: Pick<TemplateFields, "channel" | "payload">,
  templates: readonly MessageTemplate[],
): boolean =>
  templates.some(
    ({ channel, payload }) => channel === message.channel && payload === message.payload,
  );

export const TEMPLATES_RECORD: RecordDefinition<MessageTemplate[]> = {
  name: "templates",
  version: 1,
  schema: z.array(templateSchema),
  defaultValue: [],
};
