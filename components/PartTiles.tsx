// Which of the box, the manual and the game itself are included.
import { useTranslation } from "react-i18next";

import { Icon, Text, XStack } from "./ui";

const PARTS = ["box", "manual", "media"] as const;

type Part = (typeof PARTS)[number];

function PartTile({ part, isIncluded }: { part: Part; isIncluded: boolean }) {
  const { t } = useTranslation();
  const name = t(`market.listing.parts.${part}`);
  const label = t(isIncluded ? "market.listing.partIncluded" : "market.listing.partMissing", {
    part: name,
  });
  return (
    <XStack
      accessible
      role="img"
      aria-label={label}
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={5}
      padding={9}
      borderRadius="$control"
      backgroundColor={isIncluded ? "$greenTint" : "$tile"}
    >
      <Icon
        name={isIncluded ? "checkmark" : "close"}
        size={16}
        color={isIncluded ? "gain" : "textSecondary"}
      />
      <Text fontSize={14} color={isIncluded ? "$text" : "$textSecondary"}>
        {name}
      </Text>
    </XStack>
  );
}

export function PartTiles({ completion }: { completion: Record<Part, boolean> }) {
  return (
    <XStack gap={8} flexWrap="wrap">
      {PARTS.map((part) => (
        <PartTile key={part} part={part} isIncluded={completion[part]} />
      ))}
    </XStack>
  );
}
