"""Demo users. Those listed in the app's `dev/logins.json` can sign in."""

import json
from datetime import timedelta
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from vitrine.accounts.passwords import hash_password
from vitrine.context import ServerContext
from vitrine.models.accounts import Role, User

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"

DISPLAY_NAMES = {
    "camille": "Camille",
    "alex": "Alex",
    "lea": "Léa",
    "malik": "Malik",
    "ines": "Inès",
    "hugo": "Hugo",
    "chloe": "Chloé",
    "yanis": "Yanis",
    "manon": "Manon",
}
MODERATOR_NAME = "ines"


def get_demo_user_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"mailto:{name}@example.com")


async def load_demo_accounts(context: ServerContext) -> None:
    password_hashes = {
        login["email"]: await hash_password(login["password"], context.settings.bcrypt_cost)
        for login in json.loads(LOGINS_PATH.read_text(encoding="utf-8"))
    }
    created_at = context.gateways.clock.get_now() - timedelta(days=400)
    async with context.sessions.begin() as session:
        session.add_all(
            User(
                id=get_demo_user_id(name),
                email=f"{name}@example.com",
                email_verified_at=created_at,
                password_hash=password_hashes.get(f"{name}@example.com"),
                display_name=display_name,
                country="FR",
                role=Role.MODERATOR if name == MODERATOR_NAME else Role.USER,
                created_at=created_at,
            )
            for name, display_name in DISPLAY_NAMES.items()
        )
