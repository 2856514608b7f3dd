import moment from "moment";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatPreview } from "components/keyEditing/keyText";
import { Span, Text } from "components/ui/Text";
import type { StreamRow } from "redis/commands/collection";
import type { BulkString } from "redis/reply";
import { findEntryTime } from "services/keyEditing/keyElements";
import type { KeyElement } from "services/keyEditing/keyWrites";

const MAX_SHOWN_PAIR_COUNT = 4;

const ValueLine = ({
  value,
  className,
}: {
  value: BulkString;
  className?: string;
}): ReactElement => (
  <Text
    variant="data"
    color={value === "" ? "secondary" : "primary"}
    numberOfLines={1}
    className={className}
  >
    {formatPreview(value)}
  </Text>
);

export const PairSummary = ({
  field,
  value,
}: {
  field: BulkString;
  value: BulkString;
}): ReactElement => (
  <>
    <Text variant="dataSmall" color="secondary" numberOfLines={1}>
      {formatPreview(field)}
    </Text>
    <ValueLine value={value} />
  </>
);

const EntrySummary = ({ row }: { row: StreamRow }): ReactElement => {
  const { t } = useTranslation();
  const timeMs = findEntryTime(row.id);
  const hiddenPairCount = row.fields.length - MAX_SHOWN_PAIR_COUNT;
  return (
    <>
      <View className="mb-1 flex-row flex-wrap justify-between gap-x-2">
        <Text variant="dataSmall" color="cyan">
          {row.id}
        </Text>
        {timeMs !== undefined && (
          <Text variant="caption" color="secondary" figures="tabular">
            {moment(timeMs).format(
              t(
                moment().isSame(timeMs, "year")
                  ? "keyDetail.entryTime.thisYear"
                  : "keyDetail.entryTime.otherYear",
              ),
            )}
          </Text>
        )}
      </View>
      {row.fields.slice(0, MAX_SHOWN_PAIR_COUNT).map(([field, value], index) => (
        <Text key={index} variant="data" numberOfLines={1}>
          <Span color="secondary">{formatPreview(field)}</Span> {formatPreview(value)}
        </Text>
      ))}
      {hiddenPairCount > 0 && (
        <Text variant="caption" color="secondary" className="mt-1">
          {t("keyDetail.morePairs", { count: hiddenPairCount })}
        </Text>
      )}
    </>
  );
};

/** The content of one row of a collection. */
export const ElementSummary = ({
  element: { type, row },
}: {
  element: KeyElement;
}): ReactElement => {
  switch (type) {
    case "hash":
      return <PairSummary field={row.field} value={row.value} />;
    case "list":
      return (
        <View className="flex-row items-center gap-2">
          <Text variant="dataSmall" color="green" className="min-w-6">
            {row.index}
          </Text>
          <ValueLine value={row.value} className="flex-1" />
        </View>
      );
    case "set":
      return <ValueLine value={row.member} />;
    case "zset":
      return (
        <View className="flex-row items-center gap-3">
          <ValueLine value={row.member} className="flex-1" />
          <Text variant="data" color="pink" className="max-w-[60%]">
            {row.score}
          </Text>
        </View>
      );
    case "stream":
      return <EntrySummary row={row} />;
  }
};
