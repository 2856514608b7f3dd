import { TextDecoder as PortableTextDecoder } from "@exodus/bytes/encoding-lite.js";

// asn1js constructs a TextDecoder when it loads, and Hermes has none.
if (!("TextDecoder" in globalThis)) {
  Object.assign(globalThis, { TextDecoder: PortableTextDecoder });
}
