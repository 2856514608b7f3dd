import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useDeletion } from "components/screens/KeyDetailScreen/hooks/useDeletion";
import { useOpenTerminal } from "components/screens/KeyDetailScreen/hooks/useOpenTerminal";
import { ErrorBanner } from "components/ui/Banner";
import { IconButton } from "components/ui/IconButton";
import { hasErrorCode } from "helpers/AppError";
import { useConnection, useIsConnected, useReconnect } from "hooks/useSession";
import type { OpenKey } from "stores/OpenKey";

import { CollectionView } from "./CollectionView";
import { KeyActions } from "./KeyActions";
import { KeyFigures } from "./KeyFigures";
import { KeyTitle } from "./KeyTitle";
import { OtherTypeView } from "./OtherTypeView";
import { RenameSheet } from "./RenameSheet";
import { StringView } from "./StringView";
import { TtlSheet } from "./TtlSheet";
import { UnloadedKeyView } from "./UnloadedKeyView";

export const OpenKeyView = ({ openKey }: { openKey: OpenKey }): ReactElement => {
  const { t } = useTranslation();
  const { name, typeName, key, loadError, runningLoad } = useStore(openKey.state);
  const { isReadOnly } = useConnection();
  const isConnected = useIsConnected();
  const reconnect = useReconnect();
  const openTerminal = useOpenTerminal();
  const deletion = useDeletion(openKey);
  const { pendingSubject } = deletion;
  const [openSheet, setOpenSheet] = useState<"rename" | "ttl">();

  const refreshKey = (): void => {
    deletion.clearError();
    if (isConnected) {
      void openKey.refresh();
    } else {
      // The key reloads as soon as the session is connected.
      reconnect();
    }
  };

  const getErrorAction = (error: Error) => {
    if (hasErrorCode(error, "busy")) {
      return { label: t("keyDetail.terminal"), onPress: openTerminal };
    }
    return error === deletion.error
      ? { label: t("keyDetail.dismiss"), onPress: deletion.clearError }
      : { label: t("common.retry"), onPress: refreshKey };
  };

  const renderKey = (): ReactElement => {
    if (!key) {
      return <UnloadedKeyView openKey={openKey} onRefresh={refreshKey} />;
    }
    const header = (
      <View className="gap-3.5 pb-3.5">
        <KeyTitle name={name} typeName={typeName}>
          {isReadOnly && (
            <IconButton icon={RefreshCw} label={t("keyDetail.refresh")} onPress={refreshKey} />
          )}
        </KeyTitle>
        <KeyFigures openKey={openKey} loadedKey={key} />
        {!isReadOnly && (
          <KeyActions
            isRefreshing={runningLoad === "key"}
            isDeleting={pendingSubject === "key"}
            onRename={() => setOpenSheet("rename")}
            onEditTtl={() => setOpenSheet("ttl")}
            onRefresh={refreshKey}
            onDelete={() => deletion.run("key")}
          />
        )}
      </View>
    );
    // The session's own banner explains a load that failed with the connection.
    const error = deletion.error ?? (isConnected ? loadError : undefined);
    const notice = error && <ErrorBanner error={error} action={getErrorAction(error)} />;

    switch (key.content.type) {
      case "string":
        return <StringView value={key.content.value} header={header} notice={notice} />;
      case "other":
        return <OtherTypeView typeName={typeName ?? ""} header={header} notice={notice} />;
      default:
        return (
          <CollectionView
            key={key.content.type}
            openKey={openKey}
            collection={key.content}
            header={header}
            notice={notice}
            deletingRow={pendingSubject === "key" ? undefined : pendingSubject?.row}
            onDelete={deletion.run}
          />
        );
    }
  };

  const sheetProps = { openKey, onClose: () => setOpenSheet(undefined) };
  return (
    <View className="flex-1 bg-page">
      {renderKey()}
      <RenameSheet isOpen={openSheet === "rename"} {...sheetProps} />
      <TtlSheet isOpen={openSheet === "ttl"} {...sheetProps} />
    </View>
  );
};
