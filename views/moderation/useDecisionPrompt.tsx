// Holds the decision that a moderator is explaining, and renders its sheet.
import { useState, type ReactNode } from "react";

import { DecisionSheet, type DecisionPrompt } from "./DecisionSheet";

interface DecidedItem {
  id: string;
  /** Names the item in the sheet, which covers it. */
  description: string;
}

/**
 * The prompt is captured when it opens, so a queue that refetches under the sheet cannot change
 * which item is decided. Reopening it for the same item keeps the text that was typed.
 */
export function useDecisionPrompt(): {
  openPrompt: (item: DecidedItem, prompt: DecisionPrompt) => void;
  promptSheet: ReactNode;
} {
  const [current, setCurrent] = useState<{ item: DecidedItem; prompt: DecisionPrompt } | null>(
    null,
  );
  const [isOpen, setIsOpen] = useState(false);

  function openPrompt(item: DecidedItem, prompt: DecisionPrompt) {
    setCurrent({ item, prompt });
    setIsOpen(true);
  }

  const promptSheet = current && (
    <DecisionSheet
      key={`${current.item.id}-${current.prompt.key}`}
      itemDescription={current.item.description}
      prompt={current.prompt}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
  return { openPrompt, promptSheet };
}
