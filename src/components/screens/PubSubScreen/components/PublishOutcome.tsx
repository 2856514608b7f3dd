import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { useAnnouncement } from "components/ui/useAnnouncement";
import type { Tone } from "config/theme";
import { hasErrorCode } from "helpers/AppError";
import { describeError } from "i18n/describeError";
import { i18n } from "i18n/i18n";
import type { PublishStatus } from "stores/pubSubStore";

interface Outcome {
  text: string;
  icon: LucideIcon;
  tone: Tone;
}

const describeFailure = (error: Error): string => {
  const { title, message } = describeError(error);
  return hasErrorCode(error, "writeOutcomeUnknown")
    ? i18n.t("pubSub.publish.outcomeUnknown")
    : `${title}. ${message}`;
};

const describeOutcome = (status: PublishStatus): Outcome | undefined => {
  switch (status.kind) {
    case "published": {
      const text = i18n.t("pubSub.publish.received", { count: status.receiverCount });
      return status.receiverCount > 0
        ? { text, icon: Check, tone: "green" }
        : { text, icon: Info, tone: "amber" };
    }
    case "failed":
      return { text: describeFailure(status.error), icon: CircleAlert, tone: "red" };
    default:
      return undefined;
  }
};

/** Keeps the height of one line while it is empty, so that Publish does not move under a finger. */
export const PublishOutcome = ({ status }: { status: PublishStatus }): ReactElement => {
  const outcome = describeOutcome(status);
  useAnnouncement(outcome?.text);

  return (
    <View className="min-h-4 flex-row gap-1.5">
      {outcome && (
        <>
          <View className="pt-px">
            <Icon icon={outcome.icon} size={14} color={outcome.tone} />
          </View>
          <Text variant="caption" color={outcome.tone} numberOfLines={4} className="flex-1">
            {outcome.text}
          </Text>
        </>
      )}
    </View>
  );
};
