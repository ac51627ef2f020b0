from uuid import uuid4

from test.builders import save_row
from test.fakes.clock import START_TIME
from vitrine.accounts.passwords import hash_password
from vitrine.models.accounts import Role, User

PASSWORD = "ocarina of time"


async def create_user(session, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "email_verified_at": START_TIME,
        "display_name": "Camille",
        "country": "FR",
        "created_at": START_TIME,
    }
    return await save_row(session, User(**defaults | overrides))


async def create_password_user(session, **overrides):
    return await create_user(session, password_hash=await hash_password(PASSWORD, 4), **overrides)


async def create_moderator(session):
    return await create_user(session, display_name="Inès", role=Role.MODERATOR)
