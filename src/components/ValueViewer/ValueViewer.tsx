import type { ReactElement } from "react";

import type { BulkString } from "redis/reply";

export type ValueFormat = "text" | "json" | "hex";

interface ValueViewerProps {
  value: BulkString;
  header?: ReactElement;
  onFormatChange?: (format: ValueFormat) => void;
}

export const ValueViewer = ({ header }: ValueViewerProps): ReactElement | undefined => header;
