"""Reads what a copy consists of, and its wear."""

import re

from vitrine.imports.entry import Contents
from vitrine.imports.reading.vocabulary import build_key, index_phrases
from vitrine.models.collection import WearGrade
from vitrine.models.valuation import Condition


def build_contents(*, has_media: bool, has_box: bool, has_manual: bool) -> Contents:
    """A boxed game, and a box or a manual without its game, are CIB with parts missing."""
    condition = Condition.LOOSE if has_media and not has_box else Condition.CIB
    return Contents(
        condition=condition, has_media=has_media, has_box=has_box, has_manual=has_manual
    )


LOOSE = build_contents(has_media=True, has_box=False, has_manual=False)
COMPLETE = build_contents(has_media=True, has_box=True, has_manual=True)
SEALED = Contents(condition=Condition.NEW, has_media=True, has_box=True, has_manual=True)
CONTENTS_BY_CONDITION = {contents.condition: contents for contents in (LOOSE, COMPLETE, SEALED)}

_PHRASES_BY_CONTENTS = [
    (
        LOOSE,
        "loose, en loose, lose, item only, game only, cart only, cartridge only, disc only, "
        "jeu seul, cartouche seule, disque seul, cd seul, nu, sans boite",
    ),
    (
        COMPLETE,
        "cib, complete, complet, complete in box, complet en boite, boite et notice, "
        "boite notice, item box and manual, game box and manual",
    ),
    (
        SEALED,
        "new, sealed, factory sealed, new sealed, nib, graded, neuf, scelle, blister, "
        "sous blister, neuf sous blister, neuf scelle, new item box and manual, graded new",
    ),
    (
        build_contents(has_media=True, has_box=True, has_manual=False),
        "boxed, en boite, sans notice, boite sans notice, en boite sans notice, jeu et boite, "
        "jeu boite, no manual, item and box only, item and box, game and box",
    ),
    (
        build_contents(has_media=True, has_box=False, has_manual=True),
        "jeu et notice, jeu notice, item and manual only, item and manual, game and manual",
    ),
    (
        build_contents(has_media=False, has_box=True, has_manual=False),
        "b, box, box only, boite, boite seule, boite vide",
    ),
    (
        build_contents(has_media=False, has_box=False, has_manual=True),
        "m, manual, manual only, manuel, manuel seul, notice, notice seule",
    ),
    (
        build_contents(has_media=False, has_box=True, has_manual=True),
        "bm, box and manual only, box and manual, boite et notice seules",
    ),
]
_CONTENTS_INDEX_BY_KEY = index_phrases(
    {index: phrases for index, (_, phrases) in enumerate(_PHRASES_BY_CONTENTS)}
)

_WEAR_BY_KEY = index_phrases(
    {
        WearGrade.MINT: "mint, near mint, like new, new, neuf, comme neuf, parfait, parfait etat, "
        "etat neuf, impeccable",
        WearGrade.VERY_GOOD: "very good, vg, excellent, no blemishes, tres bon, tres bon etat, "
        "tbe, tb, excellent etat",
        WearGrade.GOOD: "good, normal wear, bon, bon etat, be",
        WearGrade.FAIR: "fair, acceptable, average, moyen, etat moyen, correct, etat correct, "
        "passable",
        WearGrade.POOR: "poor, bad, damaged, mauvais, mauvais etat, abime, use, mediocre",
    }
)
_WEAR_BY_MIN_RATIO = {
    0.95: WearGrade.MINT,
    0.8: WearGrade.VERY_GOOD,
    0.6: WearGrade.GOOD,
    0.4: WearGrade.FAIR,
    0.0: WearGrade.POOR,
}
_SCORE = re.compile(r"([0-9]{1,2}(?:[.,][0-9]+)?)(?: ?/ ?(5|10|20))?")


def parse_contents(cell: str) -> Contents | None:
    index = _CONTENTS_INDEX_BY_KEY.get(build_key(cell))
    return None if index is None else _PHRASES_BY_CONTENTS[index][0]


def parse_wear(cell: str, *, has_gameye_scale: bool = False) -> WearGrade | None:
    """Read a word or a score such as "8/10". GAMEYE's bare scores are out of 1 or out of 10."""
    match = _SCORE.fullmatch(cell)
    if match is None or not (match[2] or has_gameye_scale):
        return _WEAR_BY_KEY.get(build_key(cell))
    score = float(match[1].replace(",", "."))
    ratio = score / int(match[2] or (1 if score <= 1 else 10))
    return next(grade for min_ratio, grade in _WEAR_BY_MIN_RATIO.items() if ratio >= min_ratio)
