import { createError, createSyntaxError } from "dev/fakeRedis/replies";
import { parseScore } from "redis/commands/scores";

/** Returns `text` as a signed 64-bit integer, or throws the server's error. */
export const parseInteger = (text: string): bigint => {
  if (!/^(0|-?[1-9]\d*)$/.test(text) || BigInt(text) !== BigInt.asIntN(64, BigInt(text))) {
    throw createError("ERR value is not an integer or out of range");
  }
  return BigInt(text);
};

export const parseDouble = (text: string): number => {
  const double = parseScore(text);
  if (text.trim() === "" || Number.isNaN(double)) {
    throw createError("ERR value is not a valid float");
  }
  return double;
};

/** Consumes the arguments of one command, and throws the server's error for invalid ones. */
export class ArgumentReader {
  private index = 0;

  constructor(
    private readonly commandName: string,
    private readonly values: readonly string[],
  ) {}

  get hasMore(): boolean {
    return this.index < this.values.length;
  }

  read(): string {
    const value = this.values[this.index];
    if (value === undefined) {
      const name = this.commandName.toLowerCase();
      throw createError(`ERR wrong number of arguments for '${name}' command`);
    }
    this.index += 1;
    return value;
  }

  readInteger(): number {
    return Number(parseInteger(this.read()));
  }

  /** Returns every remaining argument, and requires at least one. */
  readRest(): string[] {
    const values = [this.read(), ...this.values.slice(this.index)];
    this.index = this.values.length;
    return values;
  }

  /** Returns the remaining arguments as pairs, and requires at least one pair. */
  readPairs(): [string, string][] {
    const pairs: [string, string][] = [];
    do {
      pairs.push([this.read(), this.read()]);
    } while (this.hasMore);
    return pairs;
  }

  /**
   * Consumes options in any order, up to the first argument that is not one. Each of `flagNames`
   * maps to "", and each of `valueNames` to the argument that follows it.
   */
  readOptions(flagNames: string[], valueNames: string[] = []): Map<string, string> {
    const options = new Map<string, string>();
    for (;;) {
      const name = this.values[this.index]?.toUpperCase() ?? "";
      if (!flagNames.includes(name) && !valueNames.includes(name)) {
        return options;
      }
      this.index += 1;
      options.set(name, valueNames.includes(name) ? this.read() : "");
    }
  }

  /** Like `readOptions`, for options that end the command. */
  readFinalOptions(flagNames: string[], valueNames: string[] = []): Map<string, string> {
    const options = this.readOptions(flagNames, valueNames);
    if (this.hasMore) {
      throw createSyntaxError();
    }
    return options;
  }
}
