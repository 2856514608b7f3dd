import { FlashList } from "@shopify/flash-list";
import Scissors from "lucide-react-native/icons/scissors";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";

import { useValueLines } from "components/ValueViewer/useValueLines";
import { type ValueFormat, getDefaultFormat } from "components/ValueViewer/valueFormat";
import { Banner } from "components/ui/Banner";
import { SegmentedControl } from "components/ui/SegmentedControl";
import { Span, Text } from "components/ui/Text";
import type { ForegroundColor } from "config/theme";
import { formatByteSize } from "helpers/format";
import type { SpanKind, ValueLine } from "helpers/value/valueLines";
import { type BulkString, getRetainedBytes } from "redis/reply";

const SPAN_COLORS: Record<SpanKind, ForegroundColor> = {
  plain: "primary",
  muted: "secondary",
  key: "blue",
  string: "green",
  number: "amber",
  keyword: "pink",
};

/** Below this width in points, a line of the hex view fits only in the small font. */
const MIN_WIDTH_FOR_HEX = 360;

const LineRow = ({ line, format }: { line: ValueLine; format: ValueFormat }): ReactElement => {
  const { width } = useWindowDimensions();
  const isHex = format === "hex";
  return (
    <View className="min-h-[21px] justify-center bg-card px-4">
      <Text
        variant={isHex && width < MIN_WIDTH_FOR_HEX ? "dataSmall" : "data"}
        allowFontScaling={!isHex}
      >
        {line.map(({ kind, text }, index) => (
          <Span key={index} color={SPAN_COLORS[kind]}>
            {text}
          </Span>
        ))}
      </Text>
    </View>
  );
};

interface ValueViewerProps {
  value: BulkString;
  /** Scrolls away with the lines. */
  header?: ReactElement;
  onFormatChange?: (format: ValueFormat) => void;
}

/** Shows `value` as text, JSON or hex. It fills its parent and renders only the visible lines. */
export const ValueViewer = ({ value, header, onFormatChange }: ValueViewerProps): ReactElement => {
  const { t } = useTranslation();
  const bytes = getRetainedBytes(value);
  const defaultFormat = useMemo(() => getDefaultFormat(value), [value]);
  const formats: ValueFormat[] =
    defaultFormat === "json" ? ["text", "json", "hex"] : ["text", "hex"];
  const [chosenFormat, setChosenFormat] = useState<ValueFormat>();
  const format = chosenFormat && formats.includes(chosenFormat) ? chosenFormat : defaultFormat;
  const { lines, appendPage } = useValueLines(bytes, format);

  return (
    <FlashList
      data={lines}
      renderItem={({ item }) => <LineRow line={item} format={format} />}
      onEndReached={appendPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <>
          {header}
          <View className="gap-3">
            {bytes.length < value.length && (
              <Banner
                tone="amber"
                icon={Scissors}
                title={t("valueViewer.truncated.title", {
                  shownSize: formatByteSize(bytes.length),
                  fullSize: formatByteSize(value.length),
                })}
                message={t("valueViewer.truncated.message")}
              />
            )}
            <SegmentedControl
              label={t("valueViewer.format")}
              options={formats.map((name) => ({
                value: name,
                label: t(`valueViewer.formats.${name}`),
              }))}
              value={format}
              onChange={(newFormat) => {
                setChosenFormat(newFormat);
                onFormatChange?.(newFormat);
              }}
            />
            <View className="h-4 rounded-t-card bg-card" />
          </View>
        </>
      }
      ListEmptyComponent={
        <Text variant="small" color="secondary" className="bg-card px-4">
          {t("valueViewer.empty")}
        </Text>
      }
      ListFooterComponent={<View className="mb-2 h-4 rounded-b-card bg-card" />}
    />
  );
};
