import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or the path of the first Chromium on PATH. */
export const findChromium = (): string => {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (chromiumPath === undefined) {
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  }
  return chromiumPath;
};
