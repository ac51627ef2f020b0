// Joins the cache and the queue into the list that screens read.
import type { Copy, CopyFields, CopyPhoto, Game, OwnedCopy, QueuedAdd } from "./types";

type Parts = Pick<CopyFields, "condition" | "hasBox" | "hasManual" | "hasMedia">;

export function buildDefaultParts(condition: Parts["condition"]): Parts {
  const isBoxed = condition !== "loose";
  return { condition, hasBox: isBoxed, hasManual: isBoxed, hasMedia: true };
}

export function buildDefaultFields(game: Game, condition: Parts["condition"] = "cib"): CopyFields {
  return {
    ...buildDefaultParts(condition),
    region: game.region ?? "PAL",
    wearGrade: null,
    edition: null,
    purchasePrice: null,
    purchaseDate: null,
    ownEstimate: null,
    note: "",
  };
}

/** Picks, among the values that the server computed for `game`, the one for these parts. */
function lookUpCatalogValue({ prices }: Game, parts: Parts): number | null {
  if (parts.condition === "new") return prices.new;
  if (!parts.hasMedia) return null;
  if (parts.condition === "loose") return prices.loose;
  if (!parts.hasBox) return prices.cibWithoutBox;
  return parts.hasManual ? prices.cib : prices.cibWithoutManual;
}

/** The value to show until the server has valued the copy. */
export function previewValue(
  game: Game,
  fields: Parts & Pick<CopyFields, "edition" | "ownEstimate">,
): Pick<Copy, "value" | "usesOwnEstimate"> {
  const catalogValue = lookUpCatalogValue(game, fields);
  const usesOwnEstimate =
    fields.ownEstimate !== null && (Boolean(fields.edition) || catalogValue === null);
  return { value: usesOwnEstimate ? fields.ownEstimate : catalogValue, usesOwnEstimate };
}

/** The file on the device when there is one, since it shows without a connection. */
export function getPhotoUri(photo: CopyPhoto): string {
  return photo.url === undefined ? photo.file.uri : (photo.file?.uri ?? photo.url);
}

function buildPendingCopy(add: QueuedAdd): OwnedCopy {
  return {
    ...add.fields,
    ...previewValue(add.game, add.fields),
    id: add.id,
    gameId: add.game.id,
    game: add.game,
    photoUrls: add.photos.map(getPhotoUri),
    createdAt: add.createdAt,
    listed: false,
    listingId: null,
    isLowConfidence: false,
    marketChange: 0,
    queuedAdd: add,
  };
}

// A stable identity lets the list skip sorting and rendering the adds that did not change.
const pendingCopies = new WeakMap<QueuedAdd, OwnedCopy>();

function getPendingCopy(add: QueuedAdd): OwnedCopy {
  const copy = pendingCopies.get(add) ?? buildPendingCopy(add);
  pendingCopies.set(add, copy);
  return copy;
}

/** A queued add hides the server's copy of the same id, which exists after a lost response. */
export function listOwnedCopies(copies: ReadonlyMap<string, Copy>, adds: QueuedAdd[]): OwnedCopy[] {
  const queuedIds = new Set(adds.map((add) => add.id));
  return [
    ...adds.filter((add) => !add.needsDelete).map(getPendingCopy),
    ...[...copies.values()].filter((copy) => !queuedIds.has(copy.id)),
  ];
}

export interface Ownership {
  /** The user's copies of this very game, queued ones and empty boxes included. */
  copies: OwnedCopy[];
  /** A copy without its cartridge or disc does not count as owned. */
  ownedCount: number;
  /** The regions in which the user owns another release of the same work. */
  otherRegions: Copy["region"][];
}

export type OwnershipLookup = (game: Pick<Game, "id" | "workId">) => Ownership;

export function createOwnershipLookup(ownedCopies: OwnedCopy[]): OwnershipLookup {
  let copiesByWork: Map<string, OwnedCopy[]> | undefined;
  return (game) => {
    copiesByWork ??= groupByWork(ownedCopies);
    const workCopies = copiesByWork.get(game.workId) ?? [];
    const copies = workCopies.filter((copy) => copy.gameId === game.id);
    const otherCopies = workCopies.filter((copy) => copy.gameId !== game.id && copy.hasMedia);
    return {
      copies,
      ownedCount: copies.filter((copy) => copy.hasMedia).length,
      otherRegions: [...new Set(otherCopies.map((copy) => copy.region))],
    };
  };
}

function groupByWork(copies: OwnedCopy[]): Map<string, OwnedCopy[]> {
  const groups = new Map<string, OwnedCopy[]>();
  for (const copy of copies) {
    const group = groups.get(copy.game.workId) ?? [];
    group.push(copy);
    groups.set(copy.game.workId, group);
  }
  return groups;
}
