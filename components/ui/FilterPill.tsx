// A pill that shows the chosen option and opens the sheet of options.
import { useState } from "react";

import { OptionSheet, type Option } from "./OptionSheet";
import { Pill } from "./Pill";

interface FilterPillProps<Value> {
  /** The sheet's title, and the pill's text while nothing is chosen. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** For a filter that can be removed, list an option such as "Toutes" whose value is null. */
export function FilterPill<Value>({ label, options, value, onChange }: FilterPillProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption =
    value === null ? undefined : options.find((option) => option.value === value);

  return (
    <>
      <Pill
        label={selectedOption?.label ?? label}
        isActive={selectedOption !== undefined}
        hasChevron
        hint={selectedOption && label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
