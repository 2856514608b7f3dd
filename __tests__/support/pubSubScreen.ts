import { expect } from "@playwright/test";

import type { AppDriver } from "__tests__/support/AppDriver";
import { encodeUtf8 } from "helpers/bytes";
import type { RedisClient } from "redis/RedisClient";
import type { TemplateFields } from "services/pubSub/templates";

/** Submits `name` in the subscribe box, whichever way its Pattern switch is set. */
export const submitSubscription = async (app: AppDriver, name: string) => {
  await app.page.getByLabel(/to subscribe to$/).fill(name);
  await app.getButton("Subscribe").click();
};

export const getChip = (app: AppDriver, name: string) => app.getButton(`Unsubscribe from ${name}`);

export const subscribeToChannel = async (app: AppDriver, name: string) => {
  await submitSubscription(app, name);
  await expect(getChip(app, name)).toBeVisible();
};

export const publishText = (redis: RedisClient, channel: string, ...payloads: string[]) =>
  redis.pipeline(payloads.map((payload) => ["PUBLISH", encodeUtf8(channel), encodeUtf8(payload)]));

/** Returns the storage records of a phone that has saved `templates`. */
export const createTemplateRecords = (...templates: TemplateFields[]) => {
  const createdAt = new Date().toISOString();
  const stored = templates.map((fields) => ({
    ...fields,
    id: fields.name,
    createdAt,
    updatedAt: createdAt,
  }));
  return { "templates.v1": JSON.stringify(stored) };
};
