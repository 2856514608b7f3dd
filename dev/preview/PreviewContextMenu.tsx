import { type ReactElement, useRef, useState } from "react";

import type { ContextMenuAction, ContextMenuProps } from "adapters/DeviceAdapters";
import { ListGroup } from "components/ui/ListGroup";
import { ListRow } from "components/ui/ListRow";
import { Sheet } from "components/ui/Sheet";

/** A sheet in place of the platform's long-press menu, which a browser does not have. */
export const PreviewContextMenu = ({ actions, renderTrigger }: ContextMenuProps): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedAction = useRef<ContextMenuAction>(undefined);

  const runSelectedAction = (): void => {
    selectedAction.current?.onSelect();
    selectedAction.current = undefined;
  };

  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onDismissed={runSelectedAction}
        title="Menu"
      >
        <ListGroup>
          {actions.map((action) => (
            <ListRow
              key={action.title}
              title={action.title}
              color={action.isDestructive ? "red" : "primary"}
              onPress={() => {
                selectedAction.current = action;
                setIsOpen(false);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
};
