import { AppError } from "helpers/AppError";
import type { ErrorText } from "i18n/errorText";
import { i18n } from "i18n/i18n";

/** Returns the user text for `error`. The message of an unexpected error is never shown. */
export const describeError = (error: unknown): ErrorText => {
  const translateField = (field: keyof ErrorText): string => {
    const defaultValue = i18n.t(`errors.unexpected.${field}`);
    if (!(error instanceof AppError)) {
      return defaultValue;
    }
    const { domain, code, details } = error as AppError;
    return i18n.t(`errors.${domain}.${code}.${field}`, { replace: details, defaultValue });
  };
  return { title: translateField("title"), message: translateField("message") };
};
