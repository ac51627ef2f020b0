// A titled group of facts about a file, each with its icon.
import type { ComponentProps } from "react";

import { IconCircle, Row, RowGroup, SectionHeader } from "@/components/ui";

interface Fact extends ComponentProps<typeof IconCircle> {
  title: string;
  hint: string;
}

export function FactList({ title, facts }: { title: string; facts: Fact[] }) {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {facts.map((fact) => (
          <Row
            key={fact.title}
            leading={<IconCircle icon={fact.icon} tone={fact.tone} />}
            title={fact.title}
            subtitle={fact.hint}
          />
        ))}
      </RowGroup>
    </>
  );
}
