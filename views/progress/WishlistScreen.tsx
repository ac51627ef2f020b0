// The games that the user wishes for, those for sale first. Readable offline.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CountSentence } from "./CountSentence";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import { OwnedTag } from "@/components/OwnedTag";
import { WishSheet } from "@/components/progress/WishSheet";
import {
  EmptyState,
  IconButton,
  ItemList,
  Notice,
  QueryView,
  Screen,
  Tag,
  XStack,
  YStack,
} from "@/components/ui";
import type { ScreenProps } from "@/constants/routes";
import { useWishActions, useWishlist } from "@/hooks/progress/useWishlist";
import { useFormat } from "@/locales/useFormat";
import { useIsOnline } from "@/stores/connection";
import { findMainCondition } from "@/utils/priceHistory";
import { joinDetails } from "@/utils/text";

type Wish = Schemas["WishlistItemResponse"];

function WishTags({ wish: { offer, condition, maxPrice, ownedCount } }: { wish: Wish }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <>
      {offer && (
        <Tag
          tone="blue"
          label={t("progress.wishlist.offer", {
            count: offer.listingCount,
            price: formatPrice(offer.lowestPrice),
          })}
        />
      )}
      {condition && <ConditionTag condition={condition} />}
      {maxPrice !== null && (
        <Tag label={t("progress.wishlist.maxPriceTag", { price: formatPrice(maxPrice) })} />
      )}
      <OwnedTag count={ownedCount} />
    </>
  );
}

export function WishlistScreen({ navigation }: ScreenProps<"Wishlist">) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const isOnline = useIsOnline();
  const wishlist = useWishlist();
  const { saveWish, removeWish } = useWishActions();
  const [editedWish, setEditedWish] = useState<Wish>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wishes = wishlist.data?.items ?? [];
  const offeredWishes = wishes.filter(({ offer }) => offer !== null);
  const otherWishes = wishes.filter(({ offer }) => offer === null);
  const searchAction = {
    label: t("progress.wishlist.search"),
    icon: "search",
    onPress: () => navigation.navigate("CatalogSearch"),
  } as const;

  function editWish(wish: Wish) {
    setEditedWish(wish);
    setIsSheetOpen(true);
  }

  function renderWish(wish: Wish) {
    const { game, offer } = wish;
    const condition = wish.condition ?? findMainCondition(game.prices);
    const price = condition && game.prices[condition];
    const estimate = price && t("progress.wishlist.estimate", { price: formatPrice(price) });
    const route = offer && isOnline ? "GameListings" : "GameDetail";
    return (
      <XStack alignItems="center" paddingRight={12}>
        <YStack flex={1}>
          <GameRow
            game={game}
            subtitle={joinDetails(game.consoleShortName, game.region, estimate)}
            tags={<WishTags wish={wish} />}
            trailing={null}
            onPress={() => navigation.navigate(route, { gameId: game.id })}
          />
        </YStack>
        <IconButton
          icon="options-outline"
          backgroundColor="$tile"
          label={t("progress.wishlist.editGame", { title: game.title })}
          onPress={() => editWish(wish)}
        />
      </XStack>
    );
  }

  const header = wishes.length > 0 && (
    <>
      {!isOnline && (
        <Notice icon="cloud-offline-outline" message={t("progress.wishlist.offline")} />
      )}
      <CountSentence
        text={t("progress.wishlist.sentence", {
          count: offeredWishes.length,
          games: t("progress.gameCount", { count: wishes.length }),
        })}
      />
    </>
  );
  return (
    <Screen
      title={t("progress.wishlist.title")}
      actions={wishes.length > 0 && <IconButton {...searchAction} />}
      isScrollable={false}
    >
      <ItemList
        items={[...offeredWishes, ...otherWishes]}
        header={header}
        getKey={({ game }) => game.id}
        renderItem={renderWish}
        onRefresh={wishlist.refetch}
        empty={
          <QueryView query={wishlist}>
            {() => (
              <EmptyState
                icon="heart"
                title={t("progress.wishlist.emptyTitle")}
                message={t("progress.wishlist.emptyMessage")}
                action={searchAction}
              />
            )}
          </QueryView>
        }
      />
      {editedWish && (
        <WishSheet
          isOpen={isSheetOpen}
          wish={editedWish}
          onClose={() => setIsSheetOpen(false)}
          onSave={(criteria) => saveWish(editedWish.game.id, criteria)}
          onRemove={removeWish}
        />
      )}
    </Screen>
  );
}
