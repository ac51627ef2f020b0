// The console and region filters of a list of games. A null value filters nothing.
import { useTranslation } from "react-i18next";

import { FilterPill, type Option } from "./ui";

import { REGIONS, type Region } from "@/constants/regions";

interface FilterProps<Value> {
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function ConsoleFilterPill({
  options,
  ...props
}: FilterProps<string> & { options: Option<string>[] }) {
  const { t } = useTranslation();
  const allOptions = [{ value: null, label: t("catalog.filters.allConsoles") }, ...options];
  return (
    <FilterPill<string | null>
      label={t("catalog.fields.console")}
      options={allOptions}
      {...props}
    />
  );
}

export function RegionFilterPill(props: FilterProps<Region>) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t("catalog.filters.allRegions") },
    ...REGIONS.map((value) => ({ value, label: value, detail: t(`catalog.regions.${value}`) })),
  ];
  return (
    <FilterPill<Region | null> label={t("catalog.fields.region")} options={options} {...props} />
  );
}
