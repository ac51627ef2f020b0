// The menu that a long press on a copy opens.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { findSaleBlocker, useCopyActions } from "../useCopyActions";

import { ActionMenu } from "@/components/ui";
import type { OwnedCopy } from "@/sync/types";

interface CopyMenuProps {
  copy: OwnedCopy;
  isOpen: boolean;
  onClose: () => void;
}

export function CopyMenu({ copy, ...menuProps }: CopyMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buildSaleAction, editCopy, deleteCopy } = useCopyActions();
  return (
    <ActionMenu
      {...menuProps}
      title={copy.game.title}
      actions={[
        ...(findSaleBlocker(copy) ? [] : [buildSaleAction(copy)]),
        { icon: "create-outline", label: t("common.edit"), onPress: () => editCopy(copy) },
        {
          icon: "add-circle-outline",
          label: t("collection.actions.addAnother"),
          onPress: () => navigation.navigate("CopyForm", { gameId: copy.gameId }),
        },
        {
          icon: "trash-outline",
          label: t("common.delete"),
          isDestructive: true,
          onPress: () => void deleteCopy(copy),
        },
      ]}
    />
  );
}
