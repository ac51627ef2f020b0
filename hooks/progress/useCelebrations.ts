// The achievements to celebrate now. Each is reported as seen as soon as it is returned.
import { useEffect, useState } from "react";

import type { Schemas } from "@/api/types";
import { api } from "@/stores/api";

const CELEBRATION_DURATION_MS = 4000;

export function useCelebrations(): Schemas["CelebrationResponse"][] {
  const { data } = api.useQuery("get", "/progress/celebrations");
  const { mutate: markSeen } = api.useMutation("post", "/progress/celebrations/seen");
  const [batch, setBatch] = useState<Schemas["CelebrationResponse"][]>([]);
  // Ids only grow, so this keeps a cached or unacknowledged item from being shown again.
  const [lastShownId, setLastShownId] = useState(0);

  const newItems = data?.items.filter(({ id }) => id > lastShownId) ?? [];
  if (batch.length === 0 && newItems.length > 0) {
    setBatch(newItems);
    setLastShownId(Math.max(...newItems.map(({ id }) => id)));
  }

  useEffect(() => {
    if (batch.length === 0) return;
    markSeen({ body: { ids: batch.map(({ id }) => id) } });
    const timer = setTimeout(() => setBatch([]), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [batch, markSeen]);

  return batch;
}
