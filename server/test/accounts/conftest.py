import pytest

from dev.stand_ins.mail import get_body
from test.accounts.requests import extract_link
from test.builders.accounts import create_password_user
from vitrine.notifications.jobs import send_queued_mail


@pytest.fixture
async def user(session):
    return await create_password_user(session)


@pytest.fixture
def read_last_link(context, inbox):
    async def read_link():
        await send_queued_mail(context)
        return extract_link(get_body(inbox.messages[-1]))

    return read_link
