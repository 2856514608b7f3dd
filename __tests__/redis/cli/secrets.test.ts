import { parseCommand } from "__tests__/support/terminal";
import { encodeUtf8 } from "helpers/bytes";
import { maskLine, maskReply } from "redis/cli/secrets";
import { ReplyError } from "redis/errors";

describe("maskLine", () => {
  it.each([
    ["AUTH p", "AUTH ****"],
    ["auth u p", "AUTH ****"],
    ["AUTHp", "AUTH ****"],
    [String.raw`"\x41UTH" p`, "AUTH ****"],
    ['AUTH "p q', "AUTH ****"],
    ["HELLO 2 AUTH u p SETNAME n", "HELLO 2 AUTH ****"],
    ["ACL SETUSER u on >p q ~*", "ACL SETUSER u on ****"],
    ["ACL SETUSER u <p", "ACL SETUSER u ****"],
    ["ACL SETUSER u #0123", "ACL SETUSER u ****"],
    ["CONFIG SET requirepass p", "CONFIG SET requirepass ****"],
    ["config set timeout 0 MasterAuth p", "config set timeout 0 MasterAuth ****"],
    ["CONFIG SET tls-key-file-pass p", "CONFIG SET tls-key-file-pass ****"],
    ["CONFIG requirepass p", "CONFIG requirepass ****"],
    ['MIGRATE h 1 "" 0 9 AUTH p KEYS k', 'MIGRATE h 1 "" 0 9 AUTH ****'],
    ["MIGRATE h 1 k 0 9 AUTH2 u p", "MIGRATE h 1 k 0 9 AUTH2 ****"],
    ["SENTINEL SET main auth-pass p", "SENTINEL SET main auth-pass ****"],
    ["ACL DRYRUN u AUTH p", "ACL DRYRUN u AUTH ****"],
    ["CONFGI SET requirepass p", "CONFGI SET requirepass ****"],
    ["ATUH p", "ATUH ****"],
    ["HELLO 2 u p", "HELLO 2 ****"],
    ['ACL SETUSER u "on >p ~*"', "ACL SETUSER u ****"],
    ["ACL SETUSER u on>p", "ACL SETUSER u ****"],
    ["CONFIG SET requirepass=p", "CONFIG SET ****"],
    ['CONFIG SET "requirepass p"', "CONFIG SET ****"],
    ["COMMAND GETKEYSANDFLAGS AUTH p", "COMMAND GETKEYSANDFLAGS AUTH ****"],
    ["REDISCLI_AUTH=p redis-cli ping", "****"],
    ["redis-cli -a p ping", "redis-cli -a ****"],
    ["redis-cli -u redis://u:p@h", "redis-cli -u ****"],
  ])("masks %s", (line, expectedText) => {
    expect(maskLine(line)).toBe(expectedText);
  });

  it.each([
    "SET auth token",
    "CONFIG GET requirepass masterauth",
    "ACL SETUSER u on ~*",
    "JSON.GET auth $",
    "HELLO 2",
    "HELLO 2 SETNAME phone",
  ])("leaves %s unchanged", (line) => {
    expect(maskLine(line)).toBe(line);
  });
});

describe("maskReply", () => {
  const maskError = (line: string, errorText: string) =>
    (maskReply(parseCommand(line), new ReplyError(encodeUtf8(errorText))) as ReplyError).message;

  it("masks the arguments that an unknown-command error repeats in part", () => {
    expect(
      maskError("AUTH abcdef", "ERR unknown command 'AUTH', with args beginning with: 'abc' "),
    ).toBe("ERR unknown command 'AUTH', with args beginning with: ****");
  });

  it("masks a quoted secret whose line break the server replaced", () => {
    expect(maskError(String.raw`ACL SETUSER u "<a\nb"`, "ERR Error in modifier '<a b': no")).toBe(
      "ERR Error in modifier '****': no",
    );
  });

  it("keeps a word of the server's sentence that equals the secret", () => {
    const errorText = "WRONGPASS invalid username-password pair";
    expect(maskError("AUTH password", errorText)).toBe(errorText);
  });

  it("masks only the passwords that are set in a reply to CONFIG GET", () => {
    const reply = ["requirepass", "p", "masterauth", "", "port", "6379"].map(encodeUtf8);
    expect(maskReply(parseCommand("CONFIG GET *"), reply)).toEqual([
      "requirepass",
      "****",
      "masterauth",
      "",
      "port",
      "6379",
    ]);
  });
});
