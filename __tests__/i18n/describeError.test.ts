import { asBytes } from "helpers/bytes";
import { describeError } from "i18n/describeError";
import { ReplyError } from "redis/errors";

const describeReply = (text) => describeError(new ReplyError(asBytes(text)));

describe("describeError", () => {
  it("names the node that owns a moved key", () => {
    expect(describeReply("MOVED 3999 10.0.0.2:7002").message).toContain("10.0.0.2:7002");
  });

  it("shows the server's text verbatim, even where it looks like a placeholder", () => {
    const serverText = "ERR <b> {{address}} $t(common.save)";
    expect(describeReply(serverText).message).toBe(serverText);
  });

  it("hides the message of an unexpected error", () => {
    expect(JSON.stringify(describeError(new Error("sensitive")))).not.toContain("sensitive");
  });
});
