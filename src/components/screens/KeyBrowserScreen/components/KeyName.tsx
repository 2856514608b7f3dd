import type { ReactElement } from "react";
import { View } from "react-native";

import { formatKeyName } from "components/keyEditing/keyNameText";
import { Span, Text } from "components/ui/Text";
import type { ByteString } from "helpers/bytes";
import { KEY_DELIMITER } from "services/keys/KeyGroup";

const TAIL_CHARACTER_COUNT = 8;
const MAX_UNSPLIT_CHARACTER_COUNT = 12;

interface NamePartProps {
  text: string;
  /** How many leading code units of `text` are dimmed. */
  dimmedLength: number;
  className: string;
}

const NamePart = ({ text, dimmedLength, className }: NamePartProps): ReactElement => (
  <Text variant="data" numberOfLines={1} className={className}>
    <Span color="secondary">{text.slice(0, dimmedLength)}</Span>
    {text.slice(dimmedLength)}
  </Text>
);

/**
 * One line with the prefix dimmed. Only the head shrinks, which shortens the name in the middle:
 * Android supports `ellipsizeMode="middle"` poorly for text with several spans.
 */
export const KeyName = ({ name }: { name: ByteString }): ReactElement => {
  const text = formatKeyName(name);
  const characters = Array.from(text);
  const isSplit = characters.length > MAX_UNSPLIT_CHARACTER_COUNT;
  const tail = isSplit ? characters.slice(-TAIL_CHARACTER_COUNT).join("") : "";
  const head = text.slice(0, text.length - tail.length);
  const prefixLength = name === "" ? text.length : text.slice(0, -1).lastIndexOf(KEY_DELIMITER) + 1;

  return (
    <View className="flex-row overflow-hidden">
      <NamePart text={head} dimmedLength={prefixLength} className="shrink" />
      {isSplit && (
        <NamePart
          text={tail}
          dimmedLength={Math.max(0, prefixLength - head.length)}
          className="shrink-0"
        />
      )}
    </View>
  );
};
