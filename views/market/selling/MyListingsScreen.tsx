// The user's own listings: open, sold and withdrawn.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListingStatusTag } from "../ListingTags";
import { SellPrompt } from "../SellPrompt";

import { getThumbnailUrl } from "@/api/media";
import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import { Button, PagedList, Screen, SegmentedControl, Text } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useOwnListings } from "@/hooks/market/useListings";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { useFormat } from "@/locales/useFormat";

const TABS = ["open", "sold", "withdrawn"] as const;

type Tab = (typeof TABS)[number];

const STATUSES_BY_TAB: Record<Tab, Schemas["ListingStatus"][]> = {
  open: ["active", "reserved", "hidden"],
  sold: ["sold"],
  withdrawn: ["withdrawn"],
};

/** Shows the listing's own photo and condition, which tell two copies of a game apart. */
function OwnListingRow({ listing }: { listing: Schemas["ListingResponse"] }) {
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const {
    game,
    region,
    photoUrls: [photoUrl],
  } = listing;
  const thumbnailUrl = photoUrl ? getThumbnailUrl(photoUrl) : game.thumbnailUrl;
  return (
    <GameRow
      game={{ ...game, region, thumbnailUrl }}
      tags={
        <>
          <ConditionTag {...listing} />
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

export function MyListingsScreen({ navigation }: ScreenProps<"MyListings">) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>("open");
  const listings = useOnlineOnly(useOwnListings(STATUSES_BY_TAB[tab]));
  const title = t("market.ownListings.title");
  const tabOptions = TABS.map((value) => ({ value, label: t(`market.ownListings.tabs.${value}`) }));
  // The empty state has its own button.
  const sellButton = Boolean(listings.data?.pages[0]?.items.length) && (
    <Button
      icon="add"
      label={t("market.picker.title")}
      onPress={() => navigation.navigate("SellPicker")}
    />
  );
  return (
    <Screen title={title} isScrollable={false} footer={sellButton}>
      <PagedList
        query={listings}
        header={
          <SegmentedControl
            label={title}
            size="large"
            options={tabOptions}
            value={tab}
            onChange={setTab}
          />
        }
        getKey={(listing) => listing.id}
        renderItem={(listing) => <OwnListingRow listing={listing} />}
        empty={
          <SellPrompt
            title={t(`market.ownListings.emptyTitles.${tab}`)}
            message={t("market.ownListings.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
