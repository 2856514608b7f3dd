import fc from "fast-check";
import { createPrivateKey, webcrypto } from "node:crypto";

import {
  KEY_PASSPHRASE,
  SSH_KEY_FORMATS,
  convertKeyWithOpenssl,
  createSelfSignedCertificate,
  generateOpensslEd25519Key,
  generateSshKey,
  runProgram,
} from "dev/servers/sshKeys";
import { asBytes } from "helpers/bytes";
import { CredentialError } from "helpers/keys/CredentialError";
import { normalizeCertificateBundle } from "helpers/keys/certificates";
import { encodePem, extractPemBlocks } from "helpers/keys/pem";
import { normalizeTlsClientKey } from "helpers/keys/tlsClientKey";
import { importSshPrivateKey } from "ssh/keys/importSshPrivateKey";

const keys = SSH_KEY_FORMATS.map((format) => ({ ...format, ...format.generateKey() }));
const encryptedKeys = keys.filter(({ formatName }) => formatName.startsWith("encrypted"));
const ed25519Key = generateSshKey();
const pkcs1Key = generateSshKey("RSA 2048", { keygenArguments: ["-m", "PEM"] }).privateKey;
const sec1Key = generateSshKey("ECDSA P-256", { keygenArguments: ["-m", "PEM"] }).privateKey;
const certificate = createSelfSignedCertificate(pkcs1Key);

const importKey = (text: string, passphrase = KEY_PASSPHRASE) =>
  importSshPrivateKey(webcrypto, text, { passphrase });

const PASTE_DISTORTIONS: [string, (pem: string) => string][] = [
  ["CRLF", (pem) => pem.replaceAll("\n", "\r\n")],
  ["indentation", (pem) => pem.replace(/^/gm, " \t ")],
  ["surrounding text", (pem) => `Here it is:\n${pem}\nRegards, Ops`],
  ["spaces for line breaks", (pem) => pem.replaceAll("\n", " ")],
  ["escaped line breaks", (pem) => JSON.stringify({ pem })],
  ["typographic dashes", (pem) => pem.replaceAll("--", "—")],
];

