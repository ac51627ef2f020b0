"""What users are told about a moderation decision."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.service import get_contact_email
from vitrine.core.language import LocalizedText
from vitrine.core.settings import ServerSettings
from vitrine.models.catalog import Game
from vitrine.models.moderation import Decision, DecisionAction
from vitrine.models.notifications import NotificationCategory, NotificationTargetType
from vitrine.notifications.service import Notice, notify_users


@dataclass(frozen=True)
class DecisionText:
    title: LocalizedText
    body: LocalizedText
    is_contestable: bool = False


def _define_text(
    *, fr: tuple[str, str], en: tuple[str, str], is_contestable: bool = False
) -> DecisionText:
    """Each language gives a title and a body, in which `{game}` is the game's title."""
    return DecisionText(LocalizedText(fr[0], en[0]), LocalizedText(fr[1], en[1]), is_contestable)


DECISION_TEXTS = {
    DecisionAction.AUTO_HIDE_LISTING: _define_text(
        fr=(
            "Annonce en cours de vérification",
            "Plusieurs membres ont signalé votre annonce « {game} ». "
            "Elle est masquée le temps que la modération l’examine.",
        ),
        en=(
            "Listing under review",
            "Several members reported your listing “{game}”. "
            "It is hidden until a moderator has reviewed it.",
        ),
        is_contestable=True,
    ),
    DecisionAction.HIDE_LISTING: _define_text(
        fr=("Annonce masquée", "La modération a masqué votre annonce « {game} »."),
        en=("Listing hidden", "A moderator hid your listing “{game}”."),
        is_contestable=True,
    ),
    DecisionAction.UNHIDE_LISTING: _define_text(
        fr=("Annonce rétablie", "Votre annonce « {game} » n’est plus masquée."),
        en=("Listing restored", "Your listing “{game}” is no longer hidden."),
    ),
    DecisionAction.SUSPEND_USER: _define_text(
        fr=(
            "Compte suspendu",
            "Vous ne pouvez plus acheter, vendre ni envoyer de messages. "
            "Vos annonces sont retirées. "
            "Votre collection, vos commandes et vos exports restent accessibles.",
        ),
        en=(
            "Account suspended",
            "You can no longer buy, sell or send messages. Your listings are withdrawn. "
            "Your collection, orders and exports remain available.",
        ),
        is_contestable=True,
    ),
    DecisionAction.LIFT_SUSPENSION: _define_text(
        fr=(
            "Suspension levée",
            "Vous pouvez de nouveau acheter, vendre et republier vos annonces.",
        ),
        en=("Suspension lifted", "You can buy, sell and publish your listings again."),
    ),
    DecisionAction.EXCLUDE_SALE: _define_text(
        fr=("Vente écartée de la cote", "Votre vente de « {game} » ne compte plus dans sa cote."),
        en=("Sale left out", "Your sale of “{game}” no longer counts toward its market price."),
        is_contestable=True,
    ),
    DecisionAction.INCLUDE_SALE: _define_text(
        fr=("Vente prise en compte", "Votre vente de « {game} » compte de nouveau dans sa cote."),
        en=("Sale counted again", "Your sale of “{game}” counts toward its market price again."),
    ),
    DecisionAction.APPROVE_GAME: _define_text(
        fr=("Jeu ajouté au catalogue", "Merci ! « {game} » est visible de tous et peut se vendre."),
        en=("Game added to the catalog", "Thank you! “{game}” is public and can be sold."),
    ),
    DecisionAction.REJECT_GAME: _define_text(
        fr=("Jeu non retenu", "« {game} » reste privé. Votre exemplaire ne change pas."),
        en=("Game not accepted", "“{game}” stays private. Your copy does not change."),
        is_contestable=True,
    ),
    DecisionAction.MERGE_GAME: _define_text(
        fr=("Jeu déjà au catalogue", "Le jeu que vous avez créé est rattaché à « {game} »."),
        en=("Game already in the catalog", "The game you created was merged into “{game}”."),
    ),
    DecisionAction.APPROVE_BARCODE: _define_text(
        fr=("Code-barres validé", "Merci ! Tout le monde peut maintenant scanner « {game} »."),
        en=("Barcode confirmed", "Thank you! Everyone can now scan “{game}”."),
    ),
    DecisionAction.REJECT_BARCODE: _define_text(
        fr=("Code-barres non retenu", "Il n’est plus associé à « {game} »."),
        en=("Barcode not accepted", "It is no longer linked to “{game}”."),
        is_contestable=True,
    ),
    DecisionAction.APPROVE_PHOTO: _define_text(
        fr=("Photo retenue", "Merci ! Votre photo aide le scanner à reconnaître « {game} »."),
        en=("Photo accepted", "Thank you! Your photo helps the scanner recognize “{game}”."),
    ),
    DecisionAction.REJECT_PHOTO: _define_text(
        fr=("Photo non retenue", "Votre photo de « {game} » ne sera pas utilisée."),
        en=("Photo not accepted", "Your photo of “{game}” will not be used."),
        is_contestable=True,
    ),
}

