import type { InfoField, ServerInfo } from "redis/serverInfo";

/** Returns the fields whose section, name or value contains each word of `query`, in any case. */
export const searchInfo = (info: ServerInfo, query: string): InfoField[] => {
  const words = query.toLowerCase().split(/\s+/);
  return [...info.values()].filter(({ section, name, value }) => {
    const text = `${section} ${name}:${value}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
};
