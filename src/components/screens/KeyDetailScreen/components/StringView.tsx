import Pencil from "lucide-react-native/icons/pencil";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ValueViewer } from "components/ValueViewer/ValueViewer";
import type { ValueFormat } from "components/ValueViewer/valueFormat";
import { Footer } from "components/layout/Footer";
import { useOpenEditor } from "components/screens/KeyDetailScreen/hooks/useOpenEditor";
import { Button } from "components/ui/Button";
import { ButtonRow } from "components/ui/ButtonRow";
import { useConnection, useIsConnected } from "hooks/useSession";
import { type BulkString, getRetainedBytes } from "redis/reply";
import { isComplete } from "services/keyEditing/keyElements";

import { CopyValueButton } from "./CopyValueButton";
import type { ContentViewProps } from "./contentViewProps";

export const StringView = ({
  value,
  header,
  notice,
}: ContentViewProps & { value: BulkString }): ReactElement => {
  const { t } = useTranslation();
  const { isReadOnly } = useConnection();
  const isConnected = useIsConnected();
  const openEditor = useOpenEditor();
  const [format, setFormat] = useState<ValueFormat>();

  return (
    <>
      <View className="flex-1 px-page">
        <ValueViewer value={value} header={header} onFormatChange={setFormat} />
      </View>
      <Footer>
        {notice}
        <ButtonRow>
          <CopyValueButton value={value} />
          {!isReadOnly && (
            <Button
              icon={Pencil}
              label={t("common.edit")}
              isDisabled={!isComplete(value) || !isConnected}
              onPress={() =>
                openEditor({ target: { type: "string" }, value: getRetainedBytes(value) }, format)
              }
            />
          )}
        </ButtonRow>
      </Footer>
    </>
  );
};
