import PencilOff from "lucide-react-native/icons/pencil-off";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { FormScreen } from "components/layout/FormScreen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { ErrorBanner } from "components/ui/Banner";
import { ListGroup } from "components/ui/ListGroup";
import { useRouteParams } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { isLoginError } from "services/sessions/Session";

import { AddressFields } from "./components/AddressFields";
import { ColorPicker } from "./components/ColorPicker";
import { EditorFooter } from "./components/EditorFooter";
import { FormTextField, FormToggleRow } from "./components/FormFields";
import { PasteUrlButton } from "./components/PasteUrlButton";
import { SecretField } from "./components/SecretField";
import { SshSection } from "./components/SshSection";
import { TlsSection } from "./components/TlsSection";
import { useNewConnectionForm } from "./hooks/useConnectionForm";
import { useEditorActions } from "./hooks/useEditorActions";

export const ConnectionEditorScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { connections, sessions } = useAppStores();
  const connectionId = useRouteParams("ConnectionEditor")?.connectionId ?? "";
  const connection = useStore(connections, ({ value }) =>
    value.find(({ id }) => id === connectionId),
  );
  const sessionError = useStore(sessions, ({ statuses }) => statuses[connectionId]?.error);
  const form = useNewConnectionForm(connection);
  const actions = useEditorActions(form, connection);
  const hasPassedTest = useStore(actions.store, (state) => state.testReport?.state === "passed");

  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <ScreenHeader
            title={t(connection ? "editor.editTitle" : "editor.newTitle")}
            action={<PasteUrlButton />}
          />
        }
        footer={<EditorFooter {...actions} />}
      >
        {isLoginError(sessionError) && !hasPassedTest && <ErrorBanner error={sessionError} />}
        <FormTextField
          name="name"
          font="text"
          autoCapitalize="sentences"
          placeholder={t("editor.placeholders.name")}
        />
        <AddressFields hostField="host" portField="port" />
        <View className="flex-row gap-2">
          <FormTextField
            name="username"
            className="flex-1"
            placeholder={t("editor.placeholders.optional")}
          />
          <FormTextField name="dbIndex" className="w-[30%]" inputMode="numeric" />
        </View>
        <SecretField
          name="password"
          keepsField="keepsPassword"
          placeholder={t("editor.placeholders.optional")}
        />
        <TlsSection connection={connection} />
        <SshSection connection={connection} />
        <ListGroup>
          <FormToggleRow name="isReadOnly" icon={PencilOff} subtitle={t("editor.hints.readOnly")} />
        </ListGroup>
        <ColorPicker />
      </FormScreen>
    </FormProvider>
  );
};
