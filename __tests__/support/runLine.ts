import { sendWords } from "__tests__/support/commandLayer/context";
import type { CommandSender } from "redis/command";

/** Sends `line`, split at spaces, and then `moreWords` as one command. */
export const runLine = (sender: CommandSender, line: string, ...moreWords: (string | number)[]) =>
  sendWords(sender, ...line.split(" "), ...moreWords);
