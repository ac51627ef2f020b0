// The time left to pay for a reserved game.
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon, Text, XStack } from "@/components/ui";

const TICK_MS = 1000;

interface ReservationTimerProps {
  /** By the server's clock, so that a phone set to the wrong time still counts right. */
  remainingSeconds: number;
  receivedAt: number;
}

export function ReservationTimer({ remainingSeconds, receivedAt }: ReservationTimerProps) {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.max(0, Math.floor((now - receivedAt) / 1000));
  const seconds = Math.max(0, remainingSeconds - elapsedSeconds);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
  return (
    <XStack role="timer" alignItems="center" justifyContent="center" gap={6} paddingBottom={6}>
      <Icon name="timer-outline" size={16} color="link" />
      <Text variant="secondary" color="$link" bold numeric textAlign="center" flexShrink={1}>
        {t("orders.checkout.timeLeft", { time })}
      </Text>
    </XStack>
  );
}
