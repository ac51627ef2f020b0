"""A few items in each moderation queue, and a few past decisions."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import MODERATOR_NAME, get_demo_user_id
from dev.demo.orders import DEMO_IBAN, DemoOrder, add_demo_order, advance_demo_order
from vitrine.catalog.private_games import NewGame, create_private_games
from vitrine.context import ServerContext
from vitrine.core.settings import ServerSettings
from vitrine.flows.report_decisions import decide_report_case
from vitrine.messages.schemas import SendMessageRequest
from vitrine.messages.service import send_message
from vitrine.messages.threads import open_thread
from vitrine.models.accounts import User
from vitrine.models.catalog import BarcodeClaim, Game, Region
from vitrine.models.listings import Listing, ListingStatus
from vitrine.models.moderation import DecisionAction, Report, ReportCategory, ReportTargetType
from vitrine.models.orders import OrderStatus, PayoutAccount, PayoutStatus
from vitrine.moderation.reports import file_report
from vitrine.moderation.schemas import ReportAction, ReportDecisionRequest, ReportRequest
from vitrine.orders.iban import encrypt_iban

REPRODUCTION_REPORTS = {
    "yanis": "L’étiquette est trop brillante et il manque le numéro gravé. C’est une repro.",
    "manon": "Le logo de l’éditeur est flou et les couleurs sont trop vives.",
}
# They alternate, from the reported buyer.
SCAM_MESSAGES = [
    "Bonjour, toujours dispo ? Je vous le prends tout de suite.",
    "Oui, vous pouvez l’acheter directement dans l’application.",
    "Je préfère un virement. Envoyez-moi votre numéro de carte, mon transporteur passe demain.",
]
INFLATED_SALE = DemoOrder("Terranigma", "hugo", "dylan", OrderStatus.COMPLETED, timedelta(days=9))
PRIVATE_GAMES = {
    "yanis": NewGame("Tintin au Tibet", "snes", Region.PAL, 1995),
    "chloe": NewGame("Metroid", "snes", Region.PAL, 1994),
}
BARCODE_CLAIMS = {"Rayman": "02900000000018", "Pikmin": "02900000000025"}


async def load_demo_moderation(context: ServerContext) -> None:
    settings, now = context.settings, context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        session.add_all([_build_user("kevin", "Kévin", now), _build_user("dylan", "Dylan", now)])
        listings = await session.scalars(
            select(Listing)
            .filter_by(status=ListingStatus.ACTIVE, seller_id=get_demo_user_id("hugo"))
            .order_by(Listing.created_at)
        )
        reported, dismissed, discussed, *_ = listings
        await _dismiss_report(session, settings, dismissed, now - timedelta(days=5))
        await _suspend_seller(session, settings, now - timedelta(days=2))
        for index, (name, reason) in enumerate(REPRODUCTION_REPORTS.items()):
            request = _build_request(reported, ReportCategory.REPRODUCTION, reason)
            reported_at = now - timedelta(hours=7 - 3 * index)
            await file_report(session, settings, get_demo_user_id(name), request, reported_at)
        await _report_conversation(session, settings, discussed, now - timedelta(hours=2))
        await _add_contributions(session, now - timedelta(days=1))


def _build_user(name: str, display_name: str, now: datetime) -> User:
    return User(
        id=get_demo_user_id(name),
        email=f"{name}@example.com",
        display_name=display_name,
        country="FR",
        created_at=now - timedelta(days=20),
    )


def _build_request(target: Listing | UUID, category: ReportCategory, reason: str) -> ReportRequest:
    is_listing = isinstance(target, Listing)
    return ReportRequest(
        target_type=ReportTargetType.LISTING if is_listing else ReportTargetType.USER,
        target_id=target.id if isinstance(target, Listing) else target,
        category=category,
        reason=reason,
    )


async def _decide_report(
    session: AsyncSession,
    settings: ServerSettings,
    report: Report,
    action: ReportAction,
    explanation: str,
) -> None:
    request = ReportDecisionRequest(action=action, explanation=explanation)
    decided_at = report.created_at + timedelta(hours=3)
    moderator_id = get_demo_user_id(MODERATOR_NAME)
    await decide_report_case(session, settings, moderator_id, report.id, request, decided_at)


async def _dismiss_report(
    session: AsyncSession, settings: ServerSettings, listing: Listing, now: datetime
) -> None:
    request = _build_request(listing, ReportCategory.OTHER, "Beaucoup trop cher.")
    report = await file_report(session, settings, get_demo_user_id("kevin"), request, now)
    explanation = "Chacun fixe librement son prix."
    await _decide_report(session, settings, report, DecisionAction.DISMISS_REPORTS, explanation)


async def _suspend_seller(session: AsyncSession, settings: ServerSettings, now: datetime) -> None:
    """Leave a held payout, and a sale far above the estimate."""
    seller_id = get_demo_user_id(INFLATED_SALE.seller_name)
    account = PayoutAccount(
        user_id=seller_id,
        status=PayoutStatus.ACTIVE,
        holder_name="Dylan Roche",
        encrypted_iban=encrypt_iban(settings, DEMO_IBAN),
        iban_last4=DEMO_IBAN[-4:],
        updated_at=now,
    )
    session.add(account)
    order = await add_demo_order(session, settings, INFLATED_SALE, now - INFLATED_SALE.age)
    order.amount *= 3
    await advance_demo_order(session, settings, order, INFLATED_SALE.status)
    request = _build_request(seller_id, ReportCategory.REPRODUCTION, "La carte est une copie.")
    report = await file_report(session, settings, get_demo_user_id("hugo"), request, now)
    explanation = "Vous avez vendu des reproductions comme des originaux."
    await _decide_report(session, settings, report, DecisionAction.SUSPEND_USER, explanation)


async def _report_conversation(
    session: AsyncSession, settings: ServerSettings, listing: Listing, now: datetime
) -> None:
    buyer = await session.get_one(User, get_demo_user_id("kevin"))
    thread = await open_thread(session, buyer, listing.id, buyer.id)
    for index, text in enumerate(SCAM_MESSAGES):
        message = SendMessageRequest(id=uuid4(), thread_id=thread.id, text=text)
        sent_at = now - timedelta(minutes=30 - 8 * index)
        await send_message(session, listing.seller_id if index % 2 else buyer.id, message, sent_at)
    request = _build_request(buyer.id, ReportCategory.SCAM, "Il me demande mon numéro de carte.")
    request.thread_id = thread.id
    await file_report(session, settings, listing.seller_id, request, now)


async def _add_contributions(session: AsyncSession, now: datetime) -> None:
    for index, (name, new_game) in enumerate(PRIVATE_GAMES.items()):
        created_at = now - timedelta(hours=index)
        await create_private_games(session, get_demo_user_id(name), [new_game], created_at)
    for title, gtin in BARCODE_CLAIMS.items():
        game_id = await session.scalar(select(Game.id).filter_by(title=title, region=Region.PAL))
        user_id = get_demo_user_id("manon")
        session.add(BarcodeClaim(gtin=gtin, game_id=game_id, user_id=user_id, created_at=now))
