import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  useKeyBrowser,
  useKeyBrowserState,
} from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { IconButton } from "components/ui/IconButton";
import { SearchField } from "components/ui/SearchField";
import { useAppNavigation } from "hooks/useAppNavigation";
import { useIsCompactWidth } from "hooks/useIsCompactWidth";
import { useConnection, useIsConnected } from "hooks/useSession";
import { DEFAULT_PATTERN } from "stores/keyBrowserStore";

const SEARCH_DEBOUNCE_MS = 500;

export const PatternBar = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isReadOnly } = useConnection();
  const isCompactWidth = useIsCompactWidth();
  const isConnected = useIsConnected();
  const { pattern, setPattern, refresh } = useKeyBrowserState("pattern", "setPattern", "refresh");
  const isRefreshing = useKeyBrowser((state) => state.activity === "refreshing");
  /** The typed text, until it has been searched. An empty field stays empty while it is edited. */
  const [draft, setDraft] = useState<string>();
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const text = draft ?? pattern;
  const hasClearButton = !isCompactWidth && text !== DEFAULT_PATTERN && text !== "";

  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  const submitPattern = (newPattern: string): void => {
    clearTimeout(debounceTimer.current);
    setDraft(newPattern === "" ? "" : undefined);
    void setPattern(newPattern);
  };

  const handleChangeText = (newText: string): void => {
    setDraft(newText);
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => submitPattern(newText), SEARCH_DEBOUNCE_MS);
  };

  return (
    <View className="flex-row items-center gap-2 px-page">
      <SearchField
        className="flex-1"
        label={t("keyBrowser.pattern")}
        placeholder={DEFAULT_PATTERN}
        value={text}
        selectTextOnFocus
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitPattern(text)}
        trailing={
          <View className="flex-row">
            {hasClearButton && (
              <IconButton
                icon={X}
                label={t("keyBrowser.clearPattern")}
                onPress={() => submitPattern("")}
              />
            )}
            <IconButton
              icon={RefreshCw}
              label={t("keyBrowser.refresh")}
              isDisabled={!isConnected || isRefreshing}
              onPress={() => void refresh()}
            />
          </View>
        }
      />
      {!isReadOnly && (
        <IconButton
          variant="accent"
          icon={Plus}
          label={t("keyBrowser.newKey")}
          onPress={() => navigation.navigate("NewKey")}
        />
      )}
    </View>
  );
};
