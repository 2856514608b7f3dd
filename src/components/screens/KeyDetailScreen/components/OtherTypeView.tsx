import Box from "lucide-react-native/icons/box";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Footer } from "components/layout/Footer";
import { useOpenTerminal } from "components/screens/KeyDetailScreen/hooks/useOpenTerminal";
import { Button } from "components/ui/Button";

import { NoticeCard } from "./NoticeCard";
import type { ContentViewProps } from "./contentViewProps";

export const OtherTypeView = ({
  typeName,
  header,
  notice,
}: ContentViewProps & { typeName: string }): ReactElement => {
  const { t } = useTranslation();
  const openTerminal = useOpenTerminal();
  return (
    <>
      <ScrollView contentContainerClassName="px-page">
        {header}
        <NoticeCard
          icon={Box}
          title={t("keyDetail.otherType.title")}
          message={t("keyDetail.otherType.message", { typeName })}
        />
      </ScrollView>
      <Footer>
        {notice}
        <Button icon={SquareTerminal} label={t("keyDetail.openTerminal")} onPress={openTerminal} />
      </Footer>
    </>
  );
};
