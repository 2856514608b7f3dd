import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { formatKeyName } from "components/keyEditing/keyNameText";
import { formatPreview } from "components/keyEditing/keyText";
import { useAppNavigation } from "hooks/useAppNavigation";
import { type AsyncAction, useAsyncAction } from "hooks/useAsyncAction";
import { useConfirm } from "hooks/useConfirm";
import { useConnection } from "hooks/useSession";
import { useToast } from "hooks/useToast";
import { hasOnlyLastElement } from "redis/commands/collection";
import { getElementName, isCollection } from "services/keyEditing/keyElements";
import type { KeyElement } from "services/keyEditing/keyWrites";
import type { OpenKey } from "stores/OpenKey";

const NAME_BYTE_COUNT = 48;

type DeletionSubject = KeyElement | "key";

interface Deletion extends AsyncAction<[DeletionSubject]> {
  /** Set from the confirmation until the server has replied. */
  pendingSubject: DeletionSubject | undefined;
}

/** Asks, and deletes an element or the whole key. The screen closes when the key is deleted. */
export const useDeletion = (openKey: OpenKey): Deletion => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const connectionName = useConnection().name;
  const isDeleted = useStore(openKey.state, (state) => state.isDeleted);
  const [pendingSubject, setPendingSubject] = useState<DeletionSubject>();

  useEffect(() => {
    if (isDeleted) {
      navigation.popTo("KeyBrowser");
    }
  }, [isDeleted, navigation]);

  const getQuestion = (subject: DeletionSubject): { title: string; message: string } => {
    const { name, key } = openKey.state.getState();
    const keyName = formatKeyName(name, NAME_BYTE_COUNT);
    const location = { keyName, connectionName, databaseIndex: openKey.databaseIndex };
    if (subject === "key") {
      return {
        title: t("keyDetail.deletion.keyTitle", { name: keyName }),
        message: t("keyDetail.deletion.keyMessage", location),
      };
    }
    const isLast = isCollection(key?.content) && hasOnlyLastElement(key.content);
    const elementName = formatPreview(getElementName(subject), NAME_BYTE_COUNT);
    return {
      title: t(`keyDetail.types.${subject.type}.deleteTitle`, { name: elementName }),
      message: t(
        `keyDetail.deletion.${isLast ? "lastElementMessage" : "elementMessage"}`,
        location,
      ),
    };
  };

  const deleteSubject = async (subject: DeletionSubject): Promise<void> => {
    if (!(await confirm({ ...getQuestion(subject), confirmLabel: t("common.delete") }))) {
      return;
    }
    setPendingSubject(subject);
    try {
      await (subject === "key" ? openKey.delete() : openKey.removeElement(subject));
    } finally {
      setPendingSubject(undefined);
    }
    toast.showSuccess(
      subject === "key" || openKey.state.getState().isDeleted
        ? t("keyDetail.deletion.keyDeleted")
        : t(`keyDetail.types.${subject.type}.deleted`),
    );
  };

  const action = useAsyncAction(deleteSubject, (error) => {
    if (!navigation.isFocused()) {
      toast.showError(error);
    }
  });
  return { ...action, pendingSubject };
};
