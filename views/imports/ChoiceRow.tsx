// A row that shows the current choice and opens a sheet of the others.
import { useState } from "react";

import { OptionSheet, Row, type Option } from "@/components/ui";

interface ChoiceRowProps<Value> {
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ subtitle, ...choice }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={choice.title}
        subtitle={subtitle}
        value={choice.options.find(({ value }) => value === choice.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choice} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
