"""Settings of sign-in, accounts and moderation."""

from pydantic import BaseModel


class AccountSettings(BaseModel):
    access_token_minutes: int = 15
