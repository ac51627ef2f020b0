from uuid import uuid4

from test.builders import save_row
from test.fakes.clock import START_TIME
from vitrine.models.accounts import User


async def create_user(session, **overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "email_verified_at": START_TIME,
        "display_name": "Camille",
        "country": "FR",
        "created_at": START_TIME,
    }
    return await save_row(session, User(**defaults | overrides))
