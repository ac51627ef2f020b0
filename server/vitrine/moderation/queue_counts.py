"""Counts what waits in each moderation queue."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.catalog import BarcodeClaim, Game, GameStatus
from vitrine.models.moderation import Report
from vitrine.models.orders import Dispute
from vitrine.models.payments import Transfer, TransferStatus
from vitrine.models.scans import BoxPhotoOffer
from vitrine.moderation.contributions import is_game_pending_for
from vitrine.moderation.report_queue import is_case_for
from vitrine.moderation.schemas import QueueCounts


async def count_queues(session: AsyncSession, moderator_id: UUID) -> QueueCounts:
    count = select(func.count())
    public_claims = count.select_from(BarcodeClaim).join(Game)
    result = await session.execute(
        select(
            count.select_from(Report).where(is_case_for(moderator_id)).label("reports"),
            count.where(Dispute.resolved_at.is_(None)).label("disputes"),
            count.where(Transfer.status == TransferStatus.HELD).label("payouts"),
            count.where(is_game_pending_for(moderator_id)).label("games"),
            public_claims.where(Game.status == GameStatus.APPROVED).label("barcodes"),
            count.select_from(BoxPhotoOffer).label("photos"),
        )
    )
    return QueueCounts.model_validate(result.one())
