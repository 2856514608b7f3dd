import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { expectInteger } from "redis/reply";

/** Returns the number of subscriptions on this server that received the message. */
export const publishMessage = async (
  sender: CommandSender,
  channel: ByteString,
  payload: ByteString,
): Promise<number> => expectInteger(await sender.send(["PUBLISH", channel, payload]));
