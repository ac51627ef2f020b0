"""The app's icon, which the server's pages display."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

ICON_PATH = Path(__file__).with_name("icon.png")

router = APIRouter(include_in_schema=False)


@router.get("/icon.png")
async def get_icon() -> FileResponse:
    return FileResponse(ICON_PATH, headers={"cache-control": "public, max-age=86400"})
