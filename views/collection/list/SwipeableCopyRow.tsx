// A copy in the collection list. Swiping it left offers to sell, edit or delete it.
import { useTranslation } from "react-i18next";

import { CopyRow, type CopyItemProps } from "../CopyRow";
import { findSaleBlocker, useCopyActions } from "../useCopyActions";

import { SwipeableRow, type SwipeAction } from "@/components/ui";

export function SwipeableCopyRow(props: CopyItemProps) {
  const { t } = useTranslation();
  const { buildSaleAction, editCopy, deleteCopy } = useCopyActions();
  const { copy } = props;
  const saleAction: SwipeAction = {
    ...buildSaleAction(copy),
    label: t(
      copy.listingId ? "collection.actions.showListingShort" : "collection.actions.sellShort",
    ),
    tone: "orange",
  };
  return (
    <SwipeableRow
      itemId={copy.id}
      actions={[
        ...(findSaleBlocker(copy) ? [] : [saleAction]),
        {
          icon: "create-outline",
          label: t("common.edit"),
          tone: "blue",
          onPress: () => editCopy(copy),
        },
        {
          icon: "trash-outline",
          label: t("common.delete"),
          tone: "red",
          isDestructive: true,
          onPress: () => void deleteCopy(copy),
        },
      ]}
    >
      <CopyRow {...props} />
    </SwipeableRow>
  );
}
