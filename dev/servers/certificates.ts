import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

/** A name that only the certificates know, as that of a server behind a bastion would be. */
export const TLS_SERVER_NAME = "redis.keyloft.test";

const LOOPBACK_NAMES = `DNS:${TLS_SERVER_NAME},DNS:localhost,IP:127.0.0.1`;
const AUTHORITY_EXTENSIONS = "basicConstraints=critical,CA:TRUE\nkeyUsage=critical,keyCertSign";
const CLIENT_EXTENSIONS = "extendedKeyUsage=clientAuth";
const EC_KEY = ["ec", "-pkeyopt", "ec_paramgen_curve:P-256"];
const RSA_KEY = ["rsa:2048"];

/** A PEM certificate and its unencrypted PKCS#8 PEM key, as text and as files. */
export interface Identity {
  certificate: string;
  privateKey: string;
  certificatePath: string;
  privateKeyPath: string;
}

export type ServerCertificateName =
  "good" | "nameOnly" | "expired" | "selfSigned" | "wrongName" | "unknownAuthority";

export interface TestCertificates {
  /** Issued every certificate except `selfSigned`, `unknownAuthority` and `untrustedClient`. */
  authority: Identity;
  /** Issued `unknownAuthority` and `untrustedClient`. */
  otherAuthority: Identity;
  /** `good` names `TLS_SERVER_NAME`, localhost and 127.0.0.1; `nameOnly` only the first. */
  servers: Record<ServerCertificateName, Identity>;
  /** Has an RSA key. */
  client: Identity;
  ecClient: Identity;
  untrustedClient: Identity;
  /** Deletes the files. */
  remove: () => Promise<void>;
}

interface IdentityOptions {
  extensions: string;
  /** The certificate is self-signed when this is absent. */
  issuer?: Identity;
  validDayCount?: number;
  keyArguments?: readonly string[];
}

const runOpenssl = async (opensslArguments: readonly string[]): Promise<void> => {
  try {
    await promisify(execFile)("openssl", opensslArguments);
  } catch (error) {
    throw new Error(`Cannot run openssl. Is it installed? ${String(error)}`);
  }
};

const createIdentity = async (
  directory: string,
  name: string,
  { extensions, issuer, validDayCount = 30, keyArguments = EC_KEY }: IdentityOptions,
): Promise<Identity> => {
  const getPath = (extension: string): string => path.join(directory, `${name}.${extension}`);
  const [certificatePath, privateKeyPath] = [getPath("crt"), getPath("key")];

  await writeFile(getPath("ext"), extensions);
  await runOpenssl([
    ...["req", "-new", "-nodes", "-subj", `/CN=Keyloft test ${name}`, "-newkey", ...keyArguments],
    ...["-keyout", privateKeyPath, "-out", getPath("csr")],
  ]);
  await runOpenssl([
    ...["x509", "-req", "-in", getPath("csr"), "-extfile", getPath("ext")],
    ...["-days", String(validDayCount), "-out", certificatePath],
    ...(issuer
      ? ["-CA", issuer.certificatePath, "-CAkey", issuer.privateKeyPath]
      : ["-key", privateKeyPath]),
  ]);
  return {
    certificate: await readFile(certificatePath, "utf8"),
    privateKey: await readFile(privateKeyPath, "utf8"),
    certificatePath,
    privateKeyPath,
  };
};

/** Generates two private CAs and their certificates in a temporary directory. Needs OpenSSL 3. */
export const generateCertificates = async (): Promise<TestCertificates> => {
  const directory = await mkdtemp(path.join(tmpdir(), "keyloft-certificates-"));
  const createAuthority = (name: string): Promise<Identity> =>
    createIdentity(directory, name, { extensions: AUTHORITY_EXTENSIONS });
  const authority = await createAuthority("authority");
  const otherAuthority = await createAuthority("otherAuthority");

  const createServer = (
    name: ServerCertificateName,
    subjectNames: string,
    options: Partial<IdentityOptions> = {},
  ): Promise<Identity> =>
    createIdentity(directory, name, {
      extensions: `extendedKeyUsage=serverAuth\nsubjectAltName=${subjectNames}`,
      issuer: authority,
      ...options,
    });
  const createClient = (name: string, options: Partial<IdentityOptions> = {}): Promise<Identity> =>
    createIdentity(directory, name, {
      extensions: CLIENT_EXTENSIONS,
      issuer: authority,
      ...options,
    });

  return {
    authority,
    otherAuthority,
    servers: {
      good: await createServer("good", LOOPBACK_NAMES),
      nameOnly: await createServer("nameOnly", `DNS:${TLS_SERVER_NAME}`),
      expired: await createServer("expired", LOOPBACK_NAMES, { validDayCount: -1 }),
      selfSigned: await createServer("selfSigned", LOOPBACK_NAMES, { issuer: undefined }),
      wrongName: await createServer("wrongName", "DNS:other.keyloft.test"),
      unknownAuthority: await createServer("unknownAuthority", LOOPBACK_NAMES, {
        issuer: otherAuthority,
      }),
    },
    client: await createClient("client", { keyArguments: RSA_KEY }),
    ecClient: await createClient("ecClient"),
    untrustedClient: await createClient("untrustedClient", { issuer: otherAuthority }),
    remove: () => rm(directory, { recursive: true, force: true }),
  };
};
