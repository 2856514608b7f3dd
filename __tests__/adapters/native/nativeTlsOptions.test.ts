import { generateKeyPairSync } from "node:crypto";

import { toNativeTlsOptions } from "adapters/native/sockets/nativeTlsOptions";

const getRawKey = (privateKey: string | Buffer) =>
  toNativeTlsOptions({
    serverName: "cache",
    verifyCertificate: true,
    clientIdentity: { certificate: "", privateKey: String(privateKey) },
  }).rawKey;

describe("toNativeTlsOptions", () => {
  it("gives iOS an RSA key as PKCS#1", () => {
    const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

    expect(getRawKey(privateKey.export({ type: "pkcs8", format: "pem" }))).toBe(
      privateKey.export({ type: "pkcs1", format: "der" }).toString("base64"),
    );
  });

  it.each(["P-256", "P-384", "P-521"])("gives iOS a %s key as its scalar", (namedCurve) => {
    const { privateKey } = generateKeyPairSync("ec", { namedCurve });

    expect(getRawKey(privateKey.export({ type: "pkcs8", format: "pem" }))).toBe(
      Buffer.from(privateKey.export({ format: "jwk" }).d!, "base64url").toString("base64"),
    );
  });

  it("throws for a key that is not PKCS#8", () => {
    expect(() => getRawKey("not a key")).toThrow("Failed to parse");
  });
});
