import type { ReactElement } from "react";

/** What the view of each type shows besides the content. */
export interface ContentViewProps {
  /** The key's summary and actions, which scroll away with the content. */
  header: ReactElement;
  /** An error banner, which stays above the primary action. */
  notice: ReactElement | undefined;
}
