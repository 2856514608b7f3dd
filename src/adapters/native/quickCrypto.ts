import QuickCrypto from "react-native-quick-crypto";

import type { SubtleCrypto, WebCrypto } from "helpers/webCrypto";

/** WebCrypto on OpenSSL. It is passed in, so the library's globals are never installed. */
export const quickCrypto: WebCrypto = {
  subtle: QuickCrypto.subtle as SubtleCrypto,
  getRandomValues: (array) => QuickCrypto.getRandomValues(array),
  randomUUID: () => QuickCrypto.randomUUID(),
};
