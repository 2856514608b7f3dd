import type { SheetProps } from "components/ui/Sheet";
import type { OpenKey } from "stores/OpenKey";

export interface KeySheetProps extends Pick<SheetProps, "isOpen" | "onClose"> {
  openKey: OpenKey;
}
