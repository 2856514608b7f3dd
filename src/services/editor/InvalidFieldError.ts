import type { ConnectionField } from "services/editor/connectionForm";

/** A field that passed the form's schema and failed a later check. `userText` goes beside it. */
export class InvalidFieldError extends Error {
  constructor(
    readonly field: ConnectionField,
    readonly userText: string,
  ) {
    super(`field ${field} is invalid`);
  }
}
