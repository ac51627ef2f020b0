"""Demo payout accounts, and Camille's orders in every status, as a buyer and as a seller."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import MODERATOR_NAME, get_demo_user_id
from dev.demo.sales import build_address, load_demo_sales
from vitrine.context import ServerContext
from vitrine.core.settings import ServerSettings
from vitrine.gateways.payment.interface import PaymentState
from vitrine.listings.lifecycle import build_listing, reserve_listing
from vitrine.models.catalog import Game, Region
from vitrine.models.collection import Copy, WearGrade
from vitrine.models.listings import Listing
from vitrine.models.notifications import Notification, QueuedMail
from vitrine.models.orders import (
    CancellationReason,
    Carrier,
    Dispute,
    DisputeOutcome,
    DisputeReason,
    Order,
    OrderStatus,
    PayoutAccount,
    PayoutStatus,
)
from vitrine.models.payments import PaymentStatus, Transfer, TransferStatus
from vitrine.models.valuation import Condition, PriceEstimate
from vitrine.orders import disputes, lifecycle
from vitrine.orders.iban import encrypt_iban
from vitrine.orders.payments import open_payment, record_payment_state
from vitrine.orders.reservations import build_order
from vitrine.orders.schemas import DisputeOrderRequest, ResolveDisputeRequest

SELLER_NAMES = ["camille", "lea", "malik", "hugo", "chloe", "yanis", "manon"]
DEMO_IBAN = "FR7630006000011234567890189"
UNREAD_PERIOD = timedelta(days=1)

COMPLAINT = DisputeOrderRequest(
    status="disputed",
    reason=DisputeReason.NOT_AS_DESCRIBED,
    description="L’annonce dit complet, mais la notice n’est pas dans la boîte.",
)
REFUND_RULING = ResolveDisputeRequest(
    outcome=DisputeOutcome.REFUNDED,
    is_game_returned=True,
    explanation="La notice annoncée manquait, et le jeu a bien été renvoyé.",
)


@dataclass(frozen=True)
class DemoOrder:
    title: str
    buyer_name: str
    seller_name: str
    status: OrderStatus
    age: timedelta


DEMO_ORDERS = [
    DemoOrder("Rez", "camille", "hugo", OrderStatus.PENDING_PAYMENT, timedelta()),
    DemoOrder("Metroid Fusion", "camille", "chloe", OrderStatus.PAID, timedelta(hours=20)),
    DemoOrder("Ico", "camille", "lea", OrderStatus.SHIPPED, timedelta(days=4, hours=7)),
    DemoOrder("Secret of Mana", "camille", "lea", OrderStatus.DISPUTED, timedelta(days=7)),
    DemoOrder("Jet Set Radio", "camille", "yanis", OrderStatus.COMPLETED, timedelta(days=9)),
    DemoOrder("Golden Sun", "camille", "manon", OrderStatus.CANCELLED, timedelta(days=21)),
    DemoOrder("Silent Hill", "camille", "hugo", OrderStatus.REFUNDED, timedelta(days=44)),
    DemoOrder("Mario Kart 64", "malik", "camille", OrderStatus.PAID, timedelta(hours=9)),
    DemoOrder("Pikmin", "manon", "camille", OrderStatus.SHIPPED, timedelta(days=3)),
    DemoOrder("Rayman", "yanis", "camille", OrderStatus.DISPUTED, timedelta(days=8)),
    DemoOrder("Crazy Taxi", "malik", "camille", OrderStatus.COMPLETED, timedelta(days=12)),
    DemoOrder("F-Zero", "chloe", "camille", OrderStatus.CANCELLED, timedelta(days=30)),
    DemoOrder("Soulcalibur", "hugo", "camille", OrderStatus.REFUNDED, timedelta(days=58)),
]


async def load_demo_orders(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        session.add_all(_build_payout_account(context.settings, name, now) for name in SELLER_NAMES)
        await load_demo_sales(session, context.settings, now)
        for demo_order in DEMO_ORDERS:
            order = await add_demo_order(
                session, context.settings, demo_order, now - demo_order.age
            )
            await advance_demo_order(session, context.settings, order, demo_order.status)
        await _settle_history(session, now)


def _build_payout_account(settings: ServerSettings, name: str, now: datetime) -> PayoutAccount:
    return PayoutAccount(
        user_id=get_demo_user_id(name),
        status=PayoutStatus.ACTIVE,
        holder_name=build_address(name)["name"],
        encrypted_iban=encrypt_iban(settings, DEMO_IBAN),
        iban_last4=DEMO_IBAN[-4:],
        updated_at=now,
    )


async def add_demo_order(
    session: AsyncSession, settings: ServerSettings, demo_order: DemoOrder, created_at: datetime
) -> Order:
    listing = await _add_listing(session, demo_order, created_at - timedelta(days=2))
    await reserve_listing(session, listing, created_at)
    order = build_order(settings, listing, get_demo_user_id(demo_order.buyer_name), created_at)
    order.address = build_address(demo_order.buyer_name)
    session.add(order)
    await session.flush()
    return order


async def _add_listing(session: AsyncSession, demo_order: DemoOrder, now: datetime) -> Listing:
    rows = await session.execute(
        select(Game, PriceEstimate.cib)
        .join(PriceEstimate)
        .where(Game.title == demo_order.title, Game.region == Region.PAL)
    )
    game, estimate = rows.one()
    copy = Copy(
        id=uuid4(),
        owner_id=get_demo_user_id(demo_order.seller_name),
        game_id=game.id,
        condition=Condition.CIB,
        has_box=True,
        has_manual=True,
        has_media=True,
        region=Region.PAL,
        wear_grade=WearGrade.VERY_GOOD,
        listed=True,
        created_at=now - timedelta(days=300),
    )
    session.add(copy)
    await session.flush()
    listing = build_listing(copy, game, now)
    listing.price = estimate or 3000
    listing.shipping_cost = 490
    listing.description = "Complet et testé. Envoi soigné sous 48 h."
    listing.photo_urls = [f"/generated-covers/{game.id}.jpg"]
    session.add(listing)
    return listing


async def advance_demo_order(
    session: AsyncSession, settings: ServerSettings, order: Order, status: OrderStatus
) -> None:
    """Replay the order's history through the real status changes, up to `status`."""
    if status == OrderStatus.PENDING_PAYMENT or order.buyer_id is None:
        return
    paid_at = order.created_at + timedelta(minutes=2)
    payment = await open_payment(session, order, order.created_at)
    state = PaymentState(PaymentStatus.SUCCEEDED, order.total)
    await record_payment_state(session, order, payment, state, paid_at)
    if status == OrderStatus.CANCELLED:
        cancelled_at = paid_at + timedelta(days=7)
        await lifecycle.cancel_order(
            session, order, CancellationReason.SHIPPING_TIMEOUT, cancelled_at
        )
    if order.status == status:
        return

    shipped_at, received_at = paid_at + timedelta(hours=40), paid_at + timedelta(hours=125)
    await lifecycle.ship_order(session, order, Carrier.COLISSIMO, "6A18274653920", shipped_at)
    if status == OrderStatus.COMPLETED:
        await lifecycle.complete_order(session, order, received_at)
    if order.status == status:
        return

    await disputes.open_buyer_dispute(session, order, order.buyer_id, COMPLAINT, received_at)
    await session.execute(
        update(Dispute).where(Dispute.order_id == order.id).values(photo_urls=order.photo_urls)
    )
    if status == OrderStatus.REFUNDED:
        ruled_at = received_at + timedelta(days=4)
        moderator_id = get_demo_user_id(MODERATOR_NAME)
        await disputes.resolve_dispute(
            session, settings, moderator_id, order.id, REFUND_RULING, ruled_at
        )


async def _settle_history(session: AsyncSession, now: datetime) -> None:
    """The past has left no money to send, no mail to deliver and no old notification unread."""
    await session.execute(
        update(Transfer).values(status=TransferStatus.SUCCEEDED, next_attempt_at=None)
    )
    await session.execute(delete(QueuedMail))
    await session.execute(
        update(Notification)
        .where(Notification.created_at < now - UNREAD_PERIOD)
        .values(read_at=now)
    )
