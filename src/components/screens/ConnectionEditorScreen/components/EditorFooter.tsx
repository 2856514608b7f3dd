import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import type { EditorActions } from "components/screens/ConnectionEditorScreen/hooks/useEditorActions";
import { ErrorBanner } from "components/ui/Banner";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { Text } from "components/ui/Text";
import { InvalidFieldError } from "services/editor/InvalidFieldError";

import { TestReportCard } from "./TestReportCard";

const DecryptionProgress = ({ progress }: { progress: number }): ReactElement => {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("editor.decrypting")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2 rounded-card border border-border bg-sheet px-3.5 py-3"
    >
      <View className="flex-row justify-between">
        <Text variant="label">{t("editor.decrypting")}</Text>
        <Text variant="small" color="secondary" figures="tabular">{`${percent}%`}</Text>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-border">
        <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
};

export const EditorFooter = ({ store, startTest, startSave }: EditorActions): ReactElement => {
  const { t } = useTranslation();
  const { runningAction, decryptionProgress, testReport, error, cancelAction } = useStore(store);
  // Above an open keyboard, a result would leave no room for the fields.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isTesting = runningAction === "test";
  const isSaving = runningAction === "save";

  return (
    <>
      {decryptionProgress !== undefined && <DecryptionProgress progress={decryptionProgress} />}
      {!isKeyboardVisible && testReport && <TestReportCard report={testReport} />}
      {!isKeyboardVisible && !(error instanceof InvalidFieldError) && <ErrorBanner error={error} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(isTesting ? "editor.test.stop" : "editor.test.start")}
          isDisabled={isSaving}
          onPress={isTesting ? cancelAction : startTest}
        />
        <Button label={t("common.save")} isDisabled={isSaving} onPress={startSave} />
      </ButtonRow>
    </>
  );
};
