"""The CSV export opens in French Excel and imports back to the same collection."""

import codecs
import csv
import io
from datetime import date
from itertools import cycle, product

import pytest

from test.builders.accounts import create_user
from test.builders.catalog import create_private_game
from test.builders.collection import create_copy
from test.builders.imports import create_preview, import_file, list_copies
from vitrine.collection.schemas import CopyFields
from vitrine.models.catalog import Region
from vitrine.models.collection import WearGrade
from vitrine.models.valuation import Condition

NOTES = ["=1+1", "'=cité", "-", "?", 'Un "point-virgule" ;\r\net deux lignes', "N/A", "ゼルダ", ""]


async def export_collection(client, language="fr"):
    return (await client.get(f"/collection/export?language={language}")).content


async def export_rows(client):
    text = (await export_collection(client)).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=";"))


async def describe_collection(client):
    copies = await list_copies(client)
    return sorted(CopyFields.model_validate(copy).model_dump_json() for copy in copies)


async def test_the_file_starts_with_a_byte_order_mark_and_uses_semicolons(client):
    assert (await export_collection(client)).startswith(codecs.BOM_UTF8 + b"Titre;Console;")


async def test_amounts_have_a_decimal_comma(client, session, user, games):
    await create_copy(session, user, games["ico"], purchase_price=112005)

    assert (await export_rows(client))[0]["Prix d'achat (€)"] == "1120,05"


@pytest.mark.parametrize("text", ["=A1", "+A1", "-A1", "@A1"])
async def test_text_that_starts_like_a_formula_stays_text(client, session, user, text):
    game = await create_private_game(session, user, text)
    await create_copy(session, user, game, note=text, edition=text)

    [row] = await export_rows(client)

    assert [row["Titre"], row["Édition"], row["Note"]] == [f"'{text}"] * 3


@pytest.mark.parametrize("language", ["fr", "en"])
async def test_an_export_imports_back_to_the_same_collection(
    client, session, sign_in, user, games, language
):
    part_flags = [True, False]
    combinations = [
        *product([Condition.LOOSE, Condition.CIB], part_flags, part_flags, part_flags),
        (Condition.NEW, True, True, True),
    ]
    details = zip(combinations, cycle(NOTES), cycle([*WearGrade, None]), strict=False)
    for index, ((condition, has_media, has_box, has_manual), note, wear) in enumerate(details):
        await create_copy(
            session,
            user,
            games["metroid"],
            **{"has_media": has_media, "has_box": has_box, "has_manual": has_manual},
            **{"condition": condition, "note": note, "wear_grade": wear},
            region=list(Region)[index % 3],
            edition="+Collector" if index % 2 else None,
            purchase_price=index * 10_001,
            purchase_date=date(2021, 4, 1 + index),
            own_estimate=index or None,
        )
    other_client = await sign_in(await create_user(session))

    await import_file(other_client, await export_collection(client, language))

    assert await describe_collection(other_client) == await describe_collection(client)


async def test_a_private_game_is_recreated_in_another_account(client, session, sign_in, user):
    await create_copy(session, user, await create_private_game(session, user, "=Zorglub Platinum"))
    other_client = await sign_in(await create_user(session))

    await import_file(other_client, await export_collection(client))

    [copy] = await list_copies(other_client)
    assert (copy["game"]["title"], copy["edition"]) == ("=Zorglub Platinum", None)


async def test_importing_ones_own_export_adds_nothing(client, session, user, games):
    await create_copy(session, user, games["ico"])

    assert (await create_preview(client, await export_collection(client)))["copyCount"] == 0
