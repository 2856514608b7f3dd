import { AppError } from "helpers/AppError";

export type SessionErrorCode =
  "notConnected" | "readOnly" | "databaseChanged" | "writeOutcomeUnknown";

export class SessionError extends AppError<SessionErrorCode> {
  readonly domain = "session";

  /** `reason` is the failure that closed the connection, for "writeOutcomeUnknown". */
  constructor(
    code: SessionErrorCode,
    message: string,
    readonly reason?: Error,
  ) {
    super(code, message);
  }
}
