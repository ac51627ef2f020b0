"""From the preview to the collection, and back."""

import asyncio

import pytest
from sqlalchemy import func, select

from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.imports import (
    confirm_preview,
    create_preview,
    import_file,
    list_copies,
    load_sample,
    upload_file,
)
from vitrine.collection.service import set_copy_listed
from vitrine.flows.account_deletion import delete_account
from vitrine.flows.game_merge import merge_games
from vitrine.imports.jobs import delete_expired_imports
from vitrine.imports.previews import MAX_PREVIEW_COUNT, PREVIEW_RETENTION
from vitrine.models.catalog import Game, GameStatus
from vitrine.models.imports import ImportRow

pytestmark = pytest.mark.usefixtures("games")

GAMEYE = load_sample("gameye.csv")
DOUBTFUL = "Titre;Console\nSonic 3;Mega Drive"
UNKNOWN = "Titre;Console\nZorglub [Collector];PS2"


async def list_titles(client):
    return sorted(copy["game"]["title"] for copy in await list_copies(client))


async def list_wished_titles(client):
    return [wish["game"]["title"] for wish in (await client.get("/wishlist")).json()["items"]]


async def decide_row(client, preview, **decision):
    return await client.put(f"/imports/{preview['id']}/rows/0", json=decision)


async def undo_import(client, result):
    return (await client.post(f"/imports/{result['id']}/undo")).json()


async def count_stored_rows(session):
    return await session.scalar(select(func.count()).select_from(ImportRow))


async def test_a_preview_changes_nothing(client):
    preview = await create_preview(client, GAMEYE)

    assert (preview["copyCount"], preview["wishCount"]) == (2, 1)
    assert await list_titles(client) == await list_wished_titles(client) == []


async def test_confirming_adds_the_copies_with_their_values(client):
    await import_file(client, load_sample("spreadsheet.csv"))

    [copy] = [copy for copy in await list_copies(client) if copy["note"] == "Offert à Noël"]
    assert copy["game"]["title"] == "Super Metroid"
    assert (copy["purchasePrice"], copy["purchaseDate"]) == (112050, "2021-04-03")


async def test_wishlist_rows_go_to_the_wishlist(client):
    await import_file(client, GAMEYE)

    assert await list_wished_titles(client) == ["Sonic The Hedgehog 2"]


async def test_wishes_past_the_limit_are_skipped(client, monkeypatch):
    monkeypatch.setattr("vitrine.imports.plan.MAX_WISHLIST_SIZE", 1)

    preview = await create_preview(client, "Jeu;Console;Statut\nIco;PS2;Envie\nRez;PS2;Envie")

    assert [row["reason"] for row in preview["rows"]] == [None, "wishlist_full"]


async def test_confirming_twice_adds_once(client):
    preview = await create_preview(client, GAMEYE, skipsOwned=False)

    await asyncio.gather(confirm_preview(client, preview), confirm_preview(client, preview))

    assert await list_titles(client) == ["Ico", "Super Metroid"]


async def test_two_previews_confirmed_at_once_do_not_double_the_collection(client):
    previews = [await create_preview(client, GAMEYE) for _ in range(2)]

    await asyncio.gather(*(confirm_preview(client, preview) for preview in previews))

    assert await list_titles(client) == ["Ico", "Super Metroid"]


async def test_a_failed_confirmation_leaves_nothing_behind(client, monkeypatch):
    monkeypatch.setattr("vitrine.collection.service.MAX_COPY_COUNT", 1)
    preview = await create_preview(client, f"{UNKNOWN}\nIco;PS2")

    response = await client.post(f"/imports/{preview['id']}/confirm")

    assert response.json()["code"] == "collection_full"
    assert await list_titles(client) == []
    assert (await client.get("/games?q=zorglub")).json()["items"] == []


async def test_a_file_in_dollars_needs_an_exchange_rate(client):
    preview = await create_preview(client, load_sample("pricecharting.csv"))

    response = await client.post(f"/imports/{preview['id']}/confirm")

    assert response.json()["code"] == "import_exchange_rate_required"


async def test_the_exchange_rate_converts_prices_and_estimates(client):
    await import_file(client, "Title,Platform,Paid,Value\nIco,PS2,$10.05,$20", exchangeRate=0.9)

    [copy] = await list_copies(client)
    assert (copy["purchasePrice"], copy["ownEstimate"]) == (905, 1800)


async def test_a_doubtful_row_is_left_out_until_it_is_settled(client):
    await import_file(client, DOUBTFUL)

    assert await list_titles(client) == []


@pytest.mark.parametrize(("decision", "expected_titles"), [("private", ["Sonic 3"]), ("skip", [])])
async def test_a_doubtful_row_can_be_kept_or_skipped(client, decision, expected_titles):
    preview = await create_preview(client, DOUBTFUL)

    await decide_row(client, preview, decision=decision)
    await confirm_preview(client, preview)

    assert await list_titles(client) == expected_titles


async def test_a_chosen_candidate_is_imported(client, games):
    preview = await create_preview(client, DOUBTFUL)

    await decide_row(client, preview, decision="game", gameId=str(games["sonic"].id))
    await confirm_preview(client, preview)

    assert await list_titles(client) == ["Sonic The Hedgehog 2"]


async def test_a_release_found_by_search_gives_its_region(client, games):
    preview = await create_preview(client, UNKNOWN)

    await decide_row(client, preview, decision="game", gameId=str(games["ico_ntsc"].id))
    await confirm_preview(client, preview)

    assert [copy["region"] for copy in await list_copies(client)] == ["NTSC"]


