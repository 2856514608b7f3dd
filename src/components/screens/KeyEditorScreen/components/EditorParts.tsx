import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { DraftErrorBanner } from "components/keyEditing/DraftErrorBanner";
import { formatKeyName } from "components/keyEditing/keyNameText";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { SessionBanner } from "components/layout/SessionBanner";
import { IconTile } from "components/ui/Icon";
import { IconButton } from "components/ui/IconButton";
import { Text } from "components/ui/Text";
import { getKeyTypeAppearance } from "components/ui/keyTypeAppearance";
import { hasErrorCode } from "helpers/AppError";
import { useAppNavigation } from "hooks/useAppNavigation";
import type { OpenKey } from "stores/OpenKey";

export const EditorHeader = ({
  title,
  onCopyDraft,
}: {
  title: string;
  onCopyDraft: () => void;
}): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader
        title={title}
        action={
          <IconButton icon={Copy} label={t("keyDetail.editor.copyDraft")} onPress={onCopyDraft} />
        }
      />
      <SessionBanner className="mx-page mb-2" />
    </>
  );
};

interface EditorSubjectProps {
  openKey: OpenKey;
  type: string;
  /** The field, index or member that is edited. */
  elementText?: string | undefined;
}

/** Names the key that the editor writes to. */
export const EditorSubject = ({ openKey, type, elementText }: EditorSubjectProps): ReactElement => {
  const name = useStore(openKey.state, (state) => state.name);
  const { icon, tone, label } = getKeyTypeAppearance(type);
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="data" numberOfLines={1} ellipsizeMode="middle">
          {formatKeyName(name)}
        </Text>
        <Text variant={elementText ? "dataSmall" : "captionStrong"} color={tone} numberOfLines={1}>
          {elementText ?? label}
        </Text>
      </View>
    </View>
  );
};

/** Shows why a write failed. Where a retry cannot succeed, it offers the way out instead. */
export const EditorErrorBanner = ({
  error,
  onCopyDraft,
}: {
  error: Error | undefined;
  onCopyDraft: () => void;
}): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const getAction = () => {
    if (hasErrorCode(error, "keyGone", "databaseChanged")) {
      return { label: t("common.copy"), onPress: onCopyDraft };
    }
    // Key detail reloads the stale key when it is visible again.
    return hasErrorCode(error, "listChanged", "typeChanged")
      ? { label: t("keyDetail.reload"), onPress: () => navigation.goBack() }
      : undefined;
  };
  return <DraftErrorBanner error={error} action={getAction()} />;
};
