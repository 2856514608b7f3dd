import { MAX_CONNECTION_NAME_LENGTH } from "services/connections/connection";
import type { ConnectionFormValues } from "services/editor/connectionForm";
import { parseAddress, parseSshAddress } from "services/editor/parseAddress";
import { type UrlFields, parseConnectionUrl } from "services/editor/parseConnectionUrl";

const getDefaultName = (host: string): string => host.slice(0, MAX_CONNECTION_NAME_LENGTH);

const hasCustomName = ({ name, host }: ConnectionFormValues): boolean =>
  name !== "" && name !== getDefaultName(host);

/**
 * Returns `values` with the whole login replaced by `fields`. TLS is never switched off, because
 * providers also give `redis://` URLs for servers that use it.
 */
export const applyUrlFields = (
  values: ConnectionFormValues,
  fields: UrlFields,
): ConnectionFormValues => ({
  ...values,
  ...fields,
  name: hasCustomName(values) ? values.name : getDefaultName(fields.host),
  keepsPassword: false,
  tlsEnabled: values.tlsEnabled || fields.tlsEnabled,
});

const expandRedisHost = (values: ConnectionFormValues): ConnectionFormValues => {
  const result = parseConnectionUrl(values.host);
  if (result) {
    return "fields" in result ? applyUrlFields(values, result.fields) : values;
  }
  const { host, port = values.port } = parseAddress(values.host);
  return { ...values, host, port };
};

/** Returns `values` with a URL, user or port in either host field moved to its own fields. */
export const expandHostFields = (values: ConnectionFormValues): ConnectionFormValues => {
  const { user = values.sshUser, host, port = values.sshPort } = parseSshAddress(values.sshHost);
  return { ...expandRedisHost(values), sshUser: user, sshHost: host, sshPort: port };
};
