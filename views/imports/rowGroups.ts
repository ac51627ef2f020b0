// Sorts the rows of a preview into the groups that its summary shows.
import type { ImportRowGroup } from "@/constants/routes/imports";
import type { ImportRow } from "@/hooks/imports/useImports";

/** A doubtful row, or one that cannot be kept until its console is known. */
export function needsReview({ status, consoleId }: ImportRow): boolean {
  return status === "ambiguous" || (status === "unmatched" && consoleId === null);
}

/** False for a row that the file itself rules out, such as a console or a digital game. */
export function canBeDecided({ reason }: ImportRow): boolean {
  return reason === null || reason === "user_choice" || reason.startsWith("already_");
}

export function listGroupRows(rows: ImportRow[], group: ImportRowGroup): ImportRow[] {
  return group === "unread"
    ? rows.filter((row) => row.unreadCells.length > 0 && row.status !== "skipped")
    : rows.filter((row) => row.status === group && !needsReview(row));
}
