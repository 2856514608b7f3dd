/** The part of the standard WebCrypto API that the app calls. */
export interface WebCrypto {
  randomUUID: () => string;
}
