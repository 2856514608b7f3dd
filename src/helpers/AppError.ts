export type ErrorDetails = Readonly<Record<string, string | number>>;

/**
 * An error that the app can explain. `domain` and `code` select its user text in
 * `i18n/locales/en/errors`, and `details` fills that text's placeholders. `message` is technical
 * English for developers. Neither `message` nor `details` may contain a secret.
 */
export abstract class AppError<Code extends string = string> extends Error {
  abstract readonly domain: string;
  readonly code: Code;
  readonly details: ErrorDetails;

  constructor(code: Code, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export const toError = (thrown: unknown): Error =>
  thrown instanceof Error ? thrown : new Error(String(thrown));

export const hasErrorCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof AppError && codes.includes((error as AppError).code);
