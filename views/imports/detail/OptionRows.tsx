// The options of a preview. Only those that would change one of its rows are shown.
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../ChoiceRow";
import { ExchangeRateRow } from "./ExchangeRateRow";

import { RowGroup, ToggleRow } from "@/components/ui";
import { CONDITIONS } from "@/constants/conditions";
import { REGIONS } from "@/constants/regions";
import type { CollectionImport, ImportOptions } from "@/hooks/imports/useImports";

interface OptionRowsProps {
  preview: CollectionImport;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function OptionRows({ preview, options, onChange }: OptionRowsProps) {
  const { t } = useTranslation();
  const { missingRegionCount, doubtfulRegionCount, missingConditionCount } = preview;
  const defaultRegionCount =
    missingRegionCount + (options.replacesDoubtfulRegions ? doubtfulRegionCount : 0);

  return (
    <RowGroup>
      {preview.hasAmounts && preview.currency === null && (
        <ExchangeRateRow currency={null} options={options} onChange={onChange} />
      )}
      {doubtfulRegionCount > 0 && (
        <ToggleRow
          label={t("imports.options.replacesRegions", { region: options.defaultRegion })}
          hint={t("imports.options.replacesRegionsHint", { count: doubtfulRegionCount })}
          value={options.replacesDoubtfulRegions}
          onChange={(replacesDoubtfulRegions) => onChange({ replacesDoubtfulRegions })}
        />
      )}
      {defaultRegionCount > 0 && (
        <ChoiceRow
          title={t("imports.options.region")}
          subtitle={t("imports.options.appliesTo", { count: defaultRegionCount })}
          options={REGIONS.map((value) => ({ value, label: value }))}
          value={options.defaultRegion}
          onChange={(defaultRegion) => onChange({ defaultRegion })}
        />
      )}
      {missingConditionCount > 0 && (
        <ChoiceRow
          title={t("imports.options.condition")}
          subtitle={t("imports.options.appliesTo", { count: missingConditionCount })}
          options={CONDITIONS.map((value) => ({ value, label: t(`common.conditions.${value}`) }))}
          value={options.defaultCondition}
          onChange={(defaultCondition) => onChange({ defaultCondition })}
        />
      )}
      {preview.rows.some(({ status }) => status === "unmatched") && (
        <ToggleRow
          label={t("imports.options.keepsUnmatched")}
          hint={t("imports.options.keepsUnmatchedHint")}
          value={options.keepsUnmatched}
          onChange={(keepsUnmatched) => onChange({ keepsUnmatched })}
        />
      )}
      <ToggleRow
        label={t("imports.options.skipsOwned")}
        hint={t("imports.options.skipsOwnedHint")}
        value={options.skipsOwned}
        onChange={(skipsOwned) => onChange({ skipsOwned })}
      />
    </RowGroup>
  );
}
