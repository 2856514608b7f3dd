import { hasErrorCode } from "helpers/AppError";
import { CredentialError } from "helpers/keys/CredentialError";
import { normalizeCertificateBundle } from "helpers/keys/certificates";
import { normalizeTlsClientKey } from "helpers/keys/tlsClientKey";
import type { WebCrypto } from "helpers/webCrypto";
import { describeError } from "i18n/describeError";
import { i18n } from "i18n/i18n";
import type {
  ConnectionRepository,
  SecretChanges,
} from "services/connections/ConnectionRepository";
import type { Connection, ConnectionSettings } from "services/connections/connection";
import { InvalidFieldError } from "services/editor/InvalidFieldError";
import type { ConnectionField, ConnectionFormValues } from "services/editor/connectionForm";
import { type ImportedSshKey, importSshPrivateKey } from "ssh/keys/importSshPrivateKey";

/** What a valid form would store. */
export interface ConnectionDraft {
  settings: ConnectionSettings;
  secretChanges: SecretChanges;
}

export interface DraftOptions {
  signal: AbortSignal;
  /** Reports the decryption of an SSH key, from 0 to 1. */
  onProgress: (progress: number) => void;
}

interface DraftSection {
  settings: Partial<ConnectionSettings>;
  secret: string | undefined;
}

/** A section that is switched off stores no settings, and its saved secret is removed. */
const DISABLED_SECTION: DraftSection = { settings: {}, secret: "" };

/** Typed text replaces the saved secret. Without any, the secret is kept or removed. */
const getSecretChange = (typedText: string, isKept: boolean): string | undefined =>
  typedText === "" && isKept ? undefined : typedText;

/** Runs `parseKey`, and attributes a `CredentialError` to `field` or to its `passphraseField`. */
const parseField = async <Result>(
  parseKey: () => Result | Promise<Result>,
  field: ConnectionField,
  passphraseField = field,
): Promise<Result> => {
  try {
    return await parseKey();
  } catch (error) {
    if (!(error instanceof CredentialError)) {
      throw error;
    }
    const isPassphraseError = hasErrorCode(error, "passphraseRequired", "wrongPassphrase");
    const userText = i18n.t("editor.errors.causeAndAction", describeError(error));
    throw new InvalidFieldError(isPassphraseError ? passphraseField : field, userText);
  }
};

const parseCertificates = (
  values: ConnectionFormValues,
  field: "tlsCaBundle" | "tlsClientCertificate",
): Promise<string | undefined> =>
  parseField(() => (values[field] ? normalizeCertificateBundle(values[field]) : undefined), field);

/** Turns the valid form of one connection into drafts. It decrypts each SSH key only once. */
export class DraftBuilder {
  private lastImport: { text: string; passphrase: string; key: ImportedSshKey } | undefined;

  constructor(
    private readonly crypto: WebCrypto,
    private readonly repository: ConnectionRepository,
    private readonly previous: Connection | undefined,
  ) {}

  /** Rejects with an `InvalidFieldError` for a key or certificate that cannot be used. */
  async build(values: ConnectionFormValues, options: DraftOptions): Promise<ConnectionDraft> {
    const tls = values.tlsEnabled ? await this.buildTlsSection(values) : DISABLED_SECTION;
    const ssh = values.sshEnabled ? await this.buildSshSection(values, options) : DISABLED_SECTION;
    return {
      settings: {
        name: values.name,
        color: values.color,
        host: values.host,
        port: Number(values.port),
        username: values.username || undefined,
        dbIndex: Number(values.dbIndex),
        isReadOnly: values.isReadOnly,
        tlsEnabled: values.tlsEnabled,
        // Verification is on again whenever TLS is next switched on.
        tlsVerify: values.tlsVerify || !values.tlsEnabled,
        sshEnabled: values.sshEnabled,
        ...tls.settings,
        ...ssh.settings,
      },
      secretChanges: {
        password: getSecretChange(values.password, values.keepsPassword),
        tls: tls.secret,
        ssh: ssh.secret,
      },
    };
  }

  private async buildTlsSection(values: ConnectionFormValues): Promise<DraftSection> {
    const tlsCaBundle = await parseCertificates(values, "tlsCaBundle");
    const certificate = await parseCertificates(values, "tlsClientCertificate");
    return {
      settings: {
        tlsServerName: values.tlsServerName || undefined,
        tlsCaBundle,
        tlsClientCertificate: certificate,
      },
      secret: certificate ? await this.getClientKeyChange(values, certificate) : "",
    };
  }

  private async getClientKeyChange(
    { tlsClientKey, tlsPassphrase: passphrase }: ConnectionFormValues,
    certificate: string,
  ): Promise<string | undefined> {
    if (tlsClientKey) {
      const parseKey = () =>
        normalizeTlsClientKey(this.crypto, tlsClientKey, { passphrase, certificate });
      return parseField(parseKey, "tlsClientKey", "tlsPassphrase");
    }
    if (certificate !== this.previous?.tlsClientCertificate) {
      const otherSecrets = { password: "", ssh: "" };
      const { tls: savedKey = "" } = await this.repository.readSecrets(this.previous, otherSecrets);
      const checkMatch = () => normalizeTlsClientKey(this.crypto, savedKey, { certificate });
      await parseField(checkMatch, "tlsClientCertificate");
    }
    return undefined;
  }

  private async buildSshSection(
    values: ConnectionFormValues,
    options: DraftOptions,
  ): Promise<DraftSection> {
    const { sshHost, sshUser, sshAuth } = values;
    const settings = { sshHost, sshPort: Number(values.sshPort), sshUser, sshAuth };
    if (sshAuth === "password") {
      return { settings, secret: getSecretChange(values.sshPassword, values.keepsSshPassword) };
    }
    if (!values.sshPrivateKey) {
      return { settings: { ...settings, sshKey: this.previous?.sshKey }, secret: undefined };
    }
    const { serializedKey, keyType, fingerprint } = await this.importSshKey(values, options);
    return { settings: { ...settings, sshKey: { keyType, fingerprint } }, secret: serializedKey };
  }

  private async importSshKey(
    { sshPrivateKey: text, sshPassphrase: passphrase }: ConnectionFormValues,
    options: DraftOptions,
  ): Promise<ImportedSshKey> {
    if (this.lastImport?.text !== text || this.lastImport.passphrase !== passphrase) {
      const parseKey = () => importSshPrivateKey(this.crypto, text, { ...options, passphrase });
      const key = await parseField(parseKey, "sshPrivateKey", "sshPassphrase");
      this.lastImport = { text, passphrase, key };
    }
    return this.lastImport.key;
  }
}
