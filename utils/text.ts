// Small operations on text that the user sees.

/** Lowercases and removes accents, so that "pokemon" matches "Pokémon". */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Gives "Super Nintendo · PAL · 1994", skipping the parts that are missing. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
