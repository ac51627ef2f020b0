// The queue of achievements to celebrate. Each is reported as seen once it has been shown in full.
import { useEffect, useMemo, useState } from "react";

import type { Schemas } from "@/api/types";
import { api } from "@/stores/api";

const CELEBRATION_DURATION_MS = 3000;
// A longer queue, as after an import, is shown as one group.
const MAX_SEQUENCE_LENGTH = 3;
const KIND_RANKS = { set: 0, level: 1, badge: 2 };

type Celebration = Schemas["CelebrationResponse"];

function chooseNextGroup(queue: Celebration[]): Celebration[] {
  const ranked = [...queue].sort(
    (first, second) => KIND_RANKS[first.kind] - KIND_RANKS[second.kind],
  );
  return ranked.length > MAX_SEQUENCE_LENGTH ? ranked : ranked.slice(0, 1);
}

/** Returns the achievements to show now, the most important first; none while `isPaused`. */
export function useCelebrations(isPaused: boolean): Celebration[] {
  const queue = api.useQuery("get", "/progress/celebrations").data?.items;
  const { mutate: markSeen } = api.useMutation("post", "/progress/celebrations/seen");
  // Keeps a cached or unacknowledged item from being shown again.
  const [shownIds, setShownIds] = useState<number[]>([]);
  const group = useMemo(
    () =>
      queue && !isPaused ? chooseNextGroup(queue.filter(({ id }) => !shownIds.includes(id))) : [],
    [queue, isPaused, shownIds],
  );

  useEffect(() => {
    if (group.length === 0) return;
    const timer = setTimeout(() => {
      const ids = group.map(({ id }) => id);
      setShownIds((previousIds) => [...previousIds, ...ids]);
      markSeen({ body: { ids } });
    }, CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [group, markSeen]);

  return group;
}
