"""The fields that a column can hold, and the headers that name them in French and English."""

import re
from collections.abc import Iterable
from enum import StrEnum

from vitrine.imports.reading.vocabulary import build_key

HEADER_SEARCH_ROW_COUNT = 30
_MAX_HEADER_LENGTH = 60


class ImportField(StrEnum):
    TITLE = "title"
    CONSOLE = "console"
    REGION = "region"
    CONDITION = "condition"
    HAS_MEDIA = "has_media"
    HAS_BOX = "has_box"
    HAS_MANUAL = "has_manual"
    IS_COMPLETE = "is_complete"
    IS_SEALED = "is_sealed"
    WEAR = "wear"
    EDITION = "edition"
    QUANTITY = "quantity"
    PURCHASE_PRICE = "purchase_price"
    PURCHASE_DATE = "purchase_date"
    OWN_ESTIMATE = "own_estimate"
    NOTE = "note"
    CATEGORY = "category"
    MEDIUM = "medium"
    STATUS = "status"
    IS_OWNED = "is_owned"
    IS_WISHED = "is_wished"
    GAME_ID = "game_id"


class FileFormat(StrEnum):
    VITRINE = "vitrine"
    GAMEYE = "gameye"
    PRICECHARTING = "pricecharting"
    CLZ = "clz"
    SPREADSHEET = "spreadsheet"


# When two columns name one field, the header that comes first here wins.
_FRENCH_HEADERS = {
    ImportField.TITLE: "titre, titre du jeu, nom du jeu, nom des jeux, titres, jeu, jeux, "
    "jeu video, jeux video, nom, intitule",
    ImportField.CONSOLE: "plateforme, plateformes, systeme, machine",
    ImportField.REGION: "pays, origine, provenance",
    ImportField.CONDITION: "completude, contenu, conditionnement",
    ImportField.HAS_MEDIA: "cartouche ou disque, cartouche, disque, jeu",
    ImportField.HAS_BOX: "boite, boitier, en boite, avec boite",
    ImportField.HAS_MANUAL: "notice, manuel, livret, avec notice",
    ImportField.IS_COMPLETE: "complet",
    ImportField.IS_SEALED: "sous blister, blister, scelle, neuf",
    ImportField.WEAR: "usure, etat, etat general, etat du jeu",
    ImportField.QUANTITY: "quantite, qte, exemplaires, nombre d'exemplaires, nombre, nb",
    ImportField.PURCHASE_PRICE: "prix d'achat, prix achat, prix paye, paye, cout, prix",
    ImportField.PURCHASE_DATE: "date d'achat, date achat, achete le, date d'acquisition",
    ImportField.OWN_ESTIMATE: "mon estimation, estimation, valeur estimee, valeur, cote, argus",
    ImportField.NOTE: "remarques, remarque, commentaires, commentaire, observations",
    ImportField.CATEGORY: "categorie",
    ImportField.MEDIUM: "support",
    ImportField.STATUS: "statut, liste",
    ImportField.IS_OWNED: "possede, en collection, j'ai",
    ImportField.IS_WISHED: "envie, recherche, souhaite, liste de souhaits",
    ImportField.GAME_ID: "identifiant vitrine",
}
_OTHER_HEADERS = {
    ImportField.TITLE: "title, game title, game name, product name, game, games, name",
    ImportField.CONSOLE: "console, platform, console name, system, consoles, platforms",
    ImportField.REGION: "region, zone, country",
    ImportField.CONDITION: "completeness, ownership, include string, includes, contents",
    ImportField.HAS_MEDIA: "cartridge or disc, cartridge, cart, disc, cd, game",
    ImportField.HAS_BOX: "box, has box, boxed, case",
    ImportField.HAS_MANUAL: "manual, has manual, instructions",
    ImportField.IS_COMPLETE: "complete, cib",
    ImportField.IS_SEALED: "sealed, new",
    ImportField.WEAR: "wear, item condition, condition string, condition, grade",
    ImportField.EDITION: "edition",
    ImportField.QUANTITY: "quantity, qty, copies",
    ImportField.PURCHASE_PRICE: "purchase price, price paid, cost basis, paid, cost, price",
    ImportField.PURCHASE_DATE: "purchase date, date purchased, purchased, date bought, bought on, "
    "date acquired, acquired",
    ImportField.OWN_ESTIMATE: "my estimate, your price, price in pennies, estimate, "
    "estimated value, current value, my value, value",
    ImportField.NOTE: "notes, comments, comment, note",
    ImportField.CATEGORY: "category, type",
    ImportField.MEDIUM: "release type, format, medium",
    ImportField.STATUS: "user record type, collection status, status, list",
    ImportField.IS_OWNED: "owned, have",
    ImportField.IS_WISHED: "wishlist, wanted",
    ImportField.GAME_ID: "vitrine id",
}
_UNIT = re.compile(r"\(.*\)|\[.*\]|\b(en|in)?[ _-]?(euros?|eur|usd|gbp|chf)\b", re.IGNORECASE)
_CENTS_UNIT = re.compile(r"(?<![a-z])((en|in)[ _-]?)?(pennies|cents|centimes)\b", re.IGNORECASE)


def _list_keys(headers: str) -> list[str]:
    return [build_key(header) for header in headers.split(",") if header]


HEADER_KEYS = {
    field: _list_keys(f"{_FRENCH_HEADERS.get(field, '')},{_OTHER_HEADERS[field]}")
    for field in ImportField
}
_KNOWN_KEYS = {key for keys in HEADER_KEYS.values() for key in keys}
_FRENCH_KEYS = set(_list_keys(",".join(_FRENCH_HEADERS.values())))


def build_header_key(header: str) -> str:
    """Return the key of `header` without its unit: "Prix (€)" and "Prix en euros" are "Prix"."""
    if len(header) > _MAX_HEADER_LENGTH:
        return ""
    key = build_key(header)
    return key if key in _KNOWN_KEYS else build_key(_CENTS_UNIT.sub("", _UNIT.sub("", header)))


def count_known_headers(cells: Iterable[str]) -> int:
    return len(_KNOWN_KEYS.intersection(map(build_header_key, cells)))


def has_french_header(headers: Iterable[str]) -> bool:
    return not _FRENCH_KEYS.isdisjoint(map(build_header_key, headers))


def is_in_cents(header: str) -> bool:
    return _CENTS_UNIT.search(header) is not None


def detect_format(headers: Iterable[str]) -> FileFormat:
    keys = set(map(build_header_key, headers))
    if keys.intersection(HEADER_KEYS[ImportField.GAME_ID]):
        return FileFormat.VITRINE
    if "ownership" in keys and keys & {"priceloose", "yourprice", "userrecordtype"}:
        return FileFormat.GAMEYE
    if keys >= {"productname", "consolename"}:
        return FileFormat.PRICECHARTING
    if keys >= {"title", "platform"} and keys & {"completeness", "collectionstatus"}:
        return FileFormat.CLZ
    return FileFormat.SPREADSHEET
