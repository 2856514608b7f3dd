import { parseCommand } from "__tests__/support/terminal";
import { type CommandContext, classifyCommand } from "redis/cli/classify";

const classifyLine = (line: string, context: Partial<CommandContext> = {}) =>
  classifyCommand(parseCommand(line), { isReadOnly: false, isInTransaction: false, ...context });

const TEN_KEYS = "1 2 3 4 5 6 7 8 9 10";

describe("classifyCommand", () => {
  it.each([
    ...["FLUSHALL", "FLUSHDB", "SHUTDOWN", "CONFIG SET", "DEBUG", "KEYS", "SWAPDB", "REPLICAOF"],
    ...["SLAVEOF", "FAILOVER", "SCRIPT FLUSH", "FUNCTION FLUSH", "ACL SETUSER", "ACL DELUSER"],
    ...["CLIENT KILL", "CLIENT PAUSE", "CLUSTER RESET"],
  ])("finds %s dangerous", (commandName) => {
    expect(classifyLine(`${commandName} a b`).danger?.commandName).toBe(commandName);
  });

  it.each(["fLuShDb", '"FLUSHDB"', "FLUSH'DB'", String.raw`"\x46LUSHDB"`, "\tflushdb  async"])(
    "recognizes FLUSHDB spelled %j",
    (line) => {
      expect(classifyLine(line).danger?.effect).toBe("flushDatabase");
    },
  );

  it("ignores what follows a NUL byte in a keyword, as the server does", () => {
    expect(classifyLine(String.raw`CONFIG "set\x00x" a b`).danger?.effect).toBe("configSet");
  });

  it.each(["DEL", "UNLINK"])("finds %s dangerous only with more than 10 keys", (name) => {
    expect(classifyLine(`${name} ${TEN_KEYS}`).danger).toBeUndefined();
    expect(classifyLine(`${name} ${TEN_KEYS} 11`).danger?.effect).toBe("deleteKeys");
  });

  it.each(["GET FLUSHDB", "CONFIG GET set", "SCRIPT KILL", "CLIENT LIST"])(
    "finds %s safe",
    (line) => {
      expect(classifyLine(line).danger).toBeUndefined();
    },
  );

  it.each([
    ["SUBSCRIBE c", "subscription"],
    ["psubscribe c", "subscription"],
    ["SSUBSCRIBE c", "subscription"],
    ["UNSUBSCRIBE", "subscription"],
    ["MONITOR", "monitor"],
    ["HELLO 3", "protocolVersion"],
    ["CLIENT REPLY OFF", "replyMode"],
    ["CLIENT REPLY SKIP", "replyMode"],
    ["SYNC", "replicationStream"],
    ["PSYNC ? -1", "replicationStream"],
    ["REPLCONF ACK 0", "replicationStream"],
    ["SCRIPT DEBUG YES", "scriptDebugger"],
    ["CONFIG SET requirepass ****", "maskedSecret"],
    ["ACL SETUSER u on ****", "maskedSecret"],
    ["HELLO 2", undefined],
    ["SELECT 1", undefined],
    ["SET k ****", undefined],
  ])("gives %s the refusal %s", (line, refusal) => {
    expect(classifyLine(line).refusal).toBe(refusal);
  });

  it("refuses SELECT inside a transaction", () => {
    expect(classifyLine("SELECT 1", { isInTransaction: true }).refusal).toBe("selectInTransaction");
  });

  it("refuses only writes on a read-only connection", () => {
    expect(classifyLine("SET k v", { isReadOnly: true }).refusal).toBe("readOnly");
    expect(classifyLine("GET k", { isReadOnly: true }).refusal).toBeUndefined();
  });

  it.each([
    ["BLPOP q 0", true],
    ["WAIT 1 0", true],
    ["XREAD COUNT 1 block 0 STREAMS s $", true],
    ["XREADGROUP GROUP streams c BLOCK 0 STREAMS s >", true],
    ["XREAD STREAMS block 0", false],
    ["XREADGROUP GROUP block c STREAMS s >", false],
    ["LPOP q", false],
  ])("finds for %s that isBlocking is %s", (line, isBlocking) => {
    expect(classifyLine(line).isBlocking).toBe(isBlocking);
  });

  it("does not treat a queued command as blocking", () => {
    expect(classifyLine("BLPOP q 0", { isInTransaction: true }).isBlocking).toBe(false);
  });

  it("finds a secret only where the command takes one", () => {
    expect(classifyLine("HELLO 2 AUTH u p").hasSecret).toBe(true);
    expect(classifyLine("SET auth p").hasSecret).toBe(false);
  });

  it("treats an unknown command as a write", () => {
    expect(classifyLine("JSON.SET k $ 1").isWrite).toBe(true);
  });
});
