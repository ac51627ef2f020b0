"""Reads the clrmamepro text format of the libretro database."""

import re
from collections.abc import Iterator
from pathlib import Path

_FIELD = re.compile(r'^\t(\w+) "?([^"\n]*)', re.MULTILINE)
_ROM_NAME = re.compile(r'\bname "([^"\n]*)"')
_ROM_CRC = re.compile(r"\bcrc ([0-9A-Fa-f]{8})")


def read_records(path: Path) -> Iterator[dict[str, str]]:
    """Yield the fields of each `game ( ... )` block, with `rom_name` and `crc` from its ROM."""
    text = path.read_text(encoding="utf-8", errors="replace")
    for block in f"\n{text}".split("\ngame (")[1:]:
        fields, _, rom = block.partition("\n\trom (")
        record = dict(_FIELD.findall(fields))
        if rom_name := _ROM_NAME.search(rom):
            record["rom_name"] = rom_name[1]
        if crc := _ROM_CRC.search(rom):
            record["crc"] = crc[1].upper()
        yield record
