import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import moment from "moment";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";

import { ValueViewer } from "components/ValueViewer/ValueViewer";
import type { ValueFormat } from "components/ValueViewer/valueFormat";
import { formatPreview } from "components/keyEditing/keyText";
import { useOpenEditor } from "components/screens/KeyDetailScreen/hooks/useOpenEditor";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Chip } from "components/ui/Chip";
import { Sheet, type SheetProps } from "components/ui/Sheet";
import { toClipboardText } from "helpers/value/editableText";
import { useCopyText } from "hooks/useCopyText";
import { useConnection, useIsConnected } from "hooks/useSession";
import { i18n } from "i18n/i18n";
import { type BulkString, getRetainedBytes } from "redis/reply";
import {
  canRemoveElement,
  findEditableValue,
  findEntryTime,
  getElementValue,
  isComplete,
} from "services/keyEditing/keyElements";
import type { KeyElement } from "services/keyEditing/keyWrites";

import { CopyValueButton } from "./CopyValueButton";
import { EntryFields, type EntryPair } from "./EntryFields";
import { getCompactHeight } from "./getCompactHeight";

const getHeading = ({ type, row }: KeyElement): Pick<SheetProps, "title" | "subtitle"> => {
  switch (type) {
    case "hash":
      return { title: formatPreview(row.field) };
    case "list":
      return { title: i18n.t("keyDetail.types.list.title", { index: row.index }) };
    case "set":
      return { title: i18n.t("keyDetail.form.member") };
    case "zset":
      return {
        title: i18n.t("keyDetail.form.member"),
        subtitle: i18n.t("keyDetail.score", { score: row.score }),
      };
    case "stream": {
      const timeMs = findEntryTime(row.id);
      const timeFormat = i18n.t("keyDetail.entryTime.full");
      return {
        title: row.id,
        subtitle: timeMs === undefined ? undefined : moment(timeMs).format(timeFormat),
      };
    }
  }
};

const CopyFieldChip = ({ field }: { field: BulkString }): ReactElement => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Chip
      icon={Copy}
      label={t("keyDetail.copyFieldName")}
      isDisabled={!isComplete(field)}
      onPress={() => copyText(toClipboardText(getRetainedBytes(field)))}
      className="mb-2 self-start"
    />
  );
};

interface ElementSheetProps {
  element: KeyElement;
  /** The sheet has left the screen, and can be unmounted. */
  onDismissed: () => void;
  onDelete: (element: KeyElement) => void;
}

/** Shows one element in the value viewer, with its actions. It opens when it mounts. */
export const ElementSheet = ({
  element,
  onDismissed,
  onDelete,
}: ElementSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { isReadOnly } = useConnection();
  const isConnected = useIsConnected();
  const openEditor = useOpenEditor();
  const [isOpen, setIsOpen] = useState(true);
  const [format, setFormat] = useState<ValueFormat>();
  const [selectedPair, setSelectedPair] = useState<EntryPair>();
  const followUp = useRef<() => void>(undefined);
  const { fontScale } = useWindowDimensions();
  const compactHeight = getCompactHeight(element);
  const editable = findEditableValue(element);
  const hasEditAction = !isReadOnly && element.type !== "set" && element.type !== "stream";
  const value = selectedPair?.[1] ?? getElementValue(element);

  const closeAndRun = (action: () => void): void => {
    followUp.current ??= action;
    setIsOpen(false);
  };

  return (
    <Sheet
      size={compactHeight === undefined ? "full" : "content"}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onDismissed={() => {
        onDismissed();
        followUp.current?.();
      }}
      {...getHeading(element)}
    >
      <View
        style={compactHeight === undefined ? { flex: 1 } : { height: compactHeight * fontScale }}
      >
        {element.type === "stream" ? (
          <EntryFields
            pairs={element.row.fields}
            selectedPair={selectedPair}
            onSelect={setSelectedPair}
          />
        ) : (
          <ValueViewer
            value={value}
            header={
              element.type === "hash" ? <CopyFieldChip field={element.row.field} /> : undefined
            }
            onFormatChange={setFormat}
          />
        )}
      </View>
      <View className="gap-2">
        <ButtonRow>
          <CopyValueButton value={value} />
          {!isReadOnly && (
            <Button
              variant="dangerSecondary"
              icon={Trash2}
              label={t(selectedPair ? "keyDetail.types.stream.delete" : "common.delete")}
              isDisabled={!canRemoveElement(element) || !isConnected}
              onPress={() => closeAndRun(() => onDelete(element))}
            />
          )}
        </ButtonRow>
        {hasEditAction && (
          <Button
            icon={Pencil}
            label={t(element.type === "zset" ? "keyDetail.types.zset.edit" : "common.edit")}
            isDisabled={!editable || !isConnected}
            onPress={() => closeAndRun(() => editable && openEditor(editable, format))}
          />
        )}
      </View>
    </Sheet>
  );
};
