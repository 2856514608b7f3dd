/** The parts of `user@host:port`. `user` and `port` are undefined when the text omits them. */
export interface AddressParts {
  user?: string | undefined;
  host: string;
  port?: string | undefined;
}

const BRACKETED_ADDRESS = /^\[([^\]]+)\](?::(\d+))?$/;
const NAME_AND_PORT = /^([^:]+):(\d+)$/;
const HOST_NAME = /^[\w\u00a1-\uffff.-]+$/;
/** Hexadecimal groups with at least two colons, an optional IPv4 tail and an optional zone. */
const IPV6_ADDRESS = /^([\da-f]{0,4}:){2,7}[\da-f.]{0,15}(%[\w.-]+)?$/i;
const SURROUNDING_QUOTES = /^["'`“”‘’]+|["'`“”‘’]+$/g;
/** Zero-width and text-direction characters, which web pages and chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const IDENTITY_FILE_OPTION = /\s-i\s+("[^"]*"|'[^']*'|\S+)/;

export const isValidHost = (host: string): boolean =>
  HOST_NAME.test(host) || IPV6_ADDRESS.test(host);

const cleanPastedText = (text: string): string =>
  text.replace(INVISIBLE_CHARACTERS, "").trim().replace(SURROUNDING_QUOTES, "");

/** Splits `host`, `host:port` or `[IPv6]:port`. An IPv6 address without brackets has no port. */
export const parseAddress = (text: string): AddressParts => {
  const address = cleanPastedText(text);
  const match = BRACKETED_ADDRESS.exec(address) ?? NAME_AND_PORT.exec(address);
  return { host: match?.[1] ?? address, port: match?.[2] };
};

/** Splits `[ssh://][user@]host[:port]`, or the command `ssh [-i file] [-p port] [user@]host`. */
export const parseSshAddress = (text: string): AddressParts => {
  const portOption = /\s-p\s*(\d+)/.exec(text);
  const destination = cleanPastedText(text.replace(IDENTITY_FILE_OPTION, ""))
    .replace(portOption?.[0] ?? "", "")
    .replace(/^ssh(:\/\/|\s+)|\/$/gi, "");
  // A user never contains a colon, so a pasted password cannot reach that unencrypted field.
  const [, user, address = destination] = /^([^\s:]+)@([^@]+)$/.exec(destination) ?? [];
  const { host, port } = parseAddress(address);
  return { user, host, port: port ?? portOption?.[1] };
};
