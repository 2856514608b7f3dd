import ChevronDown from "lucide-react-native/icons/chevron-down";
import Layers from "lucide-react-native/icons/layers";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useKeyBrowserState } from "components/screens/KeyBrowserScreen/hooks/useKeyBrowser";
import { Chip } from "components/ui/Chip";
import { IconTile } from "components/ui/Icon";
import { ListGroup } from "components/ui/ListGroup";
import { OptionRow } from "components/ui/ListRow";
import { Sheet } from "components/ui/Sheet";
import { type KeyTypeAppearance, getKeyTypeAppearance } from "components/ui/keyTypeAppearance";
import { KEY_TYPES, type KeyType } from "redis/commands/keyTypes";

export const TypeFilter = (): ReactElement => {
  const { t } = useTranslation();
  const { typeFilter, setTypeFilter } = useKeyBrowserState("typeFilter", "setTypeFilter");
  const [isOpen, setIsOpen] = useState(false);

  const getAppearance = (type: KeyType | undefined): KeyTypeAppearance =>
    type
      ? getKeyTypeAppearance(type)
      : { icon: Layers, tone: "gray", label: t("keyBrowser.allTypes") };
  const current = getAppearance(typeFilter);

  const renderOption = (type: KeyType | undefined): ReactElement => {
    const { icon, tone, label } = getAppearance(type);
    return (
      <OptionRow
        key={label}
        title={label}
        leading={<IconTile icon={icon} tone={tone} size="small" />}
        isSelected={type === typeFilter}
        onPress={() => {
          setIsOpen(false);
          void setTypeFilter(type);
        }}
      />
    );
  };

  return (
    <>
      <Chip
        label={current.label}
        accessibleName={t("keyBrowser.typeFilter.open", { type: current.label })}
        tone={typeFilter && current.tone}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("keyBrowser.typeFilter.title")}
      >
        <ListGroup>{[undefined, ...KEY_TYPES].map(renderOption)}</ListGroup>
      </Sheet>
    </>
  );
};
