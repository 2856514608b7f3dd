import type { TransportErrorCode } from "helpers/TransportError";
import type { ErrorTexts } from "i18n/errorText";

const transport: ErrorTexts<TransportErrorCode> = {
  noNetwork: {
    title: "No network",
    message: "This phone is offline. Turn on Wi-Fi or mobile data, then try again.",
  },
  hostNotFound: {
    title: "Host not found",
    message: "{{host}} has no address. Check its spelling, and your VPN if it’s a private name.",
  },
  connectionRefused: {
    title: "Connection refused",
    message:
      "Nothing is listening on port {{port}} of {{host}}. Check the port, and that the server is running.",
  },
  hostUnreachable: {
    title: "Host unreachable",
    message:
      "This phone can’t reach {{host}}. Check your VPN, and that Keyloft may use the local network.",
  },
  connectTimeout: {
    title: "Connection timed out",
    message: "{{host}} didn’t answer in time. Check the address, your VPN and the firewall.",
  },
  connectionClosed: {
    title: "Connection lost",
    message: "The server or network closed it.",
  },
  aborted: {
    title: "Disconnected",
    message: "The connection was closed before this finished. Connect, then try again.",
  },
  certificateExpired: {
    title: "Certificate expired",
    message: "The certificate of {{host}} isn’t valid today. Renew it, or check this phone’s date.",
  },
  certificateSelfSigned: {
    title: "Self-signed certificate",
    message:
      "No authority has signed the certificate of {{host}}. If you trust it, paste it as the CA certificate.",
  },
  certificateNameMismatch: {
    title: "Certificate is for another name",
    message:
      "The certificate doesn’t match this server. Check the host, or enter the name on the certificate as the server name.",
  },
  certificateUnknownAuthority: {
    title: "Unknown certificate authority",
    message:
      "This phone doesn’t trust the authority that signed the certificate of {{host}}. Paste that authority’s CA certificate.",
  },
  certificateLifetimeTooLong: {
    title: "Certificate is valid for too long",
    message:
      "iOS refuses a server certificate that’s valid for more than 825 days. Issue a shorter one.",
  },
  clientCertificateRequired: {
    title: "Client certificate required",
    message:
      "{{host}} accepts only clients with a certificate. Add yours, with its key, under TLS.",
  },
  clientCertificateRejected: {
    title: "Client certificate rejected",
    message:
      "{{host}} refused your certificate. Check that it hasn’t expired and that the server trusts its authority.",
  },
  invalidTlsSettings: {
    title: "Can’t use this certificate or key",
    message:
      "Paste the certificates again, and check that the client key belongs to the client certificate.",
  },
  tlsNotSupported: {
    title: "No TLS on this port",
    message:
      "{{host}} accepted the connection but didn’t answer with TLS. Check the port, or turn off TLS.",
  },
  tlsHandshakeFailed: {
    title: "TLS handshake failed",
    message:
      "{{host}} ended the handshake. Check that it allows TLS 1.2, and whether it needs a client certificate.",
  },
};

export const transportErrors = { transport };
