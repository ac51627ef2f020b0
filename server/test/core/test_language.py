from datetime import UTC, datetime

import pytest

from vitrine.core.language import localize_date


@pytest.mark.parametrize(("day", "expected"), [(1, "1er mars 2027"), (2, "2 mars 2027")])
def test_french_date_marks_the_first_of_the_month(day, expected):
    assert localize_date(datetime(2027, 3, day, 12, tzinfo=UTC)).fr == expected
