import pytest

from test.builders.accounts import create_user


@pytest.fixture
async def other_client(sign_in, session):
    return await sign_in(await create_user(session))
