import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from vitrine.core.commands import exit_on_expected_error
from vitrine.core.database import migrate_database
from vitrine.core.settings import ServerSettings

REQUIRED_SETTINGS = {
    "_env_file": None,
    "database_url": "postgresql://localhost/vitrine",
    "public_url": "https://api.example.com",
    "smtp_host": "localhost",
    "mail_sender": "bonjour@example.com",
}


@pytest.mark.parametrize(
    "secret_key", ["", "short", "a" * 64, "please-change-me-0123456789-abcdefghij"]
)
def test_placeholder_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        ServerSettings(**REQUIRED_SETTINGS, secret_key=secret_key)


def test_development_secret_is_refused_in_production():
    development_key = DevSettings(**REQUIRED_SETTINGS).secret_key

    with pytest.raises(ValidationError, match="secret_key"):
        ServerSettings(**REQUIRED_SETTINGS, secret_key=development_key)


def test_missing_setting_is_named_on_one_line(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match=r"^[^\n]*SECRET_KEY[^\n]*$"), exit_on_expected_error():
        ServerSettings(**REQUIRED_SETTINGS)


def test_unreachable_database_names_the_fix_on_one_line(tmp_path):
    with pytest.raises(SystemExit, match=r"^[^\n]*DATABASE_URL[^\n]*$"), exit_on_expected_error():
        migrate_database(f"postgresql:///vitrine?host={tmp_path}")
