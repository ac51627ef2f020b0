"""Camille's demo threads, as a buyer and as a seller."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import get_demo_user_id
from vitrine.messages.schemas import SendMessageRequest
from vitrine.messages.service import mark_thread_read, send_message
from vitrine.messages.threads import open_thread
from vitrine.models.accounts import User
from vitrine.models.listings import Listing

MESSAGE_INTERVAL = timedelta(minutes=3)

# Game title, buyer, minutes since the first message, and texts that alternate from the buyer.
CONVERSATIONS = [
    (
        "Final Fantasy VII",
        "camille",
        18,
        [
            "Bonjour ! Les trois disques sont bien en version française ?",
            "Bonjour Camille, oui, et la notice aussi.",
            "Pas de rayures sur le disque 3 ? C’est souvent lui qui souffre.",
            "Quelques micro-rayures, mais je l’ai terminé le mois dernier sans un accroc.",
        ],
    ),
    (
        "Tekken 3",
        "malik",
        150,
        [
            "Salut, un envoi par Mondial Relay serait possible ?",
            "Bien sûr, indiquez votre point relais à la commande.",
            "Parfait, je regarde ça ce soir !",
        ],
    ),
    (
        "Ico",
        "camille",
        60,
        [
            "Bonjour, c’est bien l’édition cartonnée avec les quatre cartes postales ?",
            "Oui, elles sont toutes là.",
            "Super, merci beaucoup.",
        ],
    ),
]


async def load_demo_threads(
    session: AsyncSession, listings_by_title: Mapping[str, Listing], now: datetime
) -> None:
    for title, buyer_name, age_minutes, texts in CONVERSATIONS:
        listing = listings_by_title[title]
        buyer = await session.get_one(User, get_demo_user_id(buyer_name))
        thread = await open_thread(session, buyer, listing.id, buyer.id)
        for index, text in enumerate(texts):
            sender_id = listing.seller_id if index % 2 else buyer.id
            sent_at = now - timedelta(minutes=age_minutes) + index * MESSAGE_INTERVAL
            request = SendMessageRequest(id=uuid4(), thread_id=thread.id, text=text)
            await send_message(session, sender_id, request, sent_at)
            await mark_thread_read(session, sender_id, thread.id, request.id, sent_at)
