import type { DeviceAdapters } from "adapters/DeviceAdapters";
import type { RecordStorage } from "services/storage/RecordStorage";
import type { Settings } from "services/storage/settingsRecord";
import type { RecordStore } from "stores/createRecordStore";

/** What every store is built from. */
export interface AppContext {
  adapters: DeviceAdapters;
  records: RecordStorage;
  settings: RecordStore<Settings>;
}
