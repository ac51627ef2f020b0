"""Validates IBANs of the SEPA area and encrypts them for storage."""

import re
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from vitrine.core.errors import InvalidInputError
from vitrine.core.settings import ServerSettings

IBAN_PATTERN = re.compile(r"[A-Z]{2}[0-9]{2}[A-Z0-9]+")
SEPA_COUNTRIES_BY_IBAN_LENGTH = {
    15: ["NO"],
    16: ["BE"],
    18: ["DK", "FI", "NL"],
    19: ["MK", "SI"],
    20: ["AT", "EE", "LT", "LU"],
    21: ["CH", "HR", "LI", "LV"],
    22: ["BG", "DE", "GB", "IE", "ME", "RS", "VA"],
    23: ["GI"],
    24: ["AD", "CZ", "ES", "MD", "RO", "SE", "SK"],
    25: ["PT"],
    26: ["IS"],
    27: ["FR", "GR", "IT", "MC", "SM"],
    28: ["AL", "CY", "HU", "PL"],
    31: ["MT"],
}


def normalize_iban(text: str) -> str:
    """Return `text` in electronic form, after checking its country, length and check digits."""
    iban = re.sub(r"[\s-]", "", text).upper()
    countries = SEPA_COUNTRIES_BY_IBAN_LENGTH.get(len(iban), [])
    if not (IBAN_PATTERN.fullmatch(iban) and iban[:2] in countries and _has_valid_checksum(iban)):
        raise InvalidInputError("invalid_iban", "iban is not a valid IBAN of a SEPA country")
    return iban


def _has_valid_checksum(iban: str) -> bool:
    """ISO 7064 MOD 97-10, with the letters A to Z read as 10 to 35."""
    digits = "".join(str(int(character, 36)) for character in iban[4:] + iban[:4])
    return int(digits) % 97 == 1


def encrypt_iban(settings: ServerSettings, iban: str) -> str:
    return _create_cipher(settings).encrypt(iban.encode()).decode()


def decrypt_iban(settings: ServerSettings, encrypted_iban: str) -> str:
    return _create_cipher(settings).decrypt(encrypted_iban).decode()


def _create_cipher(settings: ServerSettings) -> Fernet:
    secret = settings.iban_encryption_key or settings.secret_key
    key = HKDF(SHA256(), 32, salt=None, info=b"iban").derive(secret.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))
