"""Splits serial fields and extracts the product code that Nintendo shares between regions."""

import re

_CARTRIDGE_CODE = re.compile(r"^(?:[A-Z]{2,4}-(?:DOL-|[PN]-)?)?([A-Z0-9]{4})(?:[A-Z0-9]{2}$|$|-)")
_CODE_PATTERN_BY_CONSOLE = {
    **dict.fromkeys(
        ("n64", "gamecube", "wii", "wii-u", "gba", "ds", "3ds", "virtual-boy"), _CARTRIDGE_CODE
    ),
    **dict.fromkeys(("snes", "gb", "gbc"), re.compile(r"^[A-Z]{3,4}-([A-Z0-9]{4})(?:$|-)")),
    "switch": re.compile(r"^([A-Z0-9]{5})$"),
}


def split_serials(field: str) -> tuple[str, ...]:
    """Return the serials of a field such as "SLES-00868 / SLES-10868 (disc 2)"."""
    first, *others = (part.strip() for part in re.split("[,/;~]", re.sub(r"\(.*?\)", "", field)))
    # A bare word after a separator is a market suffix that many games share: "SNSP-AR-FRA/SFRA".
    serials = (first, *(part for part in others if not part.isalpha()))
    return tuple(serial for serial in serials if serial.strip("0- "))


def list_product_codes(console_id: str, serials: tuple[str, ...]) -> tuple[str, ...]:
    """Return "NZLP" for "NUS-NZLP-EUR". The last letter is the market; the rest names the work."""
    pattern = _CODE_PATTERN_BY_CONSOLE.get(console_id)
    if pattern is None:
        return ()
    return tuple(match[1] for serial in serials if (match := pattern.match(serial.upper())))
