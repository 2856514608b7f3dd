import { z } from "zod";

import type { RecordDefinition } from "services/storage/RecordStorage";

const settingsSchema = z.object({
  historyLimit: z.int().nonnegative(),
  confirmDangerous: z.boolean(),
  scanCount: z.int().positive(),
  appearance: z.enum(["system", "dark", "light"]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  name: "settings",
  version: 1,
  schema: settingsSchema,
  defaultValue: { historyLimit: 500, confirmDangerous: true, scanCount: 200, appearance: "system" },
};
