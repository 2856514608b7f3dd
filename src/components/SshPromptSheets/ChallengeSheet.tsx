import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { PasswordField } from "components/ui/PasswordField";
import { Sheet } from "components/ui/Sheet";
import { Text } from "components/ui/Text";
import { TextField } from "components/ui/TextField";
import type { ChallengePrompt } from "stores/sshPromptStore";

/** Holds the answers, which are discarded when the sheet unmounts it. */
const ChallengeForm = ({ prompt }: { prompt: ChallengePrompt }): ReactElement => {
  const { t } = useTranslation();
  const { name, instruction, prompts: fields } = prompt.question;
  const [answers, setAnswers] = useState(fields.map(() => ""));
  const serverMessage = [name, instruction].filter(Boolean).join("\n");
  const submitAnswers = (): void => prompt.submit(answers);
  const setAnswer = (fieldIndex: number, text: string): void =>
    setAnswers((current) => current.map((answer, index) => (index === fieldIndex ? text : answer)));

  return (
    <>
      {serverMessage !== "" && (
        <Text variant="small" className="rounded-input bg-card px-3.5 py-3">
          {serverMessage}
        </Text>
      )}
      {fields.map(({ text, isSecret }, index) => {
        const Field = isSecret ? PasswordField : TextField;
        const isLastField = index === fields.length - 1;
        return (
          <Field
            key={index}
            label={text.replace(/:$/, "") || t("ssh.challenge.password")}
            value={answers[index]}
            onChangeText={(answer) => setAnswer(index, answer)}
            returnKeyType={isLastField ? "go" : "done"}
            onSubmitEditing={isLastField ? submitAnswers : undefined}
          />
        );
      })}
      <ButtonRow>
        <Button variant="secondary" label={t("common.cancel")} onPress={prompt.decline} />
        <Button label={t("ssh.challenge.submit")} onPress={submitAnswers} />
      </ButtonRow>
    </>
  );
};

interface ChallengeSheetProps {
  prompt: ChallengePrompt;
  isOpen: boolean;
}

export const ChallengeSheet = ({ prompt, isOpen }: ChallengeSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { user, host } = prompt.question;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={prompt.decline}
      icon={KeyRound}
      title={t("ssh.challenge.title")}
      subtitle={t("ssh.challenge.message", { host, user })}
    >
      <ChallengeForm prompt={prompt} />
    </Sheet>
  );
};
