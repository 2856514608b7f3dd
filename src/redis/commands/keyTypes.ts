/** The types that the app can show and edit, as the TYPE command names them. */
export const KEY_TYPES = ["string", "hash", "list", "set", "zset", "stream"] as const;

export type KeyType = (typeof KEY_TYPES)[number];

export type CollectionType = Exclude<KeyType, "string">;

/** Returns false for any other `typeName`, such as "vectorset" or a module's type. */
export const isKeyType = (typeName: string): typeName is KeyType =>
  KEY_TYPES.some((keyType) => keyType === typeName);
