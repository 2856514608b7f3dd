import { AppError } from "helpers/AppError";

export type StorageErrorCode =
  | "corruptRecord"
  | "newerVersion"
  | "recordTooLarge"
  | "storageUnavailable"
  | "secretStoreUnavailable"
  | "secretMissing";

export class StorageError extends AppError<StorageErrorCode> {
  readonly domain = "storage";
}
