// Holds the decision that a moderator is explaining, and renders its sheet.
import { useState, type ReactNode } from "react";

import { DecisionSheet, type DecisionPrompt } from "./DecisionSheet";

/**
 * The prompt is captured when it opens, so a queue that refetches under the sheet cannot change
 * which item is decided. Reopening it for the same `itemId` keeps the text that was typed.
 */
export function useDecisionPrompt(): {
  openPrompt: (itemId: string, prompt: DecisionPrompt) => void;
  promptSheet: ReactNode;
} {
  const [current, setCurrent] = useState<{ itemId: string; prompt: DecisionPrompt } | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openPrompt(itemId: string, prompt: DecisionPrompt) {
    setCurrent({ itemId, prompt });
    setIsOpen(true);
  }

  const promptSheet = current && (
    <DecisionSheet
      key={`${current.itemId}-${current.prompt.key}`}
      prompt={current.prompt}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
  return { openPrompt, promptSheet };
}
