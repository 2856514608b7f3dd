import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "components/ui/ListGroup";
import { ToggleRow } from "components/ui/ListRow";
import type { EditableText } from "helpers/value/editableText";

interface EscapesToggleProps {
  encoding: EditableText["encoding"];
  onChange: (encoding: EditableText["encoding"]) => void;
}

export const EscapesToggle = ({ encoding, onChange }: EscapesToggleProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ToggleRow
        title={t("keyDetail.form.escapes")}
        subtitle={t("keyDetail.form.escapesHint")}
        isOn={encoding === "escaped"}
        onChange={(isOn) => onChange(isOn ? "escaped" : "plain")}
      />
    </ListGroup>
  );
};
