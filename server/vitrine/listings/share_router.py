"""The public page behind a shared link. It opens the app, and says nothing about the seller."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from vitrine.catalog.service import get_games
from vitrine.core.language import LocalizedText, localize_euros
from vitrine.listings.queries import PUBLIC_STATUSES, build_share_url
from vitrine.models.listings import Listing, ListingStatus
from vitrine.models.valuation import Condition
from vitrine.web.dependencies import Context, Session
from vitrine.web.pages import PageLanguage, render_page

CONDITION_LABELS = {
    Condition.LOOSE: LocalizedText(fr="Loose", en="Loose"),
    Condition.CIB: LocalizedText(fr="Complet", en="Complete"),
    Condition.NEW: LocalizedText(fr="Neuf", en="New"),
}
INCOMPLETE_LABEL = LocalizedText(fr="Incomplet", en="Incomplete")
STATUS_NOTICES = {
    ListingStatus.RESERVED: LocalizedText(fr="Ce jeu est réservé.", en="This game is reserved."),
    ListingStatus.SOLD: LocalizedText(fr="Ce jeu est vendu.", en="This game has been sold."),
}

router = APIRouter(include_in_schema=False)


@router.get("/shared/listings/{listing_id}")
async def show_shared_listing(
    listing_id: UUID, language: PageLanguage, context: Context, session: Session
) -> HTMLResponse:
    listing = await session.get(Listing, listing_id)
    if listing is None or listing.status not in PUBLIC_STATUSES:
        return render_page("listing_unavailable.html", status_code=404, language=language)
    games = await get_games(session, [listing.game_id])
    status_notice = STATUS_NOTICES.get(listing.status)
    return render_page(
        "listing.html",
        language=language,
        listing=listing,
        game=games[listing.game_id],
        condition=_get_condition_label(listing).get_text(language),
        price=localize_euros(listing.price).get_text(language),
        shipping_cost=localize_euros(listing.shipping_cost).get_text(language),
        status_notice=status_notice and status_notice.get_text(language),
        share_url=build_share_url(context.settings.public_url, listing.id),
        photo_url=context.settings.public_url + listing.photo_urls[0],
    )


def _get_condition_label(listing: Listing) -> LocalizedText:
    has_all_parts = listing.has_box and listing.has_manual and listing.has_media
    if listing.condition == Condition.CIB and not has_all_parts:
        return INCOMPLETE_LABEL
    return CONDITION_LABELS[listing.condition]
