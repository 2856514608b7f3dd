import { type ValueFormat, getDefaultFormat } from "components/ValueViewer/valueFormat";
import { useAppNavigation } from "hooks/useAppNavigation";
import type { EditableValue } from "services/keyEditing/keyElements";

const MODE_BY_FORMAT = { text: "plain", json: "json", hex: "escaped" } as const;

/** Returns a function that opens the editor in the mode that matches the viewer's `format`. */
export const useOpenEditor = (): ((editable: EditableValue, format?: ValueFormat) => void) => {
  const navigation = useAppNavigation();
  return (editable, format = getDefaultFormat(editable.value)) => {
    const mode = editable.target.type === "zset" ? "score" : MODE_BY_FORMAT[format];
    navigation.navigate("KeyEditor", { action: "edit", mode, ...editable });
  };
};
