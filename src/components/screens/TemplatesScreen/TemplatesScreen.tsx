import { FlashList } from "@shopify/flash-list";
import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { RecordFallback } from "components/RecordFallback";
import { Footer } from "components/layout/Footer";
import { SafeArea } from "components/layout/Screen";
import { ScreenHeader } from "components/layout/ScreenHeader";
import { Button } from "components/ui/Button";
import { EmptyState } from "components/ui/EmptyState";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useAppStores } from "hooks/useAppStores";
import { useSessionStores } from "hooks/useSession";
import { isSavedAsTemplate } from "services/pubSub/templates";

import { TemplateCard } from "./components/TemplateCard";

const CreateButtons = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useStore(useSessionStores().pubSub, (state) => state.publishDraft);
  const isDraftSaved = useStore(useAppStores().templates, ({ value }) =>
    isSavedAsTemplate(draft, value),
  );
  const isDraftEmpty = draft.channel === "" && draft.payload === "";

  return (
    <Footer>
      {!isDraftEmpty && !isDraftSaved && (
        <Button
          variant="secondary"
          icon={BookmarkPlus}
          label={t("pubSub.templates.saveCurrent")}
          onPress={() => navigation.navigate("TemplateEditor", draft)}
        />
      )}
      <Button
        icon={Plus}
        label={t("pubSub.templates.create")}
        onPress={() => navigation.navigate("TemplateEditor")}
      />
    </Footer>
  );
};

const TemplateList = (): ReactElement => {
  const { t } = useTranslation();
  const { value: templates, isLoading, loadError, load } = useStore(useAppStores().templates);

  if (isLoading || loadError) {
    return <RecordFallback loadError={loadError} load={load} />;
  }
  return (
    <>
      {templates.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title={t("pubSub.templates.empty.title")}
          message={t("pubSub.templates.empty.message")}
        />
      ) : (
        <FlashList
          data={templates}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TemplateCard template={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<View className="h-2" />}
        />
      )}
      <CreateButtons />
    </>
  );
};

export const TemplatesScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <SafeArea>
      <ScreenHeader title={t("pubSub.templates.title")} />
      <TemplateList />
    </SafeArea>
  );
};
