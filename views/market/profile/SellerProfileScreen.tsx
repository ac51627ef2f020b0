// A user's public profile: their rating, their active listings and the ratings they received.
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LISTING_GRID_PROPS } from "../ListingTile";
import { MemberMenu } from "../MemberMenu";
import { PendingScreen } from "../PendingScreen";
import { ProfileSummary, ProfileSummarySkeleton } from "./ProfileSummary";
import { RatingRow } from "./RatingRow";

import type { Schemas } from "@/api/types";
import { EmptyState, PagedList, Screen, SegmentedControl, Skeleton } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useListingFeed } from "@/hooks/market/useListings";
import { useOnlineOnly } from "@/hooks/market/useOnlineOnly";
import { usePublicProfile, useUserRatings } from "@/hooks/market/usePublicProfile";
import { useProfile } from "@/stores/profile";

const TABS = ["listings", "ratings"] as const;

interface TabProps {
  profile: Schemas["PublicProfileResponse"];
  header: ReactNode;
}

function ListingsTab({ profile, header }: TabProps) {
  const { t } = useTranslation();
  const listings = useListingFeed({ sellerId: profile.id });
  const name = profile.displayName;
  const message = t(
    profile.isBlocked ? "market.profile.blockedNotice" : "market.profile.noListingsMessage",
    { name },
  );
  const empty = (
    <EmptyState
      tone="plain"
      icon={profile.isBlocked ? "ban-outline" : "pricetags-outline"}
      title={t("market.profile.noListingsTitle")}
      message={message}
    />
  );
  return <PagedList {...LISTING_GRID_PROPS} query={listings} header={header} empty={empty} />;
}

function RatingsTab({ profile, header }: TabProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useUserRatings(profile.id)}
      header={header}
      getKey={(rating) => rating.id}
      renderItem={(rating) => <RatingRow rating={rating} />}
      empty={
        <EmptyState
          tone="plain"
          icon="star-outline"
          title={t("market.noRating")}
          message={t("market.profile.noRatingsMessage")}
        />
      }
    />
  );
}

function ProfileSkeleton() {
  return (
    <>
      <ProfileSummarySkeleton />
      <Skeleton height={44} borderRadius="$control" />
      {LISTING_GRID_PROPS.skeleton}
    </>
  );
}

export function SellerProfileScreen({ route: { params } }: ScreenProps<"SellerProfile">) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("listings");
  const query = useOnlineOnly(usePublicProfile(params.userId));
  const isOwn = useProfile().id === params.userId;
  const profile = query.data;
  const title = t("market.profile.title");

  if (!profile) return <PendingScreen title={title} query={query} skeleton={<ProfileSkeleton />} />;

  const tabOptions = TABS.map((value) => ({ value, label: t(`market.profile.tabs.${value}`) }));
  const header = (
    <>
      <ProfileSummary profile={profile} />
      <SegmentedControl
        label={title}
        size="large"
        options={tabOptions}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <Screen
      title={title}
      isScrollable={false}
      actions={!isOwn && <MemberMenu member={profile} isBlocked={profile.isBlocked} />}
    >
      {tab === "listings" ? (
        <ListingsTab profile={profile} header={header} />
      ) : (
        <RatingsTab profile={profile} header={header} />
      )}
    </Screen>
  );
}
