"""The socket is served by another process, so each event here crosses processes."""

import json

import pytest
from sqlalchemy import delete
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from dev.processes import build_environment, create_process_settings, run_api
from test.builders import save_row
from test.builders.accounts import create_user
from vitrine.accounts.access_tokens import issue_access_token
from vitrine.core.clock import SystemClock
from vitrine.models.accounts import Login
from vitrine.notifications.live_events import publish_live_event
from vitrine.notifications.live_router import UNAUTHORIZED_CLOSE_CODE
from vitrine.notifications.schemas import LiveEventType


@pytest.fixture(scope="module")
def process_settings(database_url, tmp_path_factory):
    return create_process_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="module")
def socket_url(process_settings):
    with run_api(build_environment(process_settings)) as (base_url, _):
        yield base_url.replace("http", "ws") + "/live"


@pytest.fixture
async def socket(socket_url, session, process_settings, user):
    now = SystemClock().get_now()
    login = await save_row(session, Login(user_id=user.id, created_at=now))
    access_token = issue_access_token(process_settings, login.id, now)
    async with connect(socket_url, proxy=None) as socket:
        await socket.send(json.dumps({"accessToken": access_token}))
        assert json.loads(await socket.recv())["type"] == "ready"
        yield socket


async def get_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        await socket.recv()
    return closure.value.rcvd.code


async def test_socket_receives_only_the_events_of_its_user(socket, session, user):
    other_user = await create_user(session)

    await publish_live_event(session, other_user.id, LiveEventType.ORDER)
    await publish_live_event(session, user.id, LiveEventType.THREAD)
    await session.commit()

    assert json.loads(await socket.recv())["type"] == "thread"


async def test_socket_closes_when_its_login_ends(socket, session, user):
    await session.execute(delete(Login))
    await publish_live_event(session, user.id, LiveEventType.ACCOUNT)
    await session.commit()

    assert await get_close_code(socket) == UNAUTHORIZED_CLOSE_CODE


@pytest.mark.parametrize("first_message", ['{"accessToken": "invalid"}', "not json", b"\x00"])
async def test_socket_without_a_valid_token_is_closed(socket_url, first_message):
    async with connect(socket_url, proxy=None) as socket:
        await socket.send(first_message)

        assert await get_close_code(socket) == UNAUTHORIZED_CLOSE_CODE
