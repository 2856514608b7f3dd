import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { getDefaultFormat } from "components/ValueViewer/valueFormat";
import { ScoreField } from "components/keyEditing/ScoreField";
import { formatPreview } from "components/keyEditing/keyText";
import { Footer } from "components/layout/Footer";
import { Screen } from "components/layout/Screen";
import {
  type ValueEditorOptions,
  useValueEditor,
} from "components/screens/KeyEditorScreen/hooks/useValueEditor";
import { Button } from "components/ui/Button";
import { SegmentedControl } from "components/ui/SegmentedControl";
import { useCopyText } from "hooks/useCopyText";
import { useIsConnected } from "hooks/useSession";
import { i18n } from "i18n/i18n";
import { getElementName } from "services/keyEditing/keyElements";
import type { EditTarget } from "services/keyEditing/keyWrites";

import { ConflictView } from "./ConflictView";
import { EditorErrorBanner, EditorHeader, EditorSubject } from "./EditorParts";
import { PagedValueField } from "./PagedValueField";

const TEXT_MODES = ["plain", "escaped"] as const;
const JSON_MODES = ["plain", "json", "escaped"] as const;

const formatTarget = (target: EditTarget): string | undefined => {
  if (target.type === "string") {
    return undefined;
  }
  return target.type === "list"
    ? i18n.t("keyDetail.types.list.title", { index: target.row.index })
    : formatPreview(getElementName(target));
};

/** Edits a string, the value of a hash field, a list item, or the score of a member. */
export const ValueEditor = (props: ValueEditorOptions): ReactElement => {
  const { openKey, target, value } = props;
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const copyText = useCopyText();
  const editor = useValueEditor(props);
  const { mode, text } = editor.draft;
  const modes = useMemo(
    () => (getDefaultFormat(value) === "json" ? JSON_MODES : TEXT_MODES),
    [value],
  );
  const copyDraft = (): void => copyText(text);
  const subject = (
    <EditorSubject openKey={openKey} type={target.type} elementText={formatTarget(target)} />
  );
  const inputProps = { value: text, onChangeText: editor.changeText, error: editor.inputError };

  return (
    <Screen>
      <EditorHeader title={t(`keyDetail.types.${target.type}.edit`)} onCopyDraft={copyDraft} />
      {editor.conflict ? (
        <ConflictView
          conflict={editor.conflict}
          subject={subject}
          isSaving={editor.isSaving}
          onReload={editor.reloadValue}
          onOverwrite={editor.overwriteValue}
          onKeepEditing={editor.dismissConflict}
        />
      ) : (
        <>
          {/* It scrolls only where the keyboard leaves less than the input's minimum height. */}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-page pt-1"
          >
            {subject}
            {mode === "score" ? (
              <ScoreField
                label={t("keyDetail.form.score")}
                autoFocus
                onSubmitEditing={editor.saveDraft}
                {...inputProps}
              />
            ) : (
              <>
                <SegmentedControl
                  label={t("keyDetail.editor.mode")}
                  options={modes.map((name) => ({
                    value: name,
                    label: t(`keyDetail.editor.modes.${name}`),
                  }))}
                  value={mode}
                  onChange={editor.changeMode}
                />
                <PagedValueField
                  key={mode}
                  hint={mode === "plain" ? undefined : t(`keyDetail.editor.hints.${mode}`)}
                  {...inputProps}
                />
              </>
            )}
          </ScrollView>
          <Footer>
            <EditorErrorBanner error={editor.writeError} onCopyDraft={copyDraft} />
            <Button
              label={t("common.save")}
              isLoading={editor.isSaving}
              isDisabled={!isConnected}
              onPress={editor.saveDraft}
            />
          </Footer>
        </>
      )}
    </Screen>
  );
};
