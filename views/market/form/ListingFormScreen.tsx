// Loads what prefills the listing form: the draft of a copy, or the listing to edit.
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "../PendingScreen";
import { ListingForm } from "./ListingForm";
import { ListingFormSkeleton } from "./ListingFormSkeleton";

import { MarketClosedState } from "@/components/market/MarketClosedState";
import { EmptyState, Screen } from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useListing } from "@/hooks/market/useListings";
import { useListingDraft, usePublishListing, useUpdateListing } from "@/hooks/market/useSelling";
import { showToast } from "@/stores/toast";

type Navigation = ScreenProps<"ListingForm">["navigation"];

function NewListing({ copyId }: { copyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const query = useListingDraft(copyId);
  const publishListing = usePublishListing(copyId);
  const { data: draft, refetch } = query;
  const title = t("market.form.createTitle");

  // The user comes back from payout setup with one blocker less.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (!draft)
    return <PendingScreen title={title} query={query} skeleton={<ListingFormSkeleton />} />;

  const { listingId, blockers } = draft;
  if (blockers.includes("marketplace_closed")) {
    return (
      <Screen title={title}>
        <MarketClosedState />
      </Screen>
    );
  }
  if (listingId && !publishListing.isSuccess) {
    const action = {
      label: t("market.form.seeListing"),
      onPress: () => navigation.replace("ListingDetail", { listingId }),
    };
    return (
      <Screen title={title}>
        <EmptyState
          icon="pricetags-outline"
          title={t("market.form.alreadyListedTitle")}
          message={t("market.form.alreadyListedMessage")}
          action={action}
        />
      </Screen>
    );
  }
  return (
    <ListingForm
      title={title}
      submitLabel={t("market.form.publish")}
      item={draft}
      initialValues={{
        price: draft.suggestedPrice ?? undefined,
        shippingCost: draft.shippingCost,
        description: draft.description,
      }}
      suggestedPrice={draft.suggestedPrice}
      blockers={blockers}
      hiddenListing={draft.hiddenListing}
      mutation={publishListing}
      onSaved={(listing) => {
        showToast(t("market.form.published"));
        navigation.replace("ListingDetail", { listingId: listing.id });
      }}
    />
  );
}

function EditedListing({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListing(listingId);
  const updateListing = useUpdateListing(listingId);
  const listing = query.data;
  const title = t("market.form.editTitle");

  if (!listing)
    return <PendingScreen title={title} query={query} skeleton={<ListingFormSkeleton />} />;
  return (
    <ListingForm
      title={title}
      submitLabel={t("common.save")}
      item={listing}
      initialValues={{
        price: listing.price,
        shippingCost: listing.shippingCost,
        description: listing.description,
      }}
      suggestedPrice={listing.estimate}
      blockers={[]}
      mutation={updateListing}
      onSaved={() => {
        showToast(t("market.form.saved"));
        navigation.goBack();
      }}
    />
  );
}

export function ListingFormScreen({ route: { params } }: ScreenProps<"ListingForm">) {
  return "listingId" in params ? (
    <EditedListing listingId={params.listingId} />
  ) : (
    <NewListing copyId={params.copyId} />
  );
}
