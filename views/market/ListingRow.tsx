// A listing on one line, with its status and price. It opens the listing.
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListingStatusTag } from "./ListingTags";

import type { Schemas } from "@/api/types";
import { GameRow } from "@/components/GameRow";
import { Text } from "@/components/ui";
import { useFormat } from "@/locales/useFormat";

interface ListingRowProps {
  listing: Pick<Schemas["ListingResponse"], "id" | "price" | "status">;
  game: Schemas["GameResponse"];
  /** Shown before the status. */
  tag?: ReactNode;
}

export function ListingRow({ listing, game, tag }: ListingRowProps) {
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  return (
    <GameRow
      game={game}
      tags={
        <>
          {tag}
          <ListingStatusTag status={listing.status} />
        </>
      }
      trailing={
        <Text bold numeric>
          {formatPrice(listing.price)}
        </Text>
      }
      onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
    />
  );
}
