// English text of the moderation screens.
import type { moderation as french } from "../fr/moderation";
import type { Translation } from "../types";

export const moderation: Translation<typeof french> = {
  title: "Moderation",
  waiting_one: "{{count}} item is waiting",
  waiting_other: "{{count}} items are waiting",
  principle: "Every decision is logged and explained.",
  deletedAccount: "Deleted account",
  findGame: "Search for a game",
  noGameFound: "No game in the catalog matches.",
  sections: { market: "Market", catalog: "Catalog contributions", oversight: "Oversight" },
  queues: {
    reports: "Reports",
    disputes: "Disputes",
    payouts: "Held payouts",
    games: "Proposed games",
    barcodes: "Barcodes",
    photos: "Box photos",
  },
  categories: {
    reproduction: { label: "Reproduction", hint: "A copy or bootleg sold as original" },
    wrong_description: {
      label: "Misleading description",
      hint: "Wrong condition, region or contents",
    },
    scam: { label: "Scam", hint: "Payment outside Vitrine, stolen photos" },
    abuse: { label: "Abuse", hint: "Insults, harassment, threats" },
    other: { label: "Something else", hint: "Describe it below" },
  },
  report: {
    titles: { listing: "Report listing", user: "Report member" },
    listedBy: "Listed by {{name}}",
    block: "Block {{name}}",
    blockHint: "They won’t be able to message you.",
    question: "What’s the problem?",
    reason: "Details",
    reasonPlaceholder: "Anything that helps moderators decide",
    privacy: "This member won’t know who reported them.",
    threadPrivacy:
      "Moderators will be able to read your conversation. This member won’t know who reported them.",
    submit: "Send report",
    sentTitle: "Thanks for your report",
    repeatedTitle: "You’ve already reported this",
    sentMessage: "Moderators review every report and tell you what they decide.",
  },
  review: {
    position: "{{position}} of {{total}}",
    previous: "Previous",
    next: "Next",
    approve: "Approve",
    confirm: "Confirm",
    explanation: "Reason",
    explanationPlaceholder: "Write your own, or pick one below",
    yes: "Yes",
    no: "No",
    decided: "Decision saved",
    emptyTitle: "All done",
    emptyMessage: "Nothing is waiting in this queue right now.",
  },
  reports: {
    count_one: "{{count}} report",
    count_other: "{{count}} reports",
    memberSince: "Member since {{date}}",
    sanctions_one: "{{count}} sanction",
    sanctions_other: "{{count}} sanctions",
    suspended: "account suspended",
    listingStatuses: {
      reserved: "Reserved",
      sold: "Sold",
      withdrawn: "Withdrawn",
      hidden: "Hidden",
    },
  },
  conversation: {
    title: "Conversation",
    showOlder: "Earlier messages",
    empty: "No messages were exchanged.",
  },
  order: {
    title: "The order",
    seller: "Sold by",
    buyer: "Bought by",
    total: "Total paid",
    shipment: "Shipped",
    notShipped: "Not shipped",
    trackingNumber: "Tracking number",
    track: "Track the parcel",
  },
  disputes: {
    gameReturned: "Did the game go back to the seller?",
    chargebacks: {
      open: "The bank is reviewing the chargeback. The money stays frozen until it answers.",
      won: "The bank rejected the chargeback.",
      lost: "The bank has already repaid the buyer.",
    },
  },
  payouts: { held: "Held by the seller’s suspension" },
  games: {
    duplicateQuestion: "Already in the catalog?",
    merge: "Merge",
    mergeTitle: "Merge these two games?",
    mergeMessage: "“{{game}}” becomes “{{target}}”, copies included. This can’t be undone.",
  },
  barcodes: {
    proposed: "Proposed barcode",
    known: "Already known",
    none: "None",
    alreadyUsed: "This code already leads to {{game}}.",
  },
  photos: {
    enlarge: "Enlarge the submitted photo",
    notice:
      "Once approved, it is used by the scanner and becomes the cover if the game has none. Check that it shows nothing personal.",
  },
  sales: {
    title: "Suspicious sales",
    unusual: "Unusual",
    byGame: "By game",
    unusualHint:
      "Sales over 90 days that are far from the market price, or repeated by two members. Tap one to leave it out.",
    gameHint: "This game’s sales over 90 days. Tap one to leave it out of the market price.",
    outlier: "Unusual price",
    repeated: "Repeated",
    estimate: "worth {{price}}",
    emptyTitle: "No sales to review",
    emptyMessage: "Sales that were left out are in the decision log.",
  },
  log: {
    title: "Decision log",
    all: "All",
    reversible: "Reversible",
    reversed: "Reversed",
    emptyTitle: "No decisions",
    emptyMessage: "Moderators’ decisions appear here, with their reasons.",
    actions: {
      auto_hide_listing: "Listing hidden automatically",
      hide_listing: "Listing hidden",
      unhide_listing: "Listing restored",
      dismiss_reports: "Report dismissed",
      reopen_reports: "Report reopened",
      suspend_user: "Account suspended",
      lift_suspension: "Suspension lifted",
      complete_order: "Dispute: sale upheld",
      refund_order: "Dispute: buyer refunded",
      release_payout: "Payout released",
      refund_payout: "Payout refunded to the buyer",
      exclude_sale: "Sale left out of the market price",
      include_sale: "Sale counted again",
      approve_game: "Game approved",
      reject_game: "Game rejected",
      merge_game: "Game merged",
      approve_barcode: "Barcode approved",
      reject_barcode: "Barcode rejected",
      approve_photo: "Photo approved",
      reject_photo: "Photo rejected",
    },
  },
  prompts: {
    hide_listing: {
      button: "Hide",
      label: "Hide listing",
      consequence: "Nobody will be able to see or buy it. The seller will read your reason.",
      suggestions: {
        reproduction: "The photos show a reproduction, not an original.",
        description: "The description doesn’t match what the photos show.",
      },
    },
    dismiss_reports: {
      button: "Dismiss",
      label: "Dismiss",
      consequence:
        "The reporters will read your reason. A listing that was hidden automatically is restored.",
      suggestions: {
        compliant: "After review, nothing breaks Vitrine’s rules.",
        evidence: "There isn’t enough evidence to act.",
      },
    },
    suspend_user: {
      button: "Suspend",
      label: "Suspend this member",
      consequence:
        "Their listings are withdrawn, unshipped orders refunded and payouts held. They will read your reason.",
      suggestions: {
        payment: "You asked for payment outside Vitrine.",
        reproductions: "You sold reproductions as originals.",
        abuse: "You insulted another member.",
      },
    },
    complete_order: {
      button: "Uphold sale",
      label: "Uphold the sale",
      consequence:
        "The order completes and the seller is paid. Both members will read your reason.",
      suggestions: {
        delivered: "Tracking shows that the parcel was delivered.",
        asDescribed: "The game matches the listing and its photos.",
      },
    },
    refund_order: {
      button: "Refund",
      label: "Refund the buyer",
      consequence:
        "The buyer gets the price and shipping back. Both members will read your reason.",
      suggestions: {
        notAsDescribed: "The game received doesn’t match the listing.",
        notDelivered: "Tracking shows no delivery.",
      },
    },
    release_payout: {
      button: "Release",
      label: "Pay the seller",
      consequence: "The payout is sent despite the suspension. The seller will read your reason.",
      suggestions: { unrelated: "This sale went normally." },
    },
    refund_payout: {
      button: "Refund",
      label: "Refund the buyer",
      consequence: "The seller won’t be paid. Both members will read your reason.",
      suggestions: { fraud: "This sale is part of what led to the suspension." },
    },
    reject_game: {
      button: "Reject",
      label: "Reject this game",
      consequence: "It stays private, in the collection of its creator, who will read your reason.",
      suggestions: {
        unknown: "We found no trace of this release.",
        notAGame: "The catalog lists only commercial releases.",
      },
    },
    reject_barcode: {
      button: "Reject",
      label: "Reject this barcode",
      consequence: "It will no longer lead to this game. The contributor will read your reason.",
      suggestions: {
        otherRelease: "This code belongs to another release.",
        storeLabel: "This code is a store label.",
      },
    },
    reject_photo: {
      button: "Reject",
      label: "Reject this photo",
      consequence: "It won’t be used. The contributor will read your reason.",
      suggestions: {
        quality: "The box is blurred or badly framed.",
        otherGame: "The photo shows another game or release.",
      },
    },
    exclude_sale: {
      button: "Leave out",
      label: "Leave out of the market price",
      consequence:
        "The market price is recomputed without this sale. The order doesn’t change. The seller will read your reason.",
      suggestions: {
        price: "This price doesn’t reflect the market.",
        arranged: "This sale looks arranged between two accounts.",
      },
    },
    unhide_listing: {
      button: "Restore",
      label: "Restore listing",
      consequence:
        "It returns to the Market, unless it has been withdrawn since. The seller will read your reason.",
      suggestions: { reviewed: "After a second review, the listing is fine." },
    },
    reopen_reports: {
      button: "Reopen",
      label: "Reopen report",
      consequence: "It returns to the queue. Your reason stays in the log.",
      suggestions: { evidence: "New evidence calls for a second review." },
    },
    lift_suspension: {
      button: "Lift suspension",
      label: "Lift suspension",
      consequence: "This member can buy and sell again. Their held payouts still need a ruling.",
      suggestions: { reviewed: "Your explanation convinced us." },
    },
    include_sale: {
      button: "Count again",
      label: "Count the sale again",
      consequence:
        "The market price is recomputed with this sale. The seller will read your reason.",
      suggestions: { reviewed: "After a second review, this price is justified." },
    },
  },
  errors: {
    own_case: "This case involves you: another moderator must decide it.",
    moderator_required: "This page is for moderators only.",
    already_decided: "Someone else has just decided this case.",
    action_not_allowed: "This decision no longer applies to this case.",
    not_reversible: "This decision has no effect left to reverse.",
    cannot_report_self: "You can’t report yourself.",
  },
};
