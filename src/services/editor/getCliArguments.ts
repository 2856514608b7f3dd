const CLI_COMMAND = /(?:^|[\s/]|(["'`]))(?:redis|valkey)-cli\s/;
const SHELL_WORD = /(?:"[^"]*"|'[^']*'|\S)+/g;
const QUOTED_TEXT = /"([^"]*)"|'([^']*)'/g;
/** A word after which the options belong to another command. */
const COMMAND_SEPARATOR = /^(\|\|?|&&|;|(.*\/)?(redis|valkey)-cli)$/;

/** Returns the unquoted arguments of the first redis-cli command in `text`, if it has one. */
export const getCliArguments = (text: string): string[] | undefined => {
  const match = CLI_COMMAND.exec(text);
  if (!match) {
    return undefined;
  }
  const [command, openingQuote] = match;
  const remainder = text.slice(match.index + command.length);
  const closingQuoteIndex = openingQuote ? remainder.lastIndexOf(openingQuote) : -1;
  const argumentText = closingQuoteIndex < 0 ? remainder : remainder.slice(0, closingQuoteIndex);

  const words: string[] = argumentText.match(SHELL_WORD) ?? [];
  const separatorIndex = words.findIndex((word) => COMMAND_SEPARATOR.test(word));
  const ownWords = separatorIndex < 0 ? words : words.slice(0, separatorIndex);
  return ownWords.map((word) => word.replace(QUOTED_TEXT, "$1$2"));
};
