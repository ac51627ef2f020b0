"""The text of the mail that accounts send."""

from vitrine.core.language import LocalizedText

VERIFICATION_SUBJECT = LocalizedText(
    fr="Confirmez votre adresse e-mail", en="Confirm your e-mail address"
)
VERIFICATION_BODY = LocalizedText(
    fr="Confirmez votre adresse pour pouvoir vendre vos doublons sur Vitrine. "
    "Ce lien est valable 7 jours.\n\nVous n’avez pas de compte Vitrine ? Ignorez ce message.",
    en="Confirm your address so that you can sell your duplicates on Vitrine. "
    "This link is valid for 7 days.\n\nDon’t have a Vitrine account? Ignore this message.",
)
VERIFICATION_ACTION = LocalizedText(fr="Confirmer mon adresse", en="Confirm my address")

EMAIL_CHANGED_SUBJECT = LocalizedText(
    fr="Votre adresse e-mail a été modifiée", en="Your e-mail address was changed"
)
EMAIL_CHANGED_BODY = LocalizedText(
    fr="Votre compte Vitrine utilise désormais l’adresse {email}.\n\n"
    "Ce n’était pas vous ? Écrivez sans attendre à {contact}.",
    en="Your Vitrine account now uses the address {email}.\n\n"
    "Not you? Write to {contact} right away.",
)

RESET_SUBJECT = LocalizedText(fr="Réinitialisez votre mot de passe", en="Reset your password")
RESET_BODY = LocalizedText(
    fr="Choisissez un nouveau mot de passe pour votre compte Vitrine. "
    "Ce lien est valable une heure et ne sert qu’une fois.\n\n"
    "Vous n’avez rien demandé ? Ignorez ce message : votre mot de passe ne change pas.",
    en="Choose a new password for your Vitrine account. "
    "This link is valid for one hour and works once.\n\n"
    "Didn’t ask for it? Ignore this message: your password stays the same.",
)
RESET_ACTION = LocalizedText(fr="Choisir un mot de passe", en="Choose a password")

PASSWORD_CHANGED_SUBJECT = LocalizedText(
    fr="Votre mot de passe a été modifié", en="Your password was changed"
)
PASSWORD_CHANGED_BODY = LocalizedText(
    fr="Vos autres appareils ont été déconnectés.\n\nCe n’était pas vous ? Touchez "
    "« Mot de passe oublié ? » dans Vitrine pour reprendre la main sur votre compte.",
    en="Your other devices were signed out.\n\nNot you? Tap “Forgot your password?” "
    "in Vitrine to get your account back.",
)
