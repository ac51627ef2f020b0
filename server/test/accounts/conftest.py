import pytest

from test.builders.accounts import create_password_user


@pytest.fixture
async def user(session):
    return await create_password_user(session)
