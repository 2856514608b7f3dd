import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ErrorBanner } from "components/ui/Banner";
import { Button } from "components/ui/Button";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow } from "components/ui/ListRow";
import { Sheet } from "components/ui/Sheet";
import { formatCount } from "helpers/format";
import { useConnection } from "hooks/useSession";
import type { DeleteResult } from "services/keys/bulkDelete";
import type { DeletePlan } from "stores/bulkDeleteStore";

const COUNT_NAMES = [
  "deletedCount",
  "missingCount",
  "failedCount",
  "unknownCount",
  "remainingCount",
] as const;

interface DeleteResultSheetProps {
  plan: DeletePlan;
  result: DeleteResult;
  onDismissed: () => void;
}

/** Accounts for every key of a deletion that did not delete them all. */
export const DeleteResultSheet = (props: DeleteResultSheetProps): ReactElement => {
  const { plan, result, onDismissed } = props;
  const { t } = useTranslation();
  const { name: connection } = useConnection();
  const [isOpen, setIsOpen] = useState(true);
  const { deletedCount } = result;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onDismissed={onDismissed}
      icon={Trash}
      tone="amber"
      title={t("keyBrowser.bulkDelete.resultTitle", { deletedCount, count: plan.names.length })}
      subtitle={t("keyBrowser.bulkDelete.location", { index: plan.databaseIndex, connection })}
    >
      <ListGroup>
        {COUNT_NAMES.filter((countName) => result[countName] > 0).map((countName) => (
          <ListRow
            key={countName}
            title={t(`keyBrowser.bulkDelete.counts.${countName}`)}
            value={formatCount(result[countName])}
          />
        ))}
      </ListGroup>
      <ErrorBanner error={result.refusal} />
      {result.unknownCount > 0 ? (
        <Banner
          tone="amber"
          title={t("keyBrowser.bulkDelete.interruptedTitle")}
          message={t("keyBrowser.bulkDelete.interruptedMessage")}
        />
      ) : (
        <ErrorBanner error={result.error} />
      )}
      <Button label={t("keyBrowser.bulkDelete.done")} onPress={() => setIsOpen(false)} />
    </Sheet>
  );
};
