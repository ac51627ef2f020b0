from io import BytesIO
from uuid import UUID, uuid4

from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from test.builders.catalog import create_game
from vitrine.catalog.cover_art.painter import paint_cover


def paint_thumbnail(game_id, title="Ico"):
    return paint_cover(game_id, title, "ps2", "PlayStation 2", max_side=100)


def test_a_game_always_gets_the_same_cover():
    assert paint_thumbnail(UUID(int=1)).tobytes() == paint_thumbnail(UUID(int=1)).tobytes()


def test_twenty_games_get_twenty_different_covers():
    assert len({paint_thumbnail(UUID(int=index)).tobytes() for index in range(20)}) == 20


def test_french_ligature_and_apostrophe_are_written_in_ascii():
    cover = paint_thumbnail(UUID(int=1), "Cœur d’Encre")

    assert cover.tobytes() == paint_thumbnail(UUID(int=1), "Coeur d'Encre").tobytes()


@settings(max_examples=60)
@given(game_id=st.uuids(), title=st.text(max_size=200))
def test_any_title_gives_a_cover_in_the_shape_of_the_box(game_id, title):
    assert paint_thumbnail(game_id, title).size == (71, 100)


async def test_thumbnail_is_served_without_a_token(session, anonymous_client):
    game = await create_game(session, console_id="snes")

    response = await anonymous_client.get(f"/generated-covers/{game.id}.thumbnail.jpg")

    assert Image.open(BytesIO(response.content)).size == (400, 290)


async def test_unknown_game_has_no_cover(anonymous_client):
    response = await anonymous_client.get(f"/generated-covers/{uuid4()}.jpg")

    assert response.status_code == 404
