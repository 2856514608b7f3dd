import type { ServerCertificateName, TestCertificates } from "dev/servers/certificates";
import { findFreePort } from "dev/servers/processes";
import {
  type RedisServer,
  type RedisServerOptions,
  startRedisServer,
} from "dev/servers/redisServer";

export interface TlsRedisServerOptions extends RedisServerOptions {
  /** Defaults to "good". */
  certificateName?: ServerCertificateName;
  requiresClientCertificate?: boolean;
}

/** `port` speaks TLS. `connectClient` uses `plaintextPort`, which serves the same data. */
export interface TlsRedisServer extends RedisServer {
  plaintextPort: number;
}

export const startTlsRedisServer = async (
  certificates: TestCertificates,
  options: TlsRedisServerOptions = {},
): Promise<TlsRedisServer> => {
  const { certificatePath, privateKeyPath } =
    certificates.servers[options.certificateName ?? "good"];
  const tlsPort = options.port ?? (await findFreePort());
  const server = await startRedisServer({
    serverArguments: [
      ...["--tls-port", String(tlsPort)],
      ...["--tls-cert-file", certificatePath, "--tls-key-file", privateKeyPath],
      ...["--tls-ca-cert-file", certificates.authority.certificatePath],
      ...["--tls-auth-clients", options.requiresClientCertificate ? "yes" : "no"],
      ...(options.serverArguments ?? []),
    ],
  });
  return { ...server, port: tlsPort, plaintextPort: server.port };
};
