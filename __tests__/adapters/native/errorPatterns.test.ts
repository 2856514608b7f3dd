import { NATIVE_ERROR_PATTERNS } from "adapters/native/sockets/errorPatterns";

describe("NATIVE_ERROR_PATTERNS", () => {
  it.each([
    ['java.net.UnknownHostException: Unable to resolve host "cache"', "hostNotFound"],
    ["kCFStreamErrorDomainNetDB 8: nodename nor servname provided", "hostNotFound"],
    ["NSPOSIXErrorDomain 61: Connection refused", "connectionRefused"],
    ["NSPOSIXErrorDomain 60: Operation timed out", "connectTimeout"],
    ["NSPOSIXErrorDomain 54: Connection reset by peer", "connectionClosed"],
    ["NSOSStatusErrorDomain -67818: localized text", "certificateExpired"],
    ["NSOSStatusErrorDomain -67602: localized text", "certificateNameMismatch"],
    ["NSOSStatusErrorDomain -67901: localized text", "certificateLifetimeTooLong"],
    ["NSOSStatusErrorDomain -67843: localized text", "certificateUnknownAuthority"],
    ["RCTTCPErrorDomain 1: Self-signed certificate", "certificateSelfSigned"],
    ["RCTTCPErrorDomain 1: Client certificate required", "clientCertificateRequired"],
    ["RCTTCPErrorDomain 1: Failed to parse the client certificate or key", "invalidTlsSettings"],
    ["kCFStreamErrorDomainSSL -9831: localized text", "clientCertificateRequired"],
    ["kCFStreamErrorDomainSSL -9847: localized text", "tlsNotSupported"],
    ["kCFStreamErrorDomainSSL -9806: localized text", undefined],
    ["Self-signed certificate; CertificateExpiredException", "certificateExpired"],
    ["Self-signed certificate; No subjectAltNames on the certificate", "certificateNameMismatch"],
    ["Self-signed certificate; Trust anchor for certification path", "certificateSelfSigned"],
  ])("classifies %s as %s", (description, expectedCode) => {
    const match = NATIVE_ERROR_PATTERNS.find(([, pattern]) => pattern.test(description));

    expect(match?.[0]).toBe(expectedCode);
  });
});
