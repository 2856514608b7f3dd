import { type ReactElement, useState } from "react";

import { useRouteParams } from "hooks/useAppNavigation";
import { useSessionStores } from "hooks/useSession";

import { AddElementForm } from "./components/AddElementForm";
import { ValueEditor } from "./components/ValueEditor";

export const KeyEditorScreen = (): ReactElement => {
  const params = useRouteParams("KeyEditor");
  const { keyDetail } = useSessionStores();
  // Read once: the draft stays bound to this key even if Key detail closes beneath the editor.
  const [openKey] = useState(keyDetail.getState().openKey);
  if (!openKey) {
    throw new Error("KeyEditor requires keyDetail.openKey");
  }
  return params.action === "add" ? (
    <AddElementForm openKey={openKey} type={params.type} />
  ) : (
    <ValueEditor openKey={openKey} target={params.target} value={params.value} mode={params.mode} />
  );
};
