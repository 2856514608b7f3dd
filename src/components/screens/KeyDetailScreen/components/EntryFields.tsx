import { FlashList } from "@shopify/flash-list";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ValueViewer } from "components/ValueViewer/ValueViewer";
import { formatPreview } from "components/keyEditing/keyText";
import { Chip } from "components/ui/Chip";
import { Text } from "components/ui/Text";
import type { StreamRow } from "redis/commands/collection";

import { CardRow } from "./CardRow";
import { PairSummary } from "./ElementSummary";

export type EntryPair = StreamRow["fields"][number];

interface EntryFieldsProps {
  pairs: StreamRow["fields"];
  selectedPair: EntryPair | undefined;
  onSelect: (pair: EntryPair | undefined) => void;
}

/** The pairs of a stream entry, or the value of the selected one. */
export const EntryFields = ({ pairs, selectedPair, onSelect }: EntryFieldsProps): ReactElement => {
  const { t } = useTranslation();
  if (selectedPair) {
    const [field, value] = selectedPair;
    const header = (
      <View className="flex-row items-center gap-3 pb-2">
        <Chip
          icon={ChevronLeft}
          label={t("keyDetail.allFields")}
          onPress={() => onSelect(undefined)}
        />
        <Text variant="data" numberOfLines={2} className="flex-1">
          {formatPreview(field)}
        </Text>
      </View>
    );
    return <ValueViewer value={value} header={header} />;
  }
  return (
    <FlashList
      data={pairs}
      renderItem={({ item, index }) => (
        <CardRow index={index} rowCount={pairs.length} onPress={() => onSelect(item)}>
          <PairSummary field={item[0]} value={item[1]} />
        </CardRow>
      )}
    />
  );
};
