// A sheet of actions. List a destructive action last.
import type { IconName } from "./Icon";
import { Row } from "./Row";
import { SheetRows } from "./RowGroup";
import { Sheet } from "./Sheet";
import { useActionAfterClose } from "./useActionAfterClose";

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: MenuAction[];
}

/** An action runs once the menu has closed, so it can open a dialog or a picker: keep the menu mounted. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  const { closeWithAction, onClosed } = useActionAfterClose(sheetProps.onClose);

  return (
    <Sheet {...sheetProps} onClosed={onClosed}>
      <SheetRows>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            icon={action.icon}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => closeWithAction(action.onPress)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
