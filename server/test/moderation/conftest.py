import pytest

from test.builders.accounts import create_user
from test.moderation.requests import post_report


@pytest.fixture
def report_as_new_users(session, sign_in):
    async def file_reports(target, count):
        for _ in range(count):
            await post_report(await sign_in(await create_user(session)), target)

    return file_reports
