import { AppError } from "helpers/AppError";
import type { Refusal } from "redis/cli/classify";

export type TerminalErrorCode =
  | Refusal
  | "stopped"
  | "blockingTimeout"
  | "connectionReset"
  | "transactionDiscarded"
  | "loginReset"
  | "linesSkipped"
  | "historyNotSaved";

/** Something that the terminal itself reports, in place of a reply or between commands. */
export class TerminalError extends AppError<TerminalErrorCode> {
  readonly domain = "terminal";
}
