// Ranked copies, each of which opens its page.
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Schemas } from "@/api/types";
import { ConditionTag } from "@/components/ConditionTag";
import { GameRow } from "@/components/GameRow";
import { RowGroup } from "@/components/ui";
import { joinDetails } from "@/utils/text";

interface CopyRankingProps {
  copies: Schemas["PortfolioCopy"][];
  /** The figure by which the copies are ranked. */
  renderScore: (copy: Schemas["PortfolioCopy"]) => ReactNode;
}

export function CopyRanking({ copies, renderScore }: CopyRankingProps) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {copies.map((copy) => (
        <GameRow
          key={copy.copyId}
          game={copy.game}
          subtitle={joinDetails(copy.game.consoleShortName, copy.game.region)}
          tags={<ConditionTag {...copy} />}
          trailing={renderScore(copy)}
          onPress={() => navigation.navigate("CopyDetail", { copyId: copy.copyId })}
        />
      ))}
    </RowGroup>
  );
}
