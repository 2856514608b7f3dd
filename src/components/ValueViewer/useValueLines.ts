import { useMemo } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { type ValueFormat, createPageReader } from "components/ValueViewer/valueFormat";
import type { ByteString } from "helpers/bytes";
import type { ValueLine } from "helpers/value/valueLines";

interface ValueLines {
  lines: ValueLine[];
  appendPage: () => void;
}

/** Returns the lines of `bytes` that have been formatted so far, starting with one page. */
export const useValueLines = (bytes: ByteString, format: ValueFormat): ValueLines => {
  const store = useMemo(() => {
    const readPage = createPageReader(bytes, format);
    return createStore<ValueLines>((set, get) => ({
      lines: readPage(),
      appendPage: () => {
        const page = readPage();
        if (page.length > 0) {
          set({ lines: get().lines.concat(page) });
        }
      },
    }));
  }, [bytes, format]);
  return useStore(store);
};
