import { hasErrorCode, toError } from "helpers/AppError";
import type { ByteString } from "helpers/bytes";
import type { CommandSender } from "redis/command";
import { type DeleteOutcome, deleteKeys } from "redis/commands/keyActions";
import type { KeyQuery } from "redis/commands/keyScan";
import { ReplyError } from "redis/errors";
import { KeyScanner, type ScanProgress } from "services/keys/KeyScanner";
import { DELETE_BATCH_SIZE, MAX_KEY_NAME_COUNT } from "services/keys/keyLimits";

/** The five counts add up to the number of keys that were to be deleted. */
export interface DeleteResult {
  deletedCount: number;
  /** Keys that were already gone. */
  missingCount: number;
  /** Keys that the server refused to delete. `refusal` is the first such reply. */
  failedCount: number;
  /** Keys of a batch whose reply never arrived. */
  unknownCount: number;
  /** Keys for which nothing was sent. */
  remainingCount: number;
  refusal?: ReplyError | undefined;
  /** The failure that ended the operation early. */
  error?: Error | undefined;
}

interface CollectOptions {
  scanCount: number;
  signal: AbortSignal;
  onProgress: (keyCount: number, progress: ScanProgress) => void;
}

interface DeleteOptions {
  /** An abort lets the batch in flight finish, so that it is counted. */
  signal: AbortSignal;
  /** `absentNames` are the keys of the last batch that no longer exist. */
  onProgress: (result: DeleteResult, absentNames: ByteString[]) => void;
}

/** Returns the distinct names that match `query`. `isComplete` is false at the name limit. */
export const collectMatchingKeys = async (
  sender: CommandSender,
  query: KeyQuery,
  { scanCount, signal, onProgress }: CollectOptions,
): Promise<{ names: ByteString[]; isComplete: boolean }> => {
  const names = new Set<ByteString>();
  const scanner = new KeyScanner(sender, query);
  await scanner.scan({
    scanCount,
    countMode: "adaptive",
    signal,
    shouldContinue: () => names.size < MAX_KEY_NAME_COUNT,
    onBatch: (batch) => {
      if (batch.exactName !== undefined) {
        names.add(batch.exactName);
      }
      batch.names.forEach((name) => names.add(name));
      onProgress(names.size, scanner.progress);
    },
  });
  return { names: [...names], isComplete: scanner.progress.isComplete };
};

export const createDeleteResult = (keyCount: number): DeleteResult => ({
  deletedCount: 0,
  missingCount: 0,
  failedCount: 0,
  unknownCount: 0,
  remainingCount: keyCount,
});

const addOutcomes = (result: DeleteResult, outcomes: DeleteOutcome[]): DeleteResult => {
  const refusals = outcomes.filter((outcome) => outcome instanceof ReplyError);
  const deletedCount = outcomes.filter((outcome) => outcome === "deleted").length;
  return {
    ...result,
    deletedCount: result.deletedCount + deletedCount,
    missingCount: result.missingCount + outcomes.length - deletedCount - refusals.length,
    failedCount: result.failedCount + refusals.length,
    remainingCount: result.remainingCount - outcomes.length,
    refusal: result.refusal ?? refusals[0],
  };
};

/** Deletes exactly `names`, one batch at a time. It never rejects, and never resends a batch. */
export const deleteInBatches = async (
  sender: CommandSender,
  names: readonly ByteString[],
  { signal, onProgress }: DeleteOptions,
): Promise<DeleteResult> => {
  let result = createDeleteResult(names.length);
  for (let index = 0; index < names.length && !signal.aborted; index += DELETE_BATCH_SIZE) {
    const batch = names.slice(index, index + DELETE_BATCH_SIZE);
    let outcomes: DeleteOutcome[];
    try {
      outcomes = await deleteKeys(sender, batch);
    } catch (thrown) {
      const unknownCount = hasErrorCode(thrown, "writeOutcomeUnknown") ? batch.length : 0;
      const remainingCount = result.remainingCount - unknownCount;
      return { ...result, unknownCount, remainingCount, error: toError(thrown) };
    }
    result = addOutcomes(result, outcomes);
    onProgress(
      result,
      batch.filter((_name, batchIndex) => !(outcomes[batchIndex] instanceof ReplyError)),
    );
    // These refusals apply to the whole server, so the remaining batches would fail too.
    if (hasErrorCode(outcomes.at(-1), "readOnlyReplica", "busy", "loading")) {
      break;
    }
  }
  return result;
};
