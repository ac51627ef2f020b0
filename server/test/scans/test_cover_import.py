import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from test.builders.scans import create_covered_game, encode_cover, scan_game
from vitrine.models.catalog import Game, Region
from vitrine.models.scans import ReferenceImage
from vitrine.scans import cli, cover_import
from vitrine.scans.cover_import import CoverImporter
from vitrine.scans.cover_matching import CoverMatcher

SNES_DIRECTORY = "Nintendo - Super Nintendo Entertainment System/Named_Boxarts"


@pytest.fixture
def write_cover(tmp_path):
    def write_file(name, content, directory=SNES_DIRECTORY):
        path = tmp_path / "covers" / directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        return path

    return write_file


@pytest.fixture
def import_covers(context, clock, tmp_path):
    def import_directory(**options):
        importer = CoverImporter(context.sessions, context.gateways.storage, clock.now)
        return importer.import_directory(tmp_path / "covers", **options)

    return import_directory


@pytest.fixture
def run_command(settings, tmp_path):
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    arguments = ["import", str(tmp_path / "covers")]
    return lambda: asyncio.to_thread(CliRunner(env=environment).invoke, cli.app, arguments)


@pytest.mark.parametrize(
    ("file_stem", "is_expected"),
    [
        ("Tom _ Jerry (Europe) (En,Fr)", True),
        ("SLES-00868", True),
        ("Tom and Jerry (France) (Rev 1)", True),
        ("Tom and Jerry (Japan)", False),
        ("Tom and Jerry (Europe) (Demo)", False),
        ("SLES-00869", False),
    ],
)
def test_file_matches_by_release_name_serial_or_title_and_region(file_stem, is_expected):
    game = Game(
        id=uuid4(),
        title="Tom & Jerry",
        aliases=[],
        region=Region.PAL,
        release_names=["Tom & Jerry (Europe) (En,Fr)"],
        serials=["SLES00868"],
    )

    assert (game.id in CoverMatcher([game]).find_game_ids(file_stem)) == is_expected


async def test_command_makes_a_running_server_recognize_the_box(
    client, game, write_cover, run_command
):
    write_cover("Super Metroid (Europe).png", encode_cover(game))

    await run_command()

    assert (await scan_game(client, game))["candidates"][0]["gameId"] == str(game.id)


async def test_command_reports_each_skipped_file(game, write_cover, run_command):
    write_cover("Super Metroid (Europe).png", b"truncated")
    write_cover("Unknown Game (USA).png", encode_cover(game))
    write_cover("Super Metroid (Europe).png", encode_cover(game), "Toaster")

    result = await run_command()

    assert set(result.output.strip().splitlines()) == {
        "Skipped Toaster/Super Metroid (Europe).png: its directory names no console",
        f"Skipped {SNES_DIRECTORY}/Unknown Game (USA).png: no game has this name or serial",
        f"Skipped {SNES_DIRECTORY}/Super Metroid (Europe).png: "
        "the file is not a valid JPEG, PNG, WEBP image",
        "0 files imported, 0 already stored, 3 skipped. The index holds 0 reference images.",
    }


async def test_imported_image_becomes_the_cover(client, game, write_cover, import_covers):
    write_cover("Super Metroid (Europe).png", encode_cover(game))

    await import_covers()

    thumbnail_url = (await client.get(f"/games/{game.id}")).json()["thumbnailUrl"]
    assert thumbnail_url.startswith("/media/")
    assert (await client.get(thumbnail_url)).status_code == 200


async def test_screenshots_are_not_covers(game, write_cover, import_covers):
    write_cover("Super Metroid (Europe).png", encode_cover(game), "SNES/Named_Snaps")

    assert (await import_covers()).file_count == 0


async def test_interrupted_import_resumes(session, game, write_cover, import_covers, monkeypatch):
    monkeypatch.setattr(cover_import, "BATCH_SIZE", 1)
    other_game = await create_covered_game(session, 2, "Secret of Mana")
    write_cover("Secret of Mana (Europe).png", encode_cover(other_game))
    write_cover("Super Metroid (Europe).png", encode_cover(game))

    def interrupt_import(*_):
        raise InterruptedError

    with pytest.raises(InterruptedError):
        await import_covers(on_progress=interrupt_import)
    summary = await import_covers()

    assert (summary.imported_count, summary.unchanged_count) == (1, 1)
    assert await session.scalar(select(func.count(ReferenceImage.id))) == 2
