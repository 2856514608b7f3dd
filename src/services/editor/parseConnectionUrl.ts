import { URL } from "whatwg-url-minimum";

import { DEFAULT_CONNECTION_SETTINGS } from "services/connections/connection";
import { getCliArguments } from "services/editor/getCliArguments";
import { isValidHost, parseAddress } from "services/editor/parseAddress";

/** The form fields that a URL defines. */
export interface UrlFields {
  host: string;
  port: string;
  username: string;
  password: string;
  dbIndex: string;
  tlsEnabled: boolean;
}

export type UrlProblem =
  "unsupportedScheme" | "invalidAddress" | "invalidDatabase" | "ambiguousUrl";

export type UrlResult = { fields: UrlFields } | { problem: UrlProblem };

const DEFAULT_FIELDS: UrlFields = {
  host: "127.0.0.1",
  port: String(DEFAULT_CONNECTION_SETTINGS.port),
  username: "",
  password: "",
  dbIndex: "0",
  tlsEnabled: false,
};

/**
 * Finds a URL among other text. The credentials end at the last `@`, because passwords are often
 * pasted with unescaped `@`, `/`, `?` or `#`, at which a URL parser would end the host.
 */
const REDIS_URL = /(?:redis|valkey)(s?):\/\/(?:(.*)@)?([^\s"'`“”‘’,;]*)/i;
const QUERY_PARAMETER = /\?\w+=/;
/** Matches credentials in which a URL may already have ended, so the last `@` is in other text. */
const COMPLETE_ADDRESS = /(?:^|@)(?:[\w.-]+|\[[^\]]+\])(?::\d+)?(?:\/\d*)?[\s"'`“”‘’,;]/;
const TLS_PARAMETER_NAME = /^(use_?)?(ssl|tls)$/i;
const FALSE_VALUE = /^(false|0|no|off)$/i;
/** Also as prose has it: with `--` turned into a dash, or with punctuation after it. */
const TLS_OPTION = /^(--|[–—])tls\W*$/;

const CLI_OPTION_FIELDS = new Map<string, Exclude<keyof UrlFields, "tlsEnabled">>([
  ["-h", "host"],
  ["-p", "port"],
  ["-n", "dbIndex"],
  ["-a", "password"],
  ["--pass", "password"],
  ["--user", "username"],
]);

/** Text that is not valid percent-encoding was never encoded, so it is kept as it is. */
const decodeCredential = (text: string): string => {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
};

/** As in redis-cli, `userInfo` without a colon is a password. */
const splitUserInfo = (userInfo: string): Pick<UrlFields, "username" | "password"> => {
  const colonIndex = userInfo.indexOf(":");
  return {
    username: decodeCredential(userInfo.slice(0, Math.max(colonIndex, 0))),
    password: decodeCredential(userInfo.slice(colonIndex + 1)),
  };
};

const parseUrl = (text: string): UrlResult => {
  const match = REDIS_URL.exec(text);
  if (!match) {
    return { problem: "unsupportedScheme" };
  }
  const [, tlsSuffix, userInfo = "", location = ""] = match;
  if (QUERY_PARAMETER.test(userInfo) || COMPLETE_ADDRESS.test(userInfo)) {
    return { problem: "ambiguousUrl" };
  }
  const url = URL.parse(`redis://${location}`);
  const { host } = parseAddress(url?.hostname ?? "");
  if (!url || !isValidHost(host)) {
    return { problem: "invalidAddress" };
  }
  const getParameter = (name: string): string => url.searchParams.get(name) ?? "";
  const dbIndex = url.pathname.replace(/^\/|\/$/g, "") || getParameter("db") || "0";
  if (!/^\d+$/.test(dbIndex)) {
    return { problem: "invalidDatabase" };
  }

  const { username, password } = splitUserInfo(userInfo);
  const hasTlsParameter = Array.from<[string, string]>(url.searchParams).some(
    ([name, value]) => TLS_PARAMETER_NAME.test(name) && !FALSE_VALUE.test(value),
  );
  return {
    fields: {
      host,
      port: url.port || DEFAULT_FIELDS.port,
      username: username || getParameter("username"),
      password: password || getParameter("password"),
      dbIndex,
      tlsEnabled: tlsSuffix !== "" || hasTlsParameter,
    },
  };
};

const parseCliArguments = (words: readonly string[]): UrlResult => {
  const getOption = (name: string): string | undefined =>
    words.includes(name) ? words[words.indexOf(name) + 1] : undefined;

  const url = getOption("-u");
  const result = url === undefined ? { fields: DEFAULT_FIELDS } : parseUrl(url);
  if ("problem" in result) {
    return result;
  }
  const fields = { ...result.fields };
  fields.tlsEnabled ||= words.some((word) => TLS_OPTION.test(word));
  for (const [name, field] of CLI_OPTION_FIELDS) {
    fields[field] = getOption(name) ?? fields[field];
  }
  return isValidHost(fields.host) ? { fields } : { problem: "invalidAddress" };
};

/** Reads a Redis URL or a redis-cli command. Returns undefined when `text` is neither. */
export const parseConnectionUrl = (text: string): UrlResult | undefined => {
  const cliArguments = getCliArguments(text);
  if (cliArguments) {
    return parseCliArguments(cliArguments);
  }
  return text.includes("://") ? parseUrl(text) : undefined;
};

/** Returns whether `text` has a URL with credentials, or a redis-cli command with a password. */
export const containsCredentials = (text: string): boolean => {
  const result = parseConnectionUrl(text);
  const hasPassword = result !== undefined && "fields" in result && result.fields.password !== "";
  return hasPassword || /:\/\/.*@/.test(text);
};