EXPLAINED_BODY = LocalizedText(
    fr="{body}\n\nMotif : {explanation}", en="{body}\n\nReason: {explanation}"
)
CONTESTABLE_BODY = LocalizedText(
    fr="{body}\n\nPour contester, écrivez à {contact}.",
    en="{body}\n\nTo appeal, write to {contact}.",
)
REPORT_TITLE = LocalizedText(fr="Votre signalement a été examiné", en="Your report was reviewed")
REPORT_UPHELD_BODY = LocalizedText(
    fr="Merci ! La modération vous a donné raison et a pris des mesures.",
    en="Thank you! A moderator agreed with you and took action.",
)
REPORT_DISMISSED_BODY = LocalizedText(
    fr="La modération l’a classé sans suite.", en="A moderator closed it without action."
)


async def notify_subject(
    session: AsyncSession, settings: ServerSettings, decision: Decision
) -> None:
    """Tell the user concerned what was decided, why, and how to contest it."""
    text = DECISION_TEXTS[decision.action]
    game_title = await session.scalar(select(Game.title).where(Game.id == decision.game_id))
    body = text.body.fill_placeholders(game=game_title or "")
    if decision.explanation:
        body = EXPLAINED_BODY.fill_placeholders(body=body, explanation=decision.explanation)
    if text.is_contestable:
        body = CONTESTABLE_BODY.fill_placeholders(body=body, contact=get_contact_email(settings))
    notice = Notice(NotificationCategory.MODERATION, text.title, body, *_get_target(decision))
    await notify_users(session, [decision.subject_id], notice, decision.created_at)


async def notify_reporters(
    session: AsyncSession, reporter_ids: list[UUID], decision: Decision
) -> None:
    """The explanation of a sanction is for the sanctioned user; that of a dismissal is for them."""
    body = REPORT_UPHELD_BODY
    if decision.action == DecisionAction.DISMISS_REPORTS:
        body = EXPLAINED_BODY.fill_placeholders(
            body=REPORT_DISMISSED_BODY, explanation=decision.explanation
        )
    notice = Notice(NotificationCategory.MODERATION, REPORT_TITLE, body)
    await notify_users(session, reporter_ids, notice, decision.created_at)


def _get_target(decision: Decision) -> tuple[NotificationTargetType | None, UUID | None]:
    # A suspension can follow from a listing's reports, but it applies to the whole account.
    if decision.action in (DecisionAction.SUSPEND_USER, DecisionAction.LIFT_SUSPENSION):
        return None, None
    if decision.listing_id:
        return NotificationTargetType.LISTING, decision.listing_id
    if decision.order_id:
        return NotificationTargetType.ORDER, decision.order_id
    if decision.game_id:
        return NotificationTargetType.GAME, decision.game_id
    return None, None
