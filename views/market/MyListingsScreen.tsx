// The user's own listings: open, sold and withdrawn.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListingRow } from "./ListingRow";
import { SellPrompt } from "./SellPrompt";

import { getThumbnailUrl } from "@/api/media";
import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { PagedList, Screen, SegmentedControl } from "@/components/ui";
import { useOwnListings } from "@/hooks/market/useListings";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";

const TABS = ["open", "sold", "withdrawn"] as const;

type Tab = (typeof TABS)[number];

const STATUSES_BY_TAB: Record<Tab, Schemas["ListingStatus"][]> = {
  open: ["active", "reserved", "hidden"],
  sold: ["sold"],
  withdrawn: ["withdrawn"],
};

/** Shows the listing's own photo and condition, which tell two copies of a game apart. */
function OwnListingRow({ listing }: { listing: Schemas["ListingResponse"] }) {
  const {
    game,
    region,
    photoUrls: [photoUrl],
  } = listing;
  const thumbnailUrl = photoUrl ? getThumbnailUrl(photoUrl) : game.thumbnailUrl;
  return (
    <ListingRow
      listing={listing}
      game={{ ...game, region, thumbnailUrl }}
      tag={<ConditionTag {...listing} />}
    />
  );
}

export function MyListingsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>("open");
  const listings = useOnlineOnly(useOwnListings(STATUSES_BY_TAB[tab]));
  const title = t("market.ownListings.title");
  const tabOptions = TABS.map((value) => ({ value, label: t(`market.ownListings.tabs.${value}`) }));
  return (
    <Screen title={title} isScrollable={false}>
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
