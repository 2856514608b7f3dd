import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ValueViewer } from "components/ValueViewer/ValueViewer";
import { formatChannel, toPublishDraft } from "components/screens/PubSubScreen/messageText";
import { Badge } from "components/ui/Badge";
import { Button } from "components/ui/Button";
import { Sheet } from "components/ui/Sheet";
import { Text } from "components/ui/Text";
import { toDisplayText } from "helpers/displayText";
import { formatByteSize } from "helpers/format";
import { formatClockTime } from "helpers/formatClockTime";
import { toClipboardText } from "helpers/value/editableText";
import { useCopyText } from "hooks/useCopyText";
import type { FeedMessage } from "services/pubSub/MessageFeed";
import type { PublishDraft } from "stores/pubSubStore";

const MessageSummary = ({ message }: { message: FeedMessage }): ReactElement => {
  const { t } = useTranslation();
  const { channel, pattern, payload, receivedAt } = message;
  return (
    <View className="gap-2 pb-4">
      <Text variant="dataLarge" color="violet" selectable>
        {toDisplayText(channel)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5 overflow-hidden">
        <Badge label={formatClockTime(receivedAt)} />
        <Badge label={formatByteSize(payload.length)} />
        {pattern !== undefined && (
          <Badge
            tone="violet"
            label={t("pubSub.message.matchedPattern", { pattern: formatChannel(pattern) })}
          />
        )}
      </View>
    </View>
  );
};

interface MessageSheetProps {
  message: FeedMessage;
  onDismissed: () => void;
  /** Called after `onDismissed`. */
  onSaveAsTemplate: (draft: PublishDraft) => void;
}

/** Opens when it mounts. Its actions need every byte, so a truncated message disables them. */
export const MessageSheet = (props: MessageSheetProps): ReactElement => {
  const { message, onDismissed, onSaveAsTemplate } = props;
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [closeReason, setCloseReason] = useState<"close" | "saveAsTemplate">();
  const { payload } = message;
  const draft = toPublishDraft(message);

  return (
    <Sheet
      size="full"
      title={t("pubSub.message.title")}
      isOpen={closeReason === undefined}
      onClose={() => setCloseReason("close")}
      onDismissed={() => {
        onDismissed();
        if (closeReason === "saveAsTemplate" && draft) {
          onSaveAsTemplate(draft);
        }
      }}
    >
      <ValueViewer value={payload} header={<MessageSummary message={message} />} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={t("common.copy")}
          isDisabled={typeof payload !== "string"}
          onPress={() => typeof payload === "string" && copyText(toClipboardText(payload))}
        />
        <Button
          variant="secondary"
          className="shrink grow"
          label={t("pubSub.message.saveAsTemplate")}
          isDisabled={!draft}
          onPress={() => setCloseReason("saveAsTemplate")}
        />
      </View>
    </Sheet>
  );
};