async def test_a_private_game_needs_a_console(client):
    preview = await create_preview(client, "Titre;Console\nZorglub;Minitel")

    response = await decide_row(client, preview, decision="private")

    assert response.json()["code"] == "console_not_found"


async def test_an_unmatched_row_becomes_a_private_game(client):
    await import_file(client, UNKNOWN)

    [copy] = await list_copies(client)
    assert (copy["game"]["title"], copy["game"]["status"]) == ("Zorglub", "pending")
    assert copy["edition"] == "Collector"


async def test_unmatched_rows_can_be_left_out(client):
    await import_file(client, UNKNOWN, keepsUnmatched=False)

    assert await list_titles(client) == []


@pytest.mark.parametrize("text", [GAMEYE, UNKNOWN], ids=["gameye", "private"])
async def test_the_same_file_adds_nothing_the_second_time(client, text):
    await import_file(client, text, replacesDoubtfulRegions=True)

    preview = await create_preview(client, text)

    assert (preview["copyCount"], preview["wishCount"]) == (0, 0)


async def test_a_newer_file_adds_only_the_new_duplicate(client, session, user, games):
    await create_copy(session, user, games["ico"])

    preview = await create_preview(client, "Jeu;Console;État\nIco;PS2;Loose\nIco;PS2;Complet")

    assert [row["reason"] for row in preview["rows"]] == [None, "already_owned"]


async def test_a_copy_of_another_region_is_not_the_same_copy(client, session, user, games):
    await create_copy(session, user, games["ico"])

    assert (await create_preview(client, "Jeu;Console;Région\nIco;PS2;US"))["copyCount"] == 1


async def test_undo_removes_the_copies_and_the_wishes(client):
    await undo_import(client, await import_file(client, GAMEYE))

    assert await list_titles(client) == await list_wished_titles(client) == []


async def test_undo_leaves_edited_and_listed_copies_and_counts_them(client, session):
    result = await import_file(client, "Jeu;Console;Quantité\nIco;PS2;3")
    edited_copy, listed_copy, _ = await list_copies(client)
    await client.patch(f"/copies/{edited_copy['id']}", json={"note": "Rangé"})
    await set_copy_listed(session, listed_copy["id"], True)
    await session.commit()

    result = await undo_import(client, result)

    assert result["keptCopyCount"] == len(await list_copies(client)) == 2


@pytest.mark.parametrize("status", ["Possédé", "Envie"])
async def test_undo_erases_the_private_games(client, status):
    result = await import_file(client, f"Titre;Console;Statut\nZorglub;PS2;{status}")

    await undo_import(client, result)

    assert (await client.get("/games?q=zorglub")).json()["items"] == []


async def test_undo_takes_the_private_games_out_of_the_moderation_queue(client, session):
    await undo_import(client, await import_file(client, UNKNOWN))

    assert await session.scalar(select(Game).filter_by(status=GameStatus.PENDING)) is None


async def test_undo_leaves_a_private_game_that_another_copy_uses(client):
    result = await import_file(client, UNKNOWN)
    await import_file(client, UNKNOWN, skipsOwned=False)

    await undo_import(client, result)

    assert await list_titles(client) == ["Zorglub"]


async def test_a_file_can_be_imported_again_after_an_undo(client):
    await undo_import(client, await import_file(client, UNKNOWN))

    await import_file(client, UNKNOWN)

    assert await list_titles(client) == ["Zorglub"]


async def test_an_undone_import_cannot_be_confirmed_again(client):
    result = await undo_import(client, await import_file(client, GAMEYE))

    response = await client.post(f"/imports/{result['id']}/confirm")

    assert response.json()["code"] == "import_not_preview"


async def test_a_preview_follows_a_merged_game(client, session, games, clock):
    preview = await create_preview(client, "Jeu;Console\nSuper Metroid;SNES")
    target = await create_game(session, "Metroid 3")
    await merge_games(session, games["metroid"].id, target.id, clock.get_now())
    await session.commit()

    await confirm_preview(client, preview)

    assert await list_titles(client) == ["Metroid 3"]


async def test_deleting_an_account_erases_its_import_rows(client, session, user, clock):
    await import_file(client, UNKNOWN)
    await create_preview(client, UNKNOWN)

    await delete_account(session, user.id, clock.get_now())

    assert await count_stored_rows(session) == 0


async def test_an_old_preview_is_deleted(client, session, context, clock):
    await create_preview(client, GAMEYE)
    clock.advance_time(days=PREVIEW_RETENTION.days)

    await delete_expired_imports(context)

    assert await count_stored_rows(session) == 0


async def test_only_the_latest_previews_are_kept(client):
    for _ in range(MAX_PREVIEW_COUNT + 1):
        await create_preview(client, DOUBTFUL)

    assert len((await client.get("/imports")).json()["items"]) == MAX_PREVIEW_COUNT


async def test_inspection_describes_the_columns_of_an_unknown_file(client):
    response = await upload_file(client, "Truc;Machin\nIco;PS2", "/imports/inspection")

    inspection = response.json()
    assert inspection["columns"][0] == {"header": "Truc", "samples": ["Ico"]}
    assert inspection["hints"]["fields"] == [None, "console"]
    assert inspection["problem"]["code"] == "import_columns_unknown"


async def test_invalid_hints_are_refused(client):
    assert (await upload_file(client, GAMEYE, dateOrder="sideways")).status_code == 422
