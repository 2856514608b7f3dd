import { AppError } from "helpers/AppError";

export type ValueErrorCode = "invalidEscape" | "invalidJson";

/** Edited text that cannot be turned into a value. `details` has its `line` and `column`. */
export class ValueError extends AppError<ValueErrorCode> {
  readonly domain = "value";

  constructor(code: ValueErrorCode, text: string, offset: number) {
    const precedingLines = text.slice(0, offset).split("\n");
    const line = precedingLines.length;
    const column = (precedingLines.at(-1) ?? "").length + 1;
    super(code, `${code} at line ${line}, column ${column}`, { line, column });
  }
}
