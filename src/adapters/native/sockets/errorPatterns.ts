import type { ErrorPatterns } from "adapters/openSocketStream";

/** Android reports each exception in the cause chain, with its class name. */
const ANDROID_PATTERNS: ErrorPatterns = [
  ["hostNotFound", /UnknownHostException/],
  ["connectionRefused", /ECONNREFUSED|Connection refused/],
  ["connectTimeout", /ETIMEDOUT|SocketTimeoutException/],
  ["certificateExpired", /Certificate(Expired|NotYetValid)Exception/],
  ["certificateNameMismatch", /No subjectAltNames|No subject alternative/],
  ["certificateSelfSigned", /Self-signed certificate/],
  ["certificateUnknownAuthority", /Trust anchor for|unable to find valid certification path/],
  [
    "clientCertificateRequired",
    /certificate_required|unknown_ca|bad_certificate|alert_certificate/i,
  ],
  ["tlsNotSupported", /WRONG_VERSION_NUMBER|Unable to parse TLS packet|unrecognized SSL message/],
  ["invalidTlsSettings", /Failed to parse|ParsingException|KeyStoreException/],
  ["connectionClosed", /Connection reset|Broken pipe/],
];

/** iOS reports `<domain> <code>: <localized text>`. */
const IOS_PATTERNS: ErrorPatterns = [
  ["hostNotFound", /^kCFStreamErrorDomainNetDB /],
  ["connectionRefused", /^NSPOSIXErrorDomain 61:/], // ECONNREFUSED
  ["connectTimeout", /^NSPOSIXErrorDomain 60:/], // ETIMEDOUT
  ["certificateExpired", / -6781[89]:/], // errSecCertificateExpired, errSecCertificateNotValidYet
  ["certificateNameMismatch", / -67602:/], // errSecHostNameMismatch
  ["certificateLifetimeTooLong", / -67901:/], // errSecCertificateValidityPeriodTooLong
  ["certificateUnknownAuthority", / -(67843|25318):/], // errSecNotTrusted, errSecCreateChainFailed
  // errSSLPeerBadCert to errSSLPeerCertUnknown, errSSLPeerUnknownCA, and the patch's own text
  ["clientCertificateRequired", / -(982[5-9]|9831):|Client certificate required/],
  // errSSLProtocol, errSSLRecordOverflow: the first record is not TLS
  ["tlsNotSupported", / -(9800|9847):/],
];

/** The patch uses the texts "Self-signed certificate" and "Failed to parse" on both platforms. */
export const NATIVE_ERROR_PATTERNS: ErrorPatterns = [...IOS_PATTERNS, ...ANDROID_PATTERNS];
