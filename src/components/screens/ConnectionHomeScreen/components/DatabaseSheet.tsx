import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useDatabaseList } from "components/screens/ConnectionHomeScreen/hooks/useDatabaseList";
import { ErrorBanner } from "components/ui/Banner";
import { Chip } from "components/ui/Chip";
import { Sheet, type SheetProps } from "components/ui/Sheet";
import { Text } from "components/ui/Text";
import { TextField } from "components/ui/TextField";
import { useAsyncAction } from "hooks/useAsyncAction";
import { useSessionStatus, useSessionStores } from "hooks/useSession";

interface DatabaseOptionProps {
  index: number;
  keyCount: number | undefined;
  onSelect: (index: number) => void;
}

const DatabaseOption = ({ index, keyCount, onSelect }: DatabaseOptionProps): ReactElement => {
  const { t } = useTranslation();
  const isSelected = useSessionStatus(({ currentDb }) => currentDb === index);
  const emptyText = keyCount === 0 ? t("home.databases.empty") : " ";
  return (
    <View className="w-1/3 p-1">
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        className={clsx(
          "grow rounded-input px-2.5 py-2 active:opacity-60",
          isSelected ? "bg-violet-tint" : "bg-card",
        )}
      >
        <Text variant="bodyStrong" color={isSelected ? "violet" : "primary"}>
          {t("common.database", { index })}
        </Text>
        <Text variant="caption" color={keyCount ? "primary" : "secondary"} figures="tabular">
          {keyCount ? t("home.databases.keyCount", { count: keyCount }) : emptyText}
        </Text>
      </Pressable>
    </View>
  );
};

const IndexField = ({ onSelect }: Pick<DatabaseOptionProps, "onSelect">): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [isInvalid, setIsInvalid] = useState(false);

  const submitIndex = (): void => {
    const isValid = /^\d{1,9}$/.test(text.trim());
    setIsInvalid(!isValid);
    if (isValid) {
      onSelect(Number(text));
    }
  };

  return (
    <TextField
      label={t("home.databases.index")}
      keyboardType="number-pad"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitIndex}
      error={isInvalid ? t("home.databases.invalidIndex") : undefined}
      trailing={
        <Chip
          tone="violet"
          label={t("home.databases.switch")}
          onPress={submitIndex}
          className="mr-1"
        />
      }
    />
  );
};

const DatabaseChoices = ({ onSwitched }: { onSwitched: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { session } = useSessionStores();
  const { databases, isPartial } = useDatabaseList();
  const selection = useAsyncAction(async (index: number) => {
    await session.selectDatabase(index);
    onSwitched();
  });

  return (
    <>
      <ErrorBanner error={selection.error} />
      {isPartial && <IndexField onSelect={selection.run} />}
      <View
        role="radiogroup"
        aria-label={t("home.databases.title")}
        className="-m-1 flex-row flex-wrap"
      >
        {databases.map((database) => (
          <DatabaseOption key={database.index} {...database} onSelect={selection.run} />
        ))}
      </View>
    </>
  );
};

export const DatabaseSheet = ({
  isOpen,
  onClose,
}: Pick<SheetProps, "isOpen" | "onClose">): ReactElement => {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("home.databases.title")}>
      <DatabaseChoices onSwitched={onClose} />
    </Sheet>
  );
};
