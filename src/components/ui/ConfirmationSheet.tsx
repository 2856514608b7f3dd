import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Sheet } from "components/ui/Sheet";
import { TextField } from "components/ui/TextField";

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Text that the user must type, in any letter case, before confirming. */
  requiredText?: string | undefined;
  /** Shown below the message, such as a sample of the affected keys. */
  details?: ReactNode;
}

interface ConfirmationFormProps {
  request: ConfirmationRequest;
  onAnswer: (isConfirmed: boolean) => void;
}

const ConfirmationForm = ({ request, onAnswer }: ConfirmationFormProps): ReactElement => {
  const { t } = useTranslation();
  const { requiredText } = request;
  const [typedText, setTypedText] = useState("");
  const canConfirm =
    requiredText === undefined || typedText.trim().toLowerCase() === requiredText.toLowerCase();

  return (
    <>
      {request.details}
      {requiredText !== undefined && (
        <TextField
          label={t("common.typeToConfirm", { text: requiredText })}
          value={typedText}
          onChangeText={setTypedText}
          // The key only closes the keyboard, which uncovers the buttons.
          returnKeyType="done"
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={request.cancelLabel ?? t("common.cancel")}
          onPress={() => onAnswer(false)}
        />
        <Button
          variant="danger"
          label={request.confirmLabel}
          isDisabled={!canConfirm}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </>
  );
};

/** The sheet behind `useConfirm`. It calls `onAnswer` once it has left the screen. */
export const ConfirmationSheet = ({ request, onAnswer }: ConfirmationFormProps): ReactElement => {
  const [answer, setAnswer] = useState<boolean>();
  const keepFirstAnswer = (isConfirmed: boolean): void =>
    setAnswer((first) => first ?? isConfirmed);
  return (
    <Sheet
      isOpen={answer === undefined}
      onClose={() => keepFirstAnswer(false)}
      onDismissed={() => onAnswer(answer ?? false)}
      icon={TriangleAlert}
      tone="red"
      title={request.title}
      subtitle={request.message}
    >
      <ConfirmationForm request={request} onAnswer={keepFirstAnswer} />
    </Sheet>
  );
};
