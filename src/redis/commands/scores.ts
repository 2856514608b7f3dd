/** Returns the double that `text` denotes. The server writes infinity as "inf". */
export const parseScore = (text: string): number => Number(text.replace("inf", "Infinity"));

/** Returns the shortest text that parses back to `score`. Older servers print 17 digits. */
export const formatScore = (score: number): string => String(score).replace("Infinity", "inf");
