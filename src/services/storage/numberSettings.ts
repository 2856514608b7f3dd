import { z } from "zod";

import { formatCount } from "helpers/format";
import { i18n } from "i18n/i18n";

/** A `historyLimit` of 0 keeps no history. A larger `scanCount` would block the server too long. */
export const NUMBER_SETTING_RANGES = {
  historyLimit: { minimum: 0, maximum: 10_000 },
  scanCount: { minimum: 1, maximum: 10_000 },
} as const;

export type NumberSettingName = keyof typeof NUMBER_SETTING_RANGES;

/** Returns the schema of the text that the user types for the setting `name`. */
export const createNumberSettingSchema = (name: NumberSettingName): z.ZodType<number, string> => {
  const { minimum, maximum } = NUMBER_SETTING_RANGES[name];
  const message = i18n.t("settings.numberRange", { minimum, maximum: formatCount(maximum) });
  return z
    .string()
    .trim()
    .regex(/^(\d+|\d{1,3}(,\d{3})+)$/, message)
    .transform((text) => Number(text.replace(/,/g, "")))
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
};
