import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from test.builders.catalog import create_private_game
from test.builders.catalog_sources import build_dat_record, write_dat_file
from test.builders.collection import create_copy
from test.fakes.clock import START_TIME
from vitrine.catalog.release import Release, group_into_batches
from vitrine.catalog.sources import libretro
from vitrine.catalog.store import store_releases
from vitrine.cli import app as command
from vitrine.flows.catalog_import import import_catalog
from vitrine.models.catalog import Game, GameStatus, Region
from vitrine.models.progress import GameSet

BARCODE = "711719628927"


@pytest.fixture
def source_directory(tmp_path):
    write_dat_file(
        tmp_path,
        "redump/Sony - PlayStation",
        build_dat_record("Crash Bandicoot (Europe)", serial="SCES-00344"),
        build_dat_record("Crash Bandicoot (Europe) (Rev 1)", serial="SCES-00344"),
        build_dat_record("Crash Bandicoot (Europe) (Beta)"),
    )
    write_dat_file(
        tmp_path,
        "Sony - PlayStation",
        build_dat_record("Crash (Europe)", serial="SCES-00344", barcode=BARCODE, releaseyear=1996),
    )
    return tmp_path


@pytest.fixture
def import_source(context, source_directory):
    batches = libretro.list_batches(source_directory)
    return lambda: import_catalog(context.sessions, batches, START_TIME, lambda _: None)


async def test_imported_game_is_found_by_its_barcode(client, import_source):
    await import_source()

    [game] = (await client.get(f"/games/barcode/{BARCODE}")).json()["items"]

    assert (game["title"], game["region"], game["releaseYear"]) == ("Crash Bandicoot", "PAL", 1996)


async def test_importing_again_writes_no_game(session, import_source):
    await import_source()
    versions = (await session.execute(select(Game.id, Game.change_id))).all()

    await import_source()

    assert (await session.execute(select(Game.id, Game.change_id))).all() == versions


async def test_import_keeps_the_id_of_a_game_stored_earlier(session, import_source):
    stored = await store_releases(
        session, [Release("Crash Bandicoot", "ps1", Region.PAL)], START_TIME
    )
    await session.commit()

    await import_source()

    assert (await session.scalars(select(Game.id))).all() == stored.game_ids


async def test_import_moves_copies_of_a_private_game_to_the_release(session, user, import_source):
    private_game = await create_private_game(session, user, "crash bandicoot", "ps1")
    copy = await create_copy(session, user, private_game)

    await import_source()

    await session.refresh(copy)
    assert (await session.execute(select(Game.id, Game.status))).all() == [
        (copy.game_id, GameStatus.APPROVED)
    ]


async def test_import_merges_a_private_game_by_its_barcode(client, session, user, import_source):
    private_game = await create_private_game(session, user, "Crash 1", "ps1")
    await client.post(f"/games/{private_game.id}/barcodes", json={"barcode": BARCODE})

    await import_source()

    assert (await client.get(f"/games/{private_game.id}")).json()["title"] == "Crash Bandicoot"


async def test_import_builds_the_full_set(context, session):
    releases = [Release(title, "ps1", Region.PAL) for title in ("Myst", "Klonoa", "Vib-Ribbon")]

    await import_catalog(context.sessions, group_into_batches(releases), START_TIME, lambda _: None)

    full_set = await session.scalar(select(GameSet).filter_by(console_id="ps1"))
    assert (full_set.region, full_set.game_count) == (Region.PAL, 3)


def test_command_prints_a_summary(settings, source_directory):
    result = CliRunner(env={"DATABASE_URL": settings.database_url}).invoke(
        command, ["catalog", "import", "libretro", str(source_directory)]
    )

    assert "Games added 1 " in " ".join(result.output.split())
