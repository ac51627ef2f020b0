from unittest.mock import patch

from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession
from structlog.testing import capture_logs

OVERSIZED_JSON = b'"' + b"a" * 1024 * 1024 + b'"'
JSON_HEADERS = {"content-type": "application/json"}
BROWSER_HEADERS = {"accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


async def test_unknown_route_answers_in_the_error_format(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.json() == {"code": "not_found", "detail": "Not Found"}


async def test_json_over_1_megabyte_names_the_limit(client):
    response = await client.patch("/me", content=OVERSIZED_JSON, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert "1 MB" in response.json()["detail"]


async def test_chunked_json_over_1_megabyte_is_refused(client):
    async def stream_body():
        yield OVERSIZED_JSON

    response = await client.patch("/me", content=stream_body(), headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_nul_character_is_refused(client):
    response = await client.patch("/me", json={"displayName": "a\x00b"})

    assert response.status_code == 422


async def test_failed_commit_does_not_answer_success(client):
    with patch.object(AsyncSession, "commit", side_effect=OperationalError("", {}, OSError())):
        response = await client.patch("/me", json={"displayName": "Léa"})

    assert response.status_code == 503


async def test_request_log_holds_the_route_and_not_the_query(client):
    with capture_logs() as logs:
        await client.get("/games", params={"q": "private search"})

    assert logs[-1]["route"] == "/games"
    assert "private search" not in str(logs)


async def test_browser_gets_a_page_for_a_truncated_link(anonymous_client):
    response = await anonymous_client.get("/shared/listings/0b9f", headers=BROWSER_HEADERS)

    assert "Page introuvable" in response.text


async def test_browser_gets_a_page_during_a_database_outage(anonymous_client):
    with patch.object(AsyncSession, "connection", side_effect=OperationalError("", {}, OSError())):
        response = await anonymous_client.get("/reset-password", headers=BROWSER_HEADERS)

    assert "Vitrine ne répond pas" in response.text
