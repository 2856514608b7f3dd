import type { ScrollbackEntry } from "services/terminal/scrollback";

/** A reply with more segments than this starts collapsed. */
const MAX_UNCOLLAPSED_SEGMENT_COUNT = 14;
const COLLAPSED_SEGMENT_COUNT = 10;
const ROW_SEGMENT_COUNT = 30;

/** The part of `entry` that holds its reply's segments from `startIndex` up to `endIndex`. */
export interface ScrollbackRow {
  entry: ScrollbackEntry;
  startIndex: number;
  endIndex: number;
  isLast: boolean;
}

export const isCollapsible = ({ output }: ScrollbackEntry): boolean =>
  (output?.segmentCount ?? 0) > MAX_UNCOLLAPSED_SEGMENT_COUNT;

/** Splits `entry` into list rows, so that only the rows on screen are formatted and rendered. */
export const getEntryRows = (entry: ScrollbackEntry): ScrollbackRow[] => {
  const isCollapsed = isCollapsible(entry) && !entry.isExpanded;
  const segmentCount = isCollapsed ? COLLAPSED_SEGMENT_COUNT : (entry.output?.segmentCount ?? 1);
  return Array.from({ length: Math.ceil(segmentCount / ROW_SEGMENT_COUNT) }, (_, rowIndex) => {
    const startIndex = rowIndex * ROW_SEGMENT_COUNT;
    const endIndex = Math.min(startIndex + ROW_SEGMENT_COUNT, segmentCount);
    return { entry, startIndex, endIndex, isLast: endIndex === segmentCount };
  });
};
