import fc from "fast-check";

import { parseConnectionUrl } from "services/editor/parseConnectionUrl";

const PLAIN_FIELDS = {
  host: "host",
  port: "6379",
  username: "",
  password: "",
  dbIndex: "0",
  tlsEnabled: false,
};

describe("a URL", () => {
  it.each([
    [
      "rediss://app:p%40ss@[::1]:6380/2",
      {
        host: "::1",
        port: "6380",
        username: "app",
        password: "p@ss",
        dbIndex: "2",
        tlsEnabled: true,
      },
    ],
    ["redis://host", {}],
    ["redis://host:6380/", { port: "6380" }],
    ["redis://:pw@host", { password: "pw" }],
    ["redis://pw@host", { password: "pw" }],
    ["redis://app:@host", { username: "app" }],
    ["REDISS://host", { tlsEnabled: true }],
    ["valkeys://host", { tlsEnabled: true }],
    ["redis://host?ssl=true", { tlsEnabled: true }],
    ["redis://host?useSSL=yes", { tlsEnabled: true }],
    ["<redis://host?tls=true>", { tlsEnabled: true }],
    ["redis://host?ssl=False", {}],
    ["redis://host?db=3&password=p%40ss", { dbIndex: "3", password: "p@ss" }],
  ])("fills every field from %s", (text, expected) => {
    expect(parseConnectionUrl(text)).toEqual({ fields: { ...PLAIN_FIELDS, ...expected } });
  });

  it.each([
    " redis://:pw@host\r\n",
    '"redis://:pw@host"',
    "“redis://:pw@host”",
    "export REDIS_URL='redis://:pw@host';",
    '  "url": "redis://:pw@host",',
    "REDIS_URL=redis://:pw@host\nADMIN=ops@example.com",
  ])("is found in %j", (text) => {
    expect(parseConnectionUrl(text)).toEqual({ fields: { ...PLAIN_FIELDS, password: "pw" } });
  });

  it("has its credentials decoded only once", () => {
    expect(parseConnectionUrl("redis://a%2540:b%2540@host")).toMatchObject({
      fields: { username: "a%40", password: "b%40" },
    });
  });

  it.each(["p@ss", "a/b+c=", "a#b", "a?b", "a:b", "100%", " spaced ", "it's", "123/4", "pä$$"])(
    "keeps the unescaped password %j",
    (password) => {
      expect(parseConnectionUrl(`redis://:${password}@host`)).toEqual({
        fields: { ...PLAIN_FIELDS, password },
      });
    },
  );

  it("restores any percent-encoded password", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), (password) => {
      expect(parseConnectionUrl(`redis://:${encodeURIComponent(password)}@host`)).toEqual({
        fields: { ...PLAIN_FIELDS, password },
      });
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ["https://host", "unsupportedScheme"],
    ["redis+sentinel://host", "unsupportedScheme"],
    ["redis://", "invalidAddress"],
    ["redis://:pw@", "invalidAddress"],
    ["redis://host:70000", "invalidAddress"],
    ["redis://host/cache", "invalidDatabase"],
    ["redis://host?password=p@ss", "ambiguousUrl"],
    ["REDIS_URL=redis://:pw@host ADMIN=ops@example.com", "ambiguousUrl"],
    ['{"url":"redis://host:6380/1","owner":"ops@example.com"}', "ambiguousUrl"],
    ["redis://:pw@first,redis://:pw@second", "ambiguousUrl"],
  ])("%s has the problem %s", (text, problem) => {
    expect(parseConnectionUrl(text)).toEqual({ problem });
  });
});

describe("a redis-cli command", () => {
  it.each([
    ["redis-cli -u redis://:pw@host\n", { password: "pw" }],
    ["$ redis-cli -u 'redis://:p w@host' PING", { password: "p w" }],
    ["redis-cli --tls -u redis://host", { tlsEnabled: true }],
    ["redis-cli -u redis://host -a p@ss", { password: "p@ss" }],
    [
      'valkey-cli -h host -p 6380 -n 2 --user app --pass " p w "',
      { port: "6380", dbIndex: "2", username: "app", password: " p w " },
    ],
  ])("fills every field from %j", (text, expected) => {
    expect(parseConnectionUrl(text)).toEqual({ fields: { ...PLAIN_FIELDS, ...expected } });
  });

  it.each([
    "`redis-cli -h host --tls`",
    '"docker exec cache redis-cli -h host --tls"',
    "redis-cli -h host --tls;",
    "redis-cli —tls -h host",
  ])("switches TLS on in %j", (text) => {
    expect(parseConnectionUrl(text)).toEqual({ fields: { ...PLAIN_FIELDS, tlsEnabled: true } });
  });

  it("keeps its closing quote out of the password", () => {
    expect(parseConnectionUrl("Run `redis-cli -h host -a pw` first")).toEqual({
      fields: { ...PLAIN_FIELDS, password: "pw" },
    });
  });

  it.each(["redis-cli -h host --scan | head -n 20", "redis-cli -h host\nredis-cli -h other -a pw"])(
    "takes no option from the next command in %j",
    (text) => {
      expect(parseConnectionUrl(text)).toEqual({ fields: PLAIN_FIELDS });
    },
  );

  it("is refused when its host has credentials", () => {
    expect(parseConnectionUrl("redis-cli -h app:pw@host")).toEqual({ problem: "invalidAddress" });
  });
});

it.each(["", "host", "host:6379", "redis-cli.example.com"])(
  "does not take %j for a URL",
  (text) => {
    expect(parseConnectionUrl(text)).toBeUndefined();
  },
);
