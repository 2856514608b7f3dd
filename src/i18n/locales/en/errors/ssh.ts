import type { CredentialErrorCode } from "helpers/keys/CredentialError";
import type { ErrorTexts } from "i18n/errorText";
import type { SshErrorCode } from "ssh/SshError";

const credential: ErrorTexts<CredentialErrorCode> = {
  incompletePem: {
    title: "Part of the text is missing",
    message: "Copy it again, from the BEGIN line through the END line.",
  },
  noPrivateKey: {
    title: "This isn’t a private key",
    message: "Paste the contents of the key file, including its BEGIN and END lines.",
  },
  publicKey: {
    title: "This is a public key",
    message:
      "Paste the private key instead. It’s usually the file of the same name without “.pub”.",
  },
  puttyKey: {
    title: "This is a PuTTY key",
    message: "Open it in PuTTYgen, choose Conversions › Export OpenSSH key, and paste the result.",
  },
  hardwareKey: {
    title: "This key needs its hardware token",
    message: "Keyloft can’t use security keys. Paste an Ed25519, ECDSA or RSA key instead.",
  },
  certificateAsKey: {
    title: "This is a certificate",
    message: "Paste the private key that belongs to it.",
  },
  malformedKey: {
    title: "The key is damaged",
    message: "A line may be missing or changed. Copy the whole key again.",
  },
  unsupportedKeyType: {
    title: "This type of key isn’t supported",
    message: "Use an Ed25519, RSA or ECDSA (P-256, P-384 or P-521) key.",
  },
  unsupportedEncryption: {
    title: "The key’s encryption isn’t supported",
    message: "Encrypt it again with AES, using “ssh-keygen -p” or “openssl pkey -aes256”.",
  },
  tooManyRounds: {
    title: "This key would take too long to unlock",
    message: "Encrypt a copy with fewer rounds, for example with “ssh-keygen -p -a 16”.",
  },
  passphraseRequired: {
    title: "This key needs its passphrase",
    message: "Enter the passphrase to unlock the key. It isn’t saved.",
  },
  wrongPassphrase: { title: "Wrong passphrase", message: "Check the passphrase and try again." },
  cancelled: { title: "The key wasn’t unlocked", message: "Unlocking was cancelled. Try again." },
  noCertificate: {
    title: "This isn’t a certificate",
    message: "Paste the contents of the PEM file, starting at BEGIN CERTIFICATE.",
  },
  keyAsCertificate: {
    title: "This is a private key",
    message: "Paste the certificate here. It starts with BEGIN CERTIFICATE.",
  },
  malformedCertificate: {
    title: "The certificate is damaged",
    message: "A line may be missing or changed. Copy the whole certificate again.",
  },
  sshKeyAsTlsKey: {
    title: "This is an SSH key",
    message: "Paste the private key that was issued with the client certificate.",
  },
  ed25519TlsKey: {
    title: "Ed25519 client keys aren’t supported",
    message: "Ask for a client certificate with an RSA or ECDSA key.",
  },
  keyCertificateMismatch: {
    title: "The key doesn’t match the certificate",
    message: "Paste the private key that was issued with this client certificate.",
  },
};

const ssh: ErrorTexts<SshErrorCode> = {
  notSshServer: {
    title: "This isn’t an SSH server",
    message: "Something else answered. Check the SSH host and port.",
  },
  protocolError: {
    title: "SSH tunnel failed",
    message: "The SSH server sent data that the app can’t read. Try again.",
  },
  packetTooLarge: {
    title: "SSH tunnel closed",
    message:
      "The SSH server sent a packet over 256 KB, or the data was damaged on the way. Try again.",
  },
  corruptedPacket: {
    title: "SSH data was altered on the way",
    message:
      "The tunnel was closed to protect your data. Try again, on another network if you can.",
  },
  noCommonAlgorithm: {
    title: "SSH handshake failed",
    message:
      "The server and Keyloft share no algorithm. Ask its administrator to enable one of these: {{supported}}.",
  },
  badHostSignature: {
    title: "The SSH server couldn’t prove its identity",
    message:
      "Its signature doesn’t match its host key. Someone may be intercepting the connection.",
  },
  weakHostKey: {
    title: "The SSH host key is too weak",
    message:
      "The server’s RSA key has {{bitCount}} bits. Ask its administrator for an Ed25519 key, or an RSA key of 2048 bits or more.",
  },
  hostKeyRejected: {
    title: "SSH host key not trusted",
    message: "Your login wasn’t sent. Connect again to review the fingerprint.",
  },
  hostKeyChanged: {
    title: "SSH host key has changed",
    message:
      "The connection was refused. Confirm the new fingerprint with the server’s administrator, then connect again.",
  },
  incompleteLogin: {
    title: "SSH login is incomplete",
    message: "Edit the connection and enter the SSH password or private key.",
  },
  passwordRejected: {
    title: "SSH login failed",
    message: "The server refused the password for {{user}}. Check the SSH user and password.",
  },
  passwordExpired: {
    title: "SSH password has expired",
    message: "Change the password for {{user}} on the server, then update this connection.",
  },
  keyRejected: {
    title: "SSH login failed",
    message:
      "The server refused the key for {{user}}. Check the SSH user, and that the key is in that user’s authorized_keys.",
  },
  answerRejected: {
    title: "SSH verification failed",
    message:
      "The server didn’t accept your answer. Connect again to enter the password or a new code.",
  },
  loginCancelled: {
    title: "SSH login cancelled",
    message: "The server needs an answer to let you in. Connect again to enter it.",
  },
  unsupportedLoginMethod: {
    title: "SSH login method not accepted",
    message:
      "The server asks for: {{methods}}. Keyloft logs in with a password or a private key; check which one this connection uses.",
  },
  forwardingProhibited: {
    title: "SSH server doesn’t allow this tunnel",
    message:
      "You’re logged in, but forwarding to {{host}}:{{port}} is prohibited. Ask its administrator to check AllowTcpForwarding and PermitOpen.",
  },
  targetUnreachable: {
    title: "SSH server can’t reach Redis",
    message:
      "You’re logged in, but {{host}}:{{port}} didn’t answer. Enter the host and port as the SSH server sees them.",
  },
  disconnected: { title: "SSH server ended the connection", message: "It said: “{{reason}}”" },
  connectionLost: {
    title: "SSH connection lost",
    message: "The SSH server closed the connection. Try again.",
  },
  keepaliveTimeout: {
    title: "SSH server stopped answering",
    message: "Check your network, then try again.",
  },
};

export const sshErrors = { credential, ssh };
