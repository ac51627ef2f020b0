// The consoles of the catalog, kept on the phone so that pickers work offline.
import { useMemo } from "react";

import { api } from "@/stores/api";
import { persistedQueryOptions } from "@/stores/queryClient";

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useConsoles() {
  return api.useQuery(
    "get",
    "/consoles",
    {},
    { ...persistedQueryOptions, staleTime: STALE_TIME_MS },
  );
}

/** The options of a console picker, which also finds "Mega Drive" from "Genesis". */
export function useConsoleOptions() {
  const consoles = useConsoles().data?.items;
  return useMemo(
    () =>
      (consoles ?? []).map(({ id, name, shortName, manufacturer, aliases }) => ({
        value: id,
        label: name,
        detail: manufacturer,
        keywords: [id, shortName, manufacturer, name.replace(/\W/g, ""), ...aliases],
      })),
    [consoles],
  );
}
