// A rating out of five: `Stars` shows one, `StarPicker` asks for one.
import { XStack } from "@tamagui/stacks";
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

import { useFormat } from "@/locales/useFormat";

const STAR_COUNTS = [1, 2, 3, 4, 5];

function getStarIcon(rating: number, starCount: number): IconName {
  if (rating >= starCount - 0.25) return "star";
  return rating >= starCount - 0.75 ? "star-half" : "star-outline";
}

export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  const { t } = useTranslation();
  const ratingText = useFormat().formatNumber(rating, Number.isInteger(rating) ? 0 : 1);
  return (
    <XStack
      accessible
      role="img"
      aria-label={t("common.stars.rating", { rating: ratingText })}
      gap={1}
    >
      {STAR_COUNTS.map((count) => (
        <Icon key={count} name={getStarIcon(rating, count)} size={size} color="accent" />
      ))}
    </XStack>
  );
}

export function StarPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (count: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <XStack role="radiogroup" justifyContent="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t("common.stars.choice", { count })}
          onPress={() => onChange(count)}
          padding={6}
        >
          <Icon name={getStarIcon(value, count)} size={36} color="accent" />
        </Touchable>
      ))}
    </XStack>
  );
}
