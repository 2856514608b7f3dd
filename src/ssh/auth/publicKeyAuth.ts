/** Public key authentication (RFC 4252 section 7). */
import type { WebCrypto } from "helpers/webCrypto";
import {
  type AuthContext,
  type AuthResult,
  encodeAuthRequest,
  parseAuthResult,
  receiveAuthReply,
} from "ssh/auth/userauth";
import type { SshPrivateKey } from "ssh/keys/importSshPrivateKey";
import { SIGNATURE_ALGORITHMS, signData } from "ssh/keys/signatures";
import { concatBytes, encodeBoolean, encodeString, encodeText } from "ssh/wire";

export const PUBLIC_KEY_METHOD = "publickey";

/**
 * Signs at once, without the optional query and its round trip. An RSA key tries rsa-sha2-256
 * first, which every server with RFC 8332 implements, and then rsa-sha2-512.
 */
export const sendSignature = async (
  crypto: WebCrypto,
  { transport, user }: AuthContext,
  { pkcs8, publicKey }: SshPrivateKey,
): Promise<AuthResult> => {
  const algorithms = SIGNATURE_ALGORITHMS.filter(({ keyFormat }) => keyFormat === publicKey.format);
  let result: AuthResult = { outcome: "failure", methods: [] };

  for (const algorithm of algorithms) {
    const fields = [encodeBoolean(true), encodeText(algorithm.name), encodeString(publicKey.blob)];
    const request = encodeAuthRequest(user, PUBLIC_KEY_METHOD, ...fields);
    const signedData = concatBytes(encodeString(transport.sessionId), request);
    const signature = await signData(crypto, algorithm, pkcs8, signedData);
    transport.send(concatBytes(request, encodeString(signature)));
    result = parseAuthResult(await receiveAuthReply(transport));
    if (result.outcome !== "failure" || !result.methods.includes(PUBLIC_KEY_METHOD)) {
      break;
    }
  }
  return result;
};
