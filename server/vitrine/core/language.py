"""Text that users read, in each supported language."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from babel import dates, numbers

from vitrine.core.clock import get_business_date


class Language(StrEnum):
    FR = "fr"
    EN = "en"


@dataclass(frozen=True)
class LocalizedText:
    fr: str
    en: str

    def get_text(self, language: Language) -> str:
        return self.fr if language == Language.FR else self.en

    def fill_placeholders(self, **values: "str | int | LocalizedText") -> "LocalizedText":
        """Replace each `{name}` with `values[name]`, in the matching language."""

        def fill_language(language: Language) -> str:
            texts = {
                name: value.get_text(language) if isinstance(value, LocalizedText) else value
                for name, value in values.items()
            }
            return self.get_text(language).format(**texts)

        return LocalizedText(fr=fill_language(Language.FR), en=fill_language(Language.EN))


def localize_euros(cents: int) -> LocalizedText:
    euros = Decimal(cents) / 100
    return LocalizedText(
        fr=numbers.format_currency(euros, "EUR", locale="fr"),
        en=numbers.format_currency(euros, "EUR", locale="en"),
    )


def localize_date(instant: datetime) -> LocalizedText:
    day = get_business_date(instant)
    french_format = "d'er' MMMM y" if day.day == 1 else "long"
    return LocalizedText(
        fr=dates.format_date(day, french_format, locale="fr"),
        en=dates.format_date(day, "long", locale="en"),
    )
