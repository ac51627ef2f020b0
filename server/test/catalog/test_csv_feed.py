import pytest
from structlog.testing import capture_logs

from test.builders.catalog_sources import read_releases
from vitrine.catalog.release import CatalogSourceError
from vitrine.catalog.sources import generic_csv
from vitrine.models.catalog import Region


@pytest.fixture
def read_feed(tmp_path):
    def read_text(text, encoding="utf-8"):
        path = tmp_path / "feed.csv"
        path.write_text(text, encoding)
        return read_releases(generic_csv, path)

    return read_text


def test_cells_take_console_aliases_and_lists(read_feed):
    [release] = read_feed("\ufeffTitle,console,region,aliases\nIco,PlayStation 2,pal,A|B\n")

    assert (release.console_id, release.region, release.aliases) == ("ps2", Region.PAL, ("A", "B"))


@pytest.mark.parametrize("delimiter", [";", "\t"])
def test_spreadsheet_delimiters_are_read(read_feed, delimiter):
    [release] = read_feed(f"title{delimiter}console\nYes, Prime Minister{delimiter}c64\n")

    assert release.title == "Yes, Prime Minister"


def test_blank_rows_are_skipped(read_feed):
    assert len(read_feed("title,console\n\n  \n,\nIco,ps2\n")) == 1


def test_column_name_written_as_words_is_read(read_feed):
    [release] = read_feed("Title,Console,Download Only\nJourney,ps3,TRUE\n")

    assert release.is_download_only


def test_unknown_column_is_reported(read_feed):
    with capture_logs() as events:
        read_feed("title,console,ean\nIco,ps2,711719362722\n")

    assert [event["columns"] for event in events] == [["ean"]]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "line 1: the header lacks the columns"),
        ("title,console,title\n", "line 1: the header repeats the columns"),
        ("title,console\n", "no row under its header"),
    ],
)
def test_file_without_a_usable_table_is_refused(read_feed, text, expected_message):
    with pytest.raises(CatalogSourceError, match=expected_message):
        read_feed(text)


def test_other_encoding_is_refused(read_feed):
    with pytest.raises(CatalogSourceError, match="not a readable UTF-8"):
        read_feed("title,console\nAstérix,snes\n", "cp1252")


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("?,ps2,PAL,,", "line 3: title"),
        ("Ico,Betamax,PAL,,", "line 3: console 'Betamax'"),
        ("Ico,ps2,EU,,", "line 3: region 'EU'"),
        ("Ico,ps2,PAL,02,", "line 3: year '02'"),
        ("Ico,ps2,PAL,,123", "line 3: barcodes '123'"),
        ("Ico,ps2", "line 3: expected 5 cells"),
        ('"Ico" 2,ps2,PAL,,', "line 3: ',' expected"),
    ],
)
def test_error_names_the_line_and_the_cause(read_feed, row, expected_message):
    with pytest.raises(CatalogSourceError, match=expected_message):
        read_feed(f"title,console,region,year,barcodes\nRez,ps2,PAL,2002,\n{row}\n")
