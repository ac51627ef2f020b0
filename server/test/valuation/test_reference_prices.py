from datetime import date
from decimal import Decimal

import pytest
from anyio import to_thread
from typer.testing import CliRunner

from test.builders.catalog import create_barcode, create_game
from test.builders.valuation import create_estimate
from vitrine.cli import app as command_line
from vitrine.models.catalog import GameStatus
from vitrine.valuation.price_file import read_price_file
from vitrine.valuation.reference_prices import Reference, import_reference_prices

HEADER = "barcode,title,console,region,loose,cib,new\n"
METROID_ROW = ",Super Metroid,Super Nintendo,PAL,50,150,"
REFERENCE = Reference("Argus", date(2027, 1, 1))


@pytest.fixture
async def game(session):
    return await create_game(session)


@pytest.fixture
def import_lines(session, clock, tmp_path):
    async def run_import(*lines, reference=REFERENCE):
        path = tmp_path / "prices.csv"
        path.write_text(HEADER + "\n".join(lines))
        rows = read_price_file(path, Decimal(1))
        report = await import_reference_prices(session, rows, reference, clock.get_now())
        await session.commit()
        return report

    return run_import


async def get_prices(client, game):
    return (await client.get(f"/games/{game.id}")).json()["prices"]


def list_reasons(report):
    return [reason for _, reason in report.unmatched_rows]


async def test_row_matches_by_title_console_and_region(client, game, import_lines):
    await import_lines(METROID_ROW)

    prices = await get_prices(client, game)
    assert (prices["cib"], prices["cibDetails"]["source"]) == (15_000, "reference")


async def test_row_matches_by_barcode_alone(session, client, game, import_lines):
    await create_barcode(session, game)

    await import_lines("1234567890123,,,,50,,")

    assert (await get_prices(client, game))["loose"] == 5000


async def test_price_is_never_borrowed_from_another_region(session, game, import_lines):
    await create_barcode(session, game)

    report = await import_lines("1234567890123,Super Metroid,SNES,NTSC,50,,")

    assert list_reasons(report) == ["no game has this barcode, or this title, console and region"]


async def test_barcode_of_two_games_is_reported(session, game, import_lines):
    await create_barcode(session, game)
    await create_barcode(session, await create_game(session, "F-Zero"))

    report = await import_lines("1234567890123,,,,50,,")

    assert list_reasons(report) == ["2 different games match"]


async def test_second_row_for_a_game_is_reported(game, import_lines):
    report = await import_lines(METROID_ROW, METROID_ROW)

    assert list_reasons(report) == ["line 2 has the same game"]


async def test_private_game_gets_no_price(session, import_lines):
    await create_game(session, status=GameStatus.PENDING)

    assert (await import_lines(METROID_ROW)).updated_count == 0


async def test_import_fills_only_the_conditions_without_a_marketplace_price(
    session, client, game, import_lines
):
    await create_estimate(session, game, loose=None, cib=4500)

    await import_lines(METROID_ROW)

    prices = await get_prices(client, game)
    assert (prices["loose"], prices["cib"], prices["new"]) == (5000, 4500, 9000)


async def test_repeated_import_updates_nothing(game, import_lines):
    await import_lines(METROID_ROW)

    assert (await import_lines(METROID_ROW)).updated_count == 0


async def test_older_file_does_not_replace_a_newer_one(client, game, import_lines):
    await import_lines(METROID_ROW)

    await import_lines(
        ",Super Metroid,SNES,PAL,1,2,", reference=Reference("Argus", date(2026, 1, 1))
    )

    assert (await get_prices(client, game))["cib"] == 15_000


@pytest.mark.parametrize(("name", "expected_change"), [("Argus", 1000), ("Other guide", 0)])
async def test_new_prices_are_movement_only_from_the_same_publisher(
    client, clock, game, import_lines, name, expected_change
):
    await import_lines(METROID_ROW)
    clock.advance_time(days=7)

    await import_lines(
        ",Super Metroid,SNES,PAL,50,160,", reference=Reference(name, date(2027, 1, 8))
    )

    assert (await get_prices(client, game))["cibDetails"]["marketChange"] == expected_change


async def test_command_converts_prices_and_prints_unmatched_rows(
    client, game, database_url, tmp_path
):
    path = tmp_path / "prices.csv"
    path.write_text(f"{HEADER}{METROID_ROW}\n,Ico,Toaster,PAL,5,,")
    options = ["--source", "Argus", "--date", "2025-01-01", "--exchange-rate", "0.9"]
    runner = CliRunner(env={"DATABASE_URL": database_url})

    result = await to_thread.run_sync(
        runner.invoke, command_line, ["prices", "import", str(path), *options]
    )

    assert "Line 3 ('Ico'): console 'Toaster' is not a known name or alias" in result.output
    assert (await get_prices(client, game))["cib"] == 13_500
