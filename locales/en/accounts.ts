// English text of the accounts screens.
import type { accounts as french } from "../fr/accounts";
import type { Translation } from "../types";

export const accounts: Translation<typeof french> = {
  tagline: "Catalog your games, track their value and sell your duplicates.",
  fields: {
    email: "E-mail address",
    password: "Password",
    displayName: "Display name",
    country: "Country",
  },
  signIn: {
    submit: "Sign in",
    createAccount: "Create an account",
    forgotPassword: "Forgot your password?",
    withProvider: "Continue with {{provider}}",
  },
  signUp: {
    title: "Create an account",
    heading: "Open your display case",
    pitch: "Free, and your collection stays private.",
    displayNameHint: "Shown to other collectors.",
    submit: "Create my account",
    legal: "Terms of use and privacy",
  },
  signOut: {
    label: "Sign out",
    title: "Sign out?",
    message: "Your collection, pending additions included, will be here when you come back.",
  },
  reset: {
    title: "Forgotten password",
    heading: "It happens to the best of us",
    message: "Enter your address and you’ll get a link to choose a new password.",
    submit: "Send the link",
    sentTitle: "Check your e-mail",
    sentMessage:
      "If {{email}} has an account, a link valid for one hour is on its way. Check your spam folder too.",
    done: "Got it",
    notReceived: "I didn’t get anything",
  },
  reauthentication: {
    title: "Is it you?",
    message: "This action is sensitive. Confirm your identity to continue.",
  },
  verification: {
    title: "Confirm your address to sell",
    message: "Open the link sent to {{email}}.",
    resend: "Resend the link",
    sent: "Link sent to {{email}}",
    correct: "Correct the address",
    verified: "Confirmed e-mail address",
  },
  suspension: {
    title: "Account suspended since {{date}}",
    message:
      "Reason: {{reason}}\n\nYou can no longer buy or sell. Your collection, orders and exports remain available.",
    contest: "Contest this decision",
  },
  profile: {
    level: "Level {{level}}",
    publicProfile: "View my public profile",
    sentence: {
      member: "Your display case has been open since <date>{{date}}</date>.",
      empty:
        "Opened in <date>{{date}}</date>, your display case awaits <games>its first game</games>.",
      unvalued_one: "Since <date>{{date}}</date>, you’ve collected <games>{{games}} game</games>.",
      unvalued_other:
        "Since <date>{{date}}</date>, you’ve collected <games>{{games}} games</games>.",
      valued_one:
        "Since <date>{{date}}</date>, you’ve collected <games>{{games}} game</games>, worth <value>{{value}}</value>.",
      valued_other:
        "Since <date>{{date}}</date>, you’ve collected <games>{{games}} games</games>, worth <value>{{value}}</value>.",
    },
    marketSection: "Buying and selling",
    orders: "Orders",
    messages: "Messages",
    listings: "My listings",
    wishlist: "My wishlist",
    payouts: "Payouts",
    payoutStatuses: { none: "Not set up", pending: "Being verified", active: "Active" },
    collectionSection: "My collection",
    offlineCatalog: "Offline catalog",
    importCollection: "Import a file",
    exportCollection: "Export as CSV",
  },
  settings: { title: "Settings", language: "Language", currency: "Currency", euro: "Euro (€)" },
  profileForm: {
    title: "My profile",
    countryHint: "Shown on your listings.",
    saved: "Profile saved",
  },
  mail: {
    title: "E-mail alerts",
    message: "All your alerts arrive in Vitrine. Choose which ones also go to {{email}}.",
    categories: {
      orders: { label: "Orders", hint: "Payments, shipments, reminders and disputes" },
      messages: { label: "Messages", hint: "When a message stays unread" },
      wishlist: { label: "Wishlist", hint: "When a game you’re after goes on sale" },
    },
    required: "Security e-mails and moderation decisions are always sent.",
  },
  security: {
    title: "Account and privacy",
    signInSection: "Sign-in",
    privacySection: "Privacy",
    export: "Download my data",
    exportHint: "A complete copy, in one file",
  },
  email: {
    current: "Current address",
    new: "New address",
    hint: "You’ll also use it to sign in.",
    unchanged: "This is already your account’s address.",
    notice: "We’ll send a link to it. Open that link before you publish new listings.",
    submit: "Change address",
  },
  password: {
    change: "Change password",
    create: "Create a password",
    current: "Current password",
    new: "New password",
    notice: "Your other devices will be signed out.",
    saved: "Password saved",
  },
  blocks: {
    title: "Blocked members",
    block: "Block",
    unblock: "Unblock",
    confirmTitle: "Block {{name}}?",
    confirmMessage:
      "They won’t be able to write to you or buy from you, and you won’t see their listings. Orders in progress carry on.",
    blocked: "You blocked {{name}}",
    unblocked: "You unblocked {{name}}",
    since: "Since {{date}}",
    emptyTitle: "Nobody is blocked",
    emptyMessage:
      "Block a member from their profile or a conversation: they won’t be able to write to you or buy from you.",
  },
  deletion: {
    title: "Delete my account",
    submit: "Delete permanently",
    erased: {
      title: "Your data is erased",
      message: "Profile, collection, photos, messages, addresses and IBAN, with no way back.",
    },
    withdrawn: {
      title: "Your listings are withdrawn",
      message: "They leave the Market at once.",
    },
    kept: {
      title: "Past orders stay, without your name",
      message: "For accounting and for the other member, as do the stars you gave.",
    },
    exportFirst: "Export my collection first",
    blockedTitle_one: "One order is still in progress",
    blockedTitle_other: "{{count}} orders are still in progress",
    blockedMessage: "You can delete your account once everything is settled.",
    sale: "Sale",
    purchase: "Purchase",
    waitingFor: {
      pending_payment: "awaiting payment",
      paid: "awaiting shipment",
      shipped: "delivery to be confirmed",
      disputed: "dispute in progress",
      completed: "payout pending",
      cancelled: "refund pending",
      refunded: "refund pending",
    },
    confirmTitle: "Delete your account?",
    confirmMessage: "Your collection and photos will be gone for good.",
    done: "Your account was deleted",
  },
  about: {
    title: "About",
    version: "Version {{version}}",
    terms: "Terms of use",
    privacy: "Privacy policy",
    contact: "Write to us",
    addressCopied: "Address copied: {{email}}",
    credits: "Catalog sources",
    freeReuse: "Free to reuse",
    creditsNote:
      "Vitrine merged and edited this data, and collectors add to it. Game and console names belong to their publishers.",
  },
  errors: {
    wrong_password: "Wrong password.",
    reauthentication_required: "Confirm your identity to continue.",
    account_suspended: "Your account is suspended. Your profile says why.",
    federated_sign_in_refused: "The sign-in could not be verified. Try again.",
    identity_provider_unavailable: "This sign-in service isn’t responding. Try again later.",
    identity_email_missing: "This service didn’t give us your e-mail address.",
    identity_link_refused:
      "An account already uses this address. Sign in with its password, or tap “Forgot your password?”.",
    identity_mismatch: "This isn’t the account that you sign in to Vitrine with.",
    unfinished_orders: "An order is still in progress. Your account was not deleted.",
    invalid_credentials: "Wrong e-mail address or password.",
    email_taken: "An account already uses this address.",
  },
};