describe("importSshPrivateKey", () => {
  it.each(keys)("reads $keyType in $formatName form", async (key) => {
    await expect(importKey(key.privateKey)).resolves.toMatchObject({
      keyType: key.keyType,
      fingerprint: key.fingerprint,
    });
  });

  it.each(keys)("serializes $keyType in $formatName form as plain PKCS#8", async (key) => {
    const { serializedKey } = await importKey(key.privateKey);
    expect(serializedKey).toMatch(/^-----BEGIN PRIVATE KEY-----\n/);
    expect((await importKey(serializedKey, "")).fingerprint).toBe(key.fingerprint);
  });

  it.each(encryptedKeys)(
    "names a wrong passphrase for $keyType in $formatName form",
    async (key) => {
      await expect(importKey(key.privateKey, "wrong")).rejects.toMatchObject({
        code: "wrongPassphrase",
      });
    },
  );

  it.each(encryptedKeys)("asks for the passphrase of $keyType in $formatName form", async (key) => {
    await expect(importKey(key.privateKey, "")).rejects.toMatchObject({
      code: "passphraseRequired",
    });
  });

  it.each(PASTE_DISTORTIONS)("reads keys pasted with %s", async (_, distortPem) => {
    for (const key of encryptedKeys) {
      expect((await importKey(distortPem(key.privateKey))).fingerprint).toBe(key.fingerprint);
    }
  });

  const replaceKeyFormat = (format: string): string => {
    const [{ label, content }] = extractPemBlocks(ed25519Key.privateKey);
    const header = content.slice(0, content.indexOf("\0\0\0\x33\0\0\0\x0bssh-ed25519"));
    const lengths = `\0\0\0${String.fromCharCode(format.length + 4, 0, 0, 0, format.length)}`;
    return encodePem(label, asBytes(header + lengths + format));
  };

  it.each([
    ["an authorized_keys line", "publicKey", ed25519Key.publicKey],
    ["a PEM public key", "publicKey", convertKeyWithOpenssl(pkcs1Key, ["pkey", "-pubout"])],
    ["an RFC 4716 public key", "publicKey", "---- BEGIN SSH2 PUBLIC KEY ----\nAAAA"],
    ["a PuTTY key", "puttyKey", "PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none"],
    ["a hardware-token key", "hardwareKey", replaceKeyFormat("sk-ssh-ed25519@openssh.com")],
    ["a DSA key", "unsupportedKeyType", replaceKeyFormat("ssh-dss")],
    [
      "an Ed448 key",
      "unsupportedKeyType",
      runProgram("openssl", ["genpkey", "-algorithm", "ed448"]),
    ],
    ["a certificate", "certificateAsKey", certificate],
    ["a key without its last line", "incompletePem", ed25519Key.privateKey.slice(0, -40)],
    ["a 3DES key", "unsupportedEncryption", convertKeyWithOpenssl(pkcs1Key, ["pkey", "-des3"])],
    ["a file path", "noPrivateKey", "~/.ssh/id_ed25519"],
  ])("reports %s as %s", async (_, code, text) => {
    await expect(importKey(text)).rejects.toMatchObject({ code });
  });

  it("reports the progress of each derivation round", async () => {
    const fractions: number[] = [];
    await importSshPrivateKey(webcrypto, encryptedKeys[0].privateKey, {
      passphrase: KEY_PASSPHRASE,
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it("stops the derivation when the signal aborts", async () => {
    const controller = new AbortController();
    const importing = importSshPrivateKey(webcrypto, encryptedKeys[0].privateKey, {
      passphrase: KEY_PASSPHRASE,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(importing).rejects.toMatchObject({ code: "cancelled" });
  });

  it("refuses a round count that would take hours", async () => {
    const [{ label, content }] = extractPemBlocks(encryptedKeys[0].privateKey);
    const altered = content.replace("\0\0\0\x02\0\0\0\x01", "\x7f\0\0\0\0\0\0\x01");
    await expect(importKey(encodePem(label, asBytes(altered)))).rejects.toMatchObject({
      code: "tooManyRounds",
    });
  });

  describe("with damaged input", () => {
    // Without a passphrase an altered round count cannot make a run slow.
    const blocks = keys.map((key) => extractPemBlocks(key.privateKey)[0]);
    const blockArbitrary = fc.constantFrom(...blocks.filter((block) => !block.encryption));
    const getOutcome = (label: string, content: string): Promise<unknown> =>
      importKey(
        encodePem(label, asBytes(content)),
        label.startsWith("OPENSSH") ? "" : "wrong",
      ).then(
        () => "imported",
        (error: unknown) => (error instanceof CredentialError ? "typed error" : error),
      );

    it("rejects a truncated key with a typed error", async () => {
      await fc.assert(
        fc.asyncProperty(blockArbitrary, fc.nat(), async ({ label, content }, index) => {
          const truncated = content.slice(0, index % content.length);
          expect(await getOutcome(label, truncated)).toBe("typed error");
        }),
        { seed: 4, numRuns: 400 },
      );
    });

    it("imports an altered key or rejects it with a typed error", async () => {
      await fc.assert(
        fc.asyncProperty(blockArbitrary, fc.nat(), fc.nat(255), async (block, position, byte) => {
          const { label, content } = block;
          const index = position % Math.min(content.length, 160);
          const altered =
            content.slice(0, index) + String.fromCharCode(byte) + content.slice(index + 1);
          expect(["imported", "typed error"]).toContain(await getOutcome(label, altered));
        }),
        { seed: 4, numRuns: 400 },
      );
    });
  });
});

describe("normalizeCertificateBundle", () => {
  const bundle = certificate + createSelfSignedCertificate(sec1Key);

  it.each(PASTE_DISTORTIONS)("restores a bundle pasted with %s", async (_, distortPem) => {
    expect(await normalizeCertificateBundle(distortPem(bundle))).toBe(bundle);
  });

  it("drops a private key that shares the file", async () => {
    expect(await normalizeCertificateBundle(pkcs1Key + certificate)).toBe(certificate);
  });

  it("lets timers run between the certificates of a bundle", async () => {
    let tickCount = 0;
    const timer = setInterval(() => (tickCount += 1), 0);
    await normalizeCertificateBundle(certificate.repeat(20));
    clearInterval(timer);
    expect(tickCount).toBeGreaterThanOrEqual(10);
  });

  it.each([
    ["a private key", "keyAsCertificate", pkcs1Key],
    ["a file path", "noCertificate", "/etc/ssl/ca.pem"],
    ["a bundle that is cut short", "incompletePem", bundle.slice(0, -40)],
    [
      "a certificate with a line missing",
      "malformedCertificate",
      certificate.replace(/\n.{64}/, ""),
    ],
  ])("reports %s as %s", async (_, code, text) => {
    await expect(normalizeCertificateBundle(text)).rejects.toMatchObject({ code });
  });
});

describe("normalizeTlsClientKey", () => {
  it("converts an encrypted PKCS#1 key to plain PKCS#8", async () => {
    const encryptedKey = convertKeyWithOpenssl(pkcs1Key, ["pkey", "-traditional", "-aes256"]);
    await expect(
      normalizeTlsClientKey(webcrypto, encryptedKey, { passphrase: KEY_PASSPHRASE, certificate }),
    ).resolves.toBe(createPrivateKey(pkcs1Key).export({ type: "pkcs8", format: "pem" }));
  });

  it("accepts an ECDSA key with its own certificate", async () => {
    const options = { certificate: createSelfSignedCertificate(sec1Key) };
    const pem = await normalizeTlsClientKey(webcrypto, sec1Key, options);
    expect(createPrivateKey(pem).equals(createPrivateKey(sec1Key))).toBe(true);
  });

  it.each([
    ["an OpenSSH key", "sshKeyAsTlsKey", ed25519Key.privateKey, certificate],
    ["an Ed25519 key", "ed25519TlsKey", generateOpensslEd25519Key().privateKey, certificate],
    [
      "another certificate's key",
      "keyCertificateMismatch",
      pkcs1Key,
      createSelfSignedCertificate(sec1Key),
    ],
  ])("reports %s as %s", async (_, code, text, chain) => {
    await expect(
      normalizeTlsClientKey(webcrypto, text, { certificate: chain }),
    ).rejects.toMatchObject({ code });
  });
});
