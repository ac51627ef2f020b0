"""The identities of the published apps, which let a shared link open the app directly."""

from pydantic import BaseModel


class AppLinkSettings(BaseModel):
    application_id: str = "app.vitrine"
    apple_team_id: str | None = None
    # SHA-256 fingerprints of the Android signing certificates.
    android_certificate_fingerprints: list[str] = []
