import { encodeUtf8 } from "helpers/bytes";
import { isReadOnlyCommand } from "redis/isReadOnlyCommand";

const isReadOnlyLine = (line: string) => isReadOnlyCommand(line.split(" ").map(encodeUtf8));

describe("isReadOnlyCommand", () => {
  it.each([
    ...["GET k", "scan 0", "TYPE k", "PTTL k", "DBSIZE", "EVAL_RO s 0", "XREAD STREAMS s 0"],
    ...["PING", "INFO", "SELECT 1", "SLOWLOG GET", "CLIENT LIST", "config get *", "ACL LOG 5"],
    ...["MEMORY USAGE k", "COMMAND DOCS", "XINFO STREAM s", "OBJECT HELP"],
    ...["JSON.GET k", "FT.SEARCH i q", "TS.RANGE k - +", "CLUSTERSCAN 0"],
    ...["SUBSCRIBE c", "PSUBSCRIBE c", "UNSUBSCRIBE c", "PUNSUBSCRIBE c"],
  ])("accepts %s", (line) => {
    expect(isReadOnlyLine(line)).toBe(true);
  });

  it.each([
    ...["SET k v", "GETDEL k", "GETEX k", "SORT k", "BLPOP k 0", "XREADGROUP GROUP g c", "EXEC"],
    ...["PUBLISH c m", "EVAL s 0", "FCALL f 0", "CONFIG SET a b", "CONFIG", "SLOWLOG RESET"],
    ...["ACL LOG RESET", "ACL LOG reset\0", "CLIENT KILL ID 1", "MEMORY PURGE", "DEBUG SLEEP 1"],
    ...["JSON.SET k $ 1", "constructor", ""],
  ])("rejects %j", (line) => {
    expect(isReadOnlyLine(line)).toBe(false);
  });
});
