"""What buyers and sellers are told about an order."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.language import LocalizedText, localize_date, localize_euros
from vitrine.models.catalog import Game
from vitrine.models.notifications import NotificationCategory, NotificationTargetType
from vitrine.models.orders import Order
from vitrine.notifications.service import Notice, notify_users


@dataclass(frozen=True)
class OrderNotice:
    """`body` can use {game}, {total}, {proceeds}, {deadline} and the caller's own values."""

    title: LocalizedText
    body: LocalizedText
    category: NotificationCategory = NotificationCategory.ORDERS


async def send_order_notice(
    session: AsyncSession,
    order: Order,
    user_ids: Collection[UUID | None],
    notice: OrderNotice,
    now: datetime,
    **values: str | LocalizedText,
) -> None:
    game_title = await session.execute(select(Game.title).where(Game.id == order.game_id))
    body = notice.body.fill_placeholders(
        game=game_title.scalar_one(),
        total=localize_euros(order.total),
        proceeds=localize_euros(order.seller_proceeds),
        deadline=localize_date(order.deadline_at or now),
        **values,
    )
    filled_notice = Notice(
        notice.category, notice.title, body, NotificationTargetType.ORDER, order.id
    )
    await notify_users(session, user_ids, filled_notice, now)


PAYMENT_CONFIRMED = OrderNotice(
    LocalizedText("Paiement confirmé", "Payment confirmed"),
    LocalizedText(
        "Vous avez acheté « {game} » pour {total}. "
        "Le colis doit partir au plus tard le {deadline}.",
        "You bought “{game}” for {total}. The parcel must be shipped by {deadline}.",
    ),
)
GAME_SOLD = OrderNotice(
    LocalizedText("C’est vendu !", "Sold!"),
    LocalizedText(
        "« {game} » a trouvé preneur. "
        "Expédiez-le au plus tard le {deadline} pour recevoir {proceeds}.",
        "“{game}” has a buyer. Ship it by {deadline} to receive {proceeds}.",
    ),
)
SHIPPING_REMINDER = OrderNotice(
    LocalizedText("Un colis attend d’être expédié", "A parcel is waiting to be shipped"),
    LocalizedText(
        "Sans envoi d’ici le {deadline}, la vente de « {game} » sera annulée et remboursée.",
        "Unless it ships by {deadline}, the sale of “{game}” will be cancelled and refunded.",
    ),
)
ORDER_SHIPPED = OrderNotice(
    LocalizedText("Votre colis est en route", "Your parcel is on its way"),
    LocalizedText(
        "« {game} » a été expédié. "
        "Confirmez sa réception ou signalez un problème d’ici le {deadline}.",
        "“{game}” has been shipped. Confirm delivery or report a problem by {deadline}.",
    ),
)
CONFIRMATION_REMINDER = OrderNotice(
    LocalizedText("Avez-vous reçu votre jeu ?", "Has your game arrived?"),
    LocalizedText(
        "Sans signalement de votre part, la réception de « {game} » sera confirmée le {deadline}.",
        "Unless you report a problem, delivery of “{game}” will be confirmed on {deadline}.",
    ),
)
PURCHASE_COMPLETED = OrderNotice(
    LocalizedText("Achat terminé", "Purchase completed"),
    LocalizedText(
        "« {game} » est à vous. Ajoutez-le à votre collection et laissez une évaluation.",
        "“{game}” is yours. Add it to your collection and leave a rating.",
    ),
)
SALE_COMPLETED = OrderNotice(
    LocalizedText("Vente terminée", "Sale completed"),
    LocalizedText(
        "La vente de « {game} » est terminée. Votre versement de {proceeds} est en préparation.",
        "The sale of “{game}” is complete. Your payout of {proceeds} is being prepared.",
    ),
)
PURCHASE_CANCELLED = OrderNotice(
    LocalizedText("Commande annulée", "Order cancelled"),
    LocalizedText(
        "« {game} » ne sera pas expédié. Nous vous remboursons {total}.",
        "“{game}” won’t be shipped. You’re being refunded {total}.",
    ),
)
SALE_CANCELLED = OrderNotice(
    LocalizedText("Vente annulée", "Sale cancelled"),
    LocalizedText(
        "N’expédiez pas « {game} » : la commande est remboursée. "
        "Le jeu reste dans votre collection.",
        "Do not ship “{game}”: the order is being refunded. The game stays in your collection.",
    ),
)
PAYMENT_NOT_KEPT = OrderNotice(
    LocalizedText("Un paiement vous est rendu", "A payment is being returned"),
    LocalizedText(
        "Un paiement de {amount} pour « {game} » n’a pas pu être accepté. Il vous est remboursé.",
        "A payment of {amount} for “{game}” couldn’t be accepted. It is being refunded.",
    ),
)
DISPUTE_OPENED = OrderNotice(
    LocalizedText("Litige ouvert", "Dispute opened"),
    LocalizedText(
        "Un problème a été signalé pour « {game} ». "
        "Le paiement reste bloqué jusqu’à notre décision.",
        "A problem was reported with “{game}”. The payment is on hold until our decision.",
    ),
)
CHARGEBACK_OPENED = OrderNotice(
    LocalizedText("Paiement contesté", "Payment disputed"),
    LocalizedText(
        "Le paiement de « {game} » est contesté auprès de la banque. "
        "La modération suit le dossier.",
        "The payment for “{game}” is disputed with the bank. A moderator is following the case.",
    ),
    NotificationCategory.MODERATION,
)
SHIPPING_STOPPED = OrderNotice(
    LocalizedText("N’expédiez pas ce colis", "Do not ship this parcel"),
    LocalizedText(
        "Le paiement de « {game} » est contesté auprès de la banque. Gardez le jeu.",
        "The payment for “{game}” is disputed with the bank. Keep the game.",
    ),
    NotificationCategory.MODERATION,
)
RULED_FOR_SELLER = OrderNotice(
    LocalizedText("Litige clos : vente confirmée", "Dispute closed: sale upheld"),
    LocalizedText(
        "La vente de « {game} » est confirmée.\n\nMotif : {explanation}\n\n"
        "Pour contester, écrivez à {contact}.",
        "The sale of “{game}” is upheld.\n\nReason: {explanation}\n\n"
        "To contest this decision, write to {contact}.",
    ),
    NotificationCategory.MODERATION,
)
RULED_FOR_BUYER = OrderNotice(
    LocalizedText("Commande remboursée", "Order refunded"),
    LocalizedText(
        "La modération a décidé de rembourser la commande de « {game} ».\n\n"
        "Motif : {explanation}\n\n"
        "Pour contester, écrivez à {contact}.",
        "A moderator decided to refund the order for “{game}”.\n\nReason: {explanation}\n\n"
        "To contest this decision, write to {contact}.",
    ),
    NotificationCategory.MODERATION,
)
PAYOUT_RELEASED = OrderNotice(
    LocalizedText("Versement débloqué", "Payout released"),
    LocalizedText(
        "Votre versement de {proceeds} pour « {game} » est débloqué. Motif : {explanation}",
        "Your payout of {proceeds} for “{game}” is released. Reason: {explanation}",
    ),
    NotificationCategory.MODERATION,
)
REFUND_SENT = OrderNotice(
    LocalizedText("Remboursement effectué", "Refund sent"),
    LocalizedText(
        "Nous avons remboursé {amount} pour « {game} », sur le moyen de paiement utilisé.",
        "We refunded {amount} for “{game}”, to the payment method you used.",
    ),
)
PAYOUT_SENT = OrderNotice(
    LocalizedText("Versement envoyé", "Payout sent"),
    LocalizedText(
        "Votre versement de {amount} pour « {game} » est parti vers votre compte bancaire.",
        "Your payout of {amount} for “{game}” is on its way to your bank account.",
    ),
)
PAYOUT_FAILED = OrderNotice(
    LocalizedText("Versement refusé", "Payout failed"),
    LocalizedText(
        "La banque a refusé le versement pour « {game} ». Vérifiez votre IBAN : nous réessaierons.",
        "The bank rejected the payout for “{game}”. Check your IBAN: we’ll try again.",
    ),
    NotificationCategory.ACCOUNT,
)
PAYOUT_CHARGED_BACK = OrderNotice(
    LocalizedText("Versement annulé", "Payout cancelled"),
    LocalizedText(
        "La banque a rendu le paiement de « {game} » à son titulaire. "
        "Le versement n’aura pas lieu.",
        "The bank returned the payment for “{game}” to the cardholder. There will be no payout.",
    ),
    NotificationCategory.MODERATION,
)
RATING_RECEIVED = OrderNotice(
    LocalizedText("Nouvelle évaluation", "New rating"),
    LocalizedText(
        "Vous avez reçu la note de {stars} sur 5 pour « {game} ».",
        "You were rated {stars} out of 5 for “{game}”.",
    ),
)
PAYOUT_ACCOUNT_SAVED = OrderNotice(
    LocalizedText("Compte bancaire enregistré", "Bank account saved"),
    LocalizedText(
        "L’argent de vos ventes sera versé sur l’IBAN se terminant par {last4}. "
        "Si ce n’est pas vous, changez votre mot de passe sans attendre.",
        "Your sales will be paid to the IBAN ending in {last4}. "
        "If this wasn’t you, change your password right away.",
    ),
    NotificationCategory.ACCOUNT,
)
