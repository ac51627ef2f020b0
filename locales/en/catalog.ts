// English text of the catalog screens.
import type { catalog as french } from "../fr/catalog";
import type { Translation } from "../types";

export const catalog: Translation<typeof french> = {
  fields: {
    title: "Title",
    console: "Console",
    region: "Region",
    releaseYear: "Release year",
    barcode: "Barcode",
  },
  filters: { allConsoles: "All consoles", allRegions: "All regions" },
  regions: { PAL: "Europe, Australia", NTSC: "North America", JAP: "Japan" },
  tags: { private: "Private entry", downloadOnly: "Download only" },
  search: {
    placeholder: "Search for a game",
    popular: "The classics",
    approximate: "No exact match. These come closest.",
    barcodeTitle: "Barcode {{barcode}}",
    barcodeMessage: "We don’t know this barcode yet. Search for its game to link the two.",
    emptyTitle: "No games found",
    emptyMessage:
      "Try a single word from the title. If the game isn’t in the catalog, add it yourself.",
    emptyFilteredMessage: "It may exist on another console or in another region.",
    clearFilters: "Clear filters",
    create: "Add a missing game",
    createEntry: "Add it to the catalog",
    offlineNotice: "Offline: search covers only your games and downloaded consoles.",
    offlineEmptyTitle: "Nothing found offline",
    offlineEmptyMessage:
      "The full catalog needs a connection. Download your consoles before the next flea market.",
    openOfflineCatalog: "Offline catalog",
    saveForLater: "Save for later",
    savedForLater: "Saved. Find it in your collection once you’re back online.",
  },
  game: {
    cover: "Cover of {{title}}",
    add: "Add to my collection",
    addAnother: "Add another copy",
    ownedElsewhere: "Owned in {{regions}}",
    ownedCopies_one: "Your copy",
    ownedCopies_other: "Your {{count}} copies",
    addedOn: "Added on {{date}}",
    partlyLoaded: "This game’s listings or sets couldn’t be loaded.",
    otherReleases: "Other releases",
    offlineNotice: "Offline: these are the last saved prices.",
    status: {
      pending:
        "Only you can see this entry. You can sell the game once a moderator has approved it.",
      rejected:
        "This entry wasn’t accepted into the catalog. It stays in your collection, but the game can’t be listed for sale.",
    },
  },
  barcode: {
    question: "Is this the game you scanned? It will be recognized next time.",
    attach: "Link to this game",
    attached: "Linked to this game: your next scan will recognize it.",
    confirmed: "Linked to this game for every collector. Thank you!",
    detach: "Unlink",
  },
  create: {
    title: "Add a missing game",
    intro:
      "Add it to your collection right away. Its entry stays private until a moderator approves it.",
    titleHint: "As written on the box.",
    similarGames: "Already in the catalog?",
    submit: "Create entry",
    created: "Entry created",
    alreadyExists: "This game was already in the catalog",
    offline: "You need a connection to create an entry.",
    invalidYear: "Enter a year from {{min}} to {{max}}.",
    invalidBarcode: "A barcode has 8 to 14 digits.",
    invalidConsole: "Choose its console.",
    invalidTitle: "Enter the game’s title.",
  },
  errors: {
    game_not_found: "This game isn’t in the catalog, or was removed.",
    console_not_found: "This console isn’t in the catalog.",
    game_duplicate: "This game is already in the catalog: merge the two entries.",
    game_not_pending: "This entry has already been reviewed.",
    game_merge_same: "Choose another entry to merge into.",
    game_merge_private: "An entry can only be merged into a game in the public catalog.",
    barcode_claim_not_found: "This barcode has already been reviewed.",
  },
};
