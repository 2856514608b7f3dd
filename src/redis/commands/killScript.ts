import type { CommandSender } from "redis/command";
import { ReplyError } from "redis/errors";

/**
 * Stops the script or function that caused the BUSY reply `busyError`. Also resolves when it has
 * already ended. The server refuses to stop one that has written.
 */
export const killScript = async (sender: CommandSender, busyError: Error): Promise<void> => {
  const commandName = busyError.message.includes("FUNCTION KILL") ? "FUNCTION" : "SCRIPT";
  const [reply] = await sender.pipeline([[commandName, "KILL"]]);
  if (reply instanceof ReplyError && !reply.message.startsWith("NOTBUSY")) {
    throw reply;
  }
};
