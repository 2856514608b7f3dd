import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "components/ui/Button";
import { toClipboardText } from "helpers/value/editableText";
import { useCopyText } from "hooks/useCopyText";
import { type BulkString, getRetainedBytes } from "redis/reply";
import { isComplete } from "services/keyEditing/keyElements";

/** Disabled for a truncated `value`, because a partial copy would pass for the whole. */
export const CopyValueButton = ({ value }: { value: BulkString }): ReactElement => {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <Button
      variant="secondary"
      icon={Copy}
      label={t("common.copy")}
      isDisabled={!isComplete(value)}
      onPress={() => copyText(toClipboardText(getRetainedBytes(value)))}
    />
  );
};
