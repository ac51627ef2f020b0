"""What the About screen shows: the operator's links and the catalog's credits."""

from fastapi import APIRouter

from vitrine.accounts.schemas import AboutResponse, CatalogCredit
from vitrine.accounts.service import get_contact_email
from vitrine.web.dependencies import Context

router = APIRouter()

CATALOG_CREDITS = [
    CatalogCredit(
        name="libretro-database, No-Intro, Redump, TOSEC, GameTDB, PSX Data Center",
        licence="CC BY-SA 4.0",
        url="https://github.com/libretro/libretro-database",
    ),
    CatalogCredit(
        name="GameDataBase, PigSaint",
        licence="CC BY 4.0",
        url="https://github.com/PigSaint/GameDataBase",
    ),
    CatalogCredit(name="MAME", licence="CC0", url="https://github.com/mamedev/mame"),
    CatalogCredit(
        name="PlayStation-Titles, andshrew",
        licence="MIT",
        url="https://github.com/andshrew/PlayStation-Titles",
    ),
    CatalogCredit(
        name="Media Arts Database, National Center for Art Research",
        licence=None,
        url="https://github.com/mediaarts-db/dataset",
    ),
]


@router.get("/about")
async def get_about(context: Context) -> AboutResponse:
    settings = context.settings
    return AboutResponse(
        terms_url=settings.terms_url,
        privacy_url=settings.privacy_url,
        contact_email=get_contact_email(settings),
        catalog_credits=CATALOG_CREDITS,
    )
