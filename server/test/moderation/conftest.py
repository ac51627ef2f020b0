import pytest

from test.builders.accounts import create_moderator, create_user
from test.builders.listings import create_listing
from test.moderation.requests import post_report


@pytest.fixture
async def moderator(session):
    return await create_moderator(session)


@pytest.fixture
async def moderator_client(sign_in, moderator):
    return await sign_in(moderator)


@pytest.fixture
async def seller(session):
    return await create_user(session, display_name="Léa")


@pytest.fixture
async def seller_client(sign_in, seller):
    return await sign_in(seller)


@pytest.fixture
async def listing(session, seller):
    return await create_listing(session, seller)


@pytest.fixture
def report_as_new_users(session, sign_in):
    async def file_reports(target, count):
        for _ in range(count):
            await post_report(await sign_in(await create_user(session)), target)

    return file_reports
