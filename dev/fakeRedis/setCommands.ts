import type { CommandContext, CommandTable } from "dev/fakeRedis/serverState";

const readSet = ({ database, args }: CommandContext) => database.read(args.read(), "set");

export const SET_COMMANDS: CommandTable = {
  SADD: ({ database, args }) => {
    const set = database.findOrCreate(args.read(), "set");
    return args.readRest().filter((member) => set.set(member, true)).length;
  },
  SREM: (context) => {
    const set = readSet(context);
    return context.args.readRest().filter((member) => set.delete(member)).length;
  },
  SISMEMBER: (context) => Number(readSet(context).has(context.args.read())),
  SCARD: (context) => readSet(context).size,
  SMEMBERS: (context) =>
    readSet(context)
      .getEntries()
      .map(([member]) => member),
  SSCAN: (context) => {
    const { args } = context;
    const set = readSet(context);
    const [cursor, entries] = set.scan(args.read(), args.readFinalOptions([], ["MATCH", "COUNT"]));
    return [cursor, entries.map(([member]) => member)];
  },
};
