import { formatAddress, formatByteSize, formatDuration } from "helpers/format";

describe("format", () => {
  it.each([
    [0, "0 B"],
    [1536, "1.5 KB"],
    [1024 * 1024 - 1, "1 MB"],
    [226.4 * 1024 * 1024, "226 MB"],
  ])("shows %d bytes as %s", (byteCount, expected) => {
    expect(formatByteSize(byteCount)).toBe(expected);
  });

  it.each([
    [-5, "0s"],
    [11_001, "12s"],
    [2_530_000, "42m 10s"],
    [533_000_000, "6d 4h"],
    [2_147_483_647_000, "24,855d 3h"],
  ])("shows %d ms as %s", (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });

  it("puts an IPv6 host in brackets", () => {
    expect(formatAddress("::1", 6379)).toBe("[::1]:6379");
  });
});
