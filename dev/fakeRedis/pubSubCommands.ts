import type { FakeReply } from "dev/fakeRedis/replies";
import type { ClientState, CommandContext, CommandTable } from "dev/fakeRedis/serverState";
import { matchesPattern } from "redis/keyPattern";

export const getSubscriptionCount = ({ channels, patterns }: ClientState): number =>
  channels.size + patterns.size;

/** The server confirms each name separately. Returns the last confirmation and pushes the rest. */
const changeSubscriptions = (
  { client, args }: CommandContext,
  kind: "subscribe" | "psubscribe" | "unsubscribe" | "punsubscribe",
): FakeReply => {
  const subscriptions = kind.startsWith("p") ? client.patterns : client.channels;
  const isRemoval = kind.endsWith("unsubscribe");
  const names = isRemoval && !args.hasMore ? [...subscriptions] : args.readRest();
  const confirmations = names.map((name) => {
    if (isRemoval) {
      subscriptions.delete(name);
    } else {
      subscriptions.add(name);
    }
    return [kind, name, getSubscriptionCount(client)];
  });
  confirmations.slice(0, -1).forEach(client.pushReply);
  return confirmations.at(-1) ?? [kind, null, getSubscriptionCount(client)];
};

export const SUBSCRIPTION_COMMANDS: CommandTable = {
  SUBSCRIBE: (context) => changeSubscriptions(context, "subscribe"),
  PSUBSCRIBE: (context) => changeSubscriptions(context, "psubscribe"),
  UNSUBSCRIBE: (context) => changeSubscriptions(context, "unsubscribe"),
  PUNSUBSCRIBE: (context) => changeSubscriptions(context, "punsubscribe"),
};

export const PUBLISH_COMMANDS: CommandTable = {
  PUBLISH: ({ server, args }) => {
    const [channel, payload] = [args.read(), args.read()];
    let receiverCount = 0;
    for (const { channels, patterns, pushReply } of server.clients) {
      const messages = [
        ...(channels.has(channel) ? [["message", channel, payload]] : []),
        ...[...patterns]
          .filter((pattern) => matchesPattern(pattern, channel))
          .map((pattern) => ["pmessage", pattern, channel, payload]),
      ];
      messages.forEach(pushReply);
      receiverCount += messages.length;
    }
    return receiverCount;
  },
};
