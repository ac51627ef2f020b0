// The queue of suspended sellers' payouts, each of which is released or refunded to the buyer.
import { useTranslation } from "react-i18next";

import type { DecisionPrompt } from "./DecisionSheet";
import { OrderEvidence } from "./OrderEvidence";
import { ReviewQueue } from "./ReviewQueue";

import type { Schemas } from "@/api/types";
import { Card, Text } from "@/components/ui";
import { decidePayout } from "@/hooks/moderation/decisions";
import { usePayoutQueue } from "@/hooks/moderation/useQueues";
import { useFormat } from "@/locales/useFormat";
import { joinDetails } from "@/utils/text";

function getPrompts({ order }: Schemas["HeldPayoutResponse"]): DecisionPrompt[] {
  return [
    {
      key: "refund_payout",
      variant: "danger",
      sendRequest: (explanation) => decidePayout(order.id, { isReleased: false, explanation }),
    },
    {
      key: "release_payout",
      variant: "success",
      sendRequest: (explanation) => decidePayout(order.id, { isReleased: true, explanation }),
    },
  ];
}

export function PayoutReviewScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <ReviewQueue
      queue="payouts"
      query={usePayoutQueue()}
      getId={({ order }) => order.id}
      describeItem={({ order }) => joinDetails(order.game.title, order.seller?.displayName)}
      getPrompts={getPrompts}
      renderItem={({ order, amount }) => (
        <>
          <Card>
            <Text variant="secondary">{t("moderation.payouts.held")}</Text>
            <Text variant="total" numeric>
              {formatMoney(amount)}
            </Text>
          </Card>
          <OrderEvidence order={order} />
        </>
      )}
    />
  );
}
