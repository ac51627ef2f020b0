"""Small files that expand enormously are refused by a process whose memory is capped."""

import io
import resource
import struct
import zipfile
import zlib
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context

import pytest

from test.builders.imports import build_workbook, read_entries
from test.builders.media import build_image_file
from vitrine.core.errors import ApiError
from vitrine.imports.reading.sheets import MEGABYTE
from vitrine.media.images import decode_image

MEMORY_CAP_BYTES = 400 * MEGABYTE
WORKSHEET_NAME = "xl/worksheets/sheet1.xml"
PNG_HEADER_START, PNG_HEADER_END = 8, 33


@pytest.fixture(scope="module")
def executor():
    with pytest.MonkeyPatch.context() as monkeypatch:
        # Each of numpy's threads reserves memory, so their number must not follow the machine.
        monkeypatch.setenv("OPENBLAS_NUM_THREADS", "1")
        with ProcessPoolExecutor(
            max_workers=1,
            mp_context=get_context("spawn"),
            initializer=resource.setrlimit,
            initargs=(resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES)),
        ) as executor:
            yield executor


def get_refusal_detail(function, *arguments):
    try:
        function(*arguments)
    except ApiError as error:
        return error.detail
    return "accepted"


@pytest.fixture
def get_image_refusal(executor):
    return lambda content: executor.submit(get_refusal_detail, decode_image, content, 1600).result()


@pytest.fixture
def get_import_refusal(executor):
    return lambda content: executor.submit(get_refusal_detail, read_entries, content).result()


def build_png_chunk(chunk_type, data):
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)


def insert_in_worksheet(marker, inserted_xml):
    """Return a valid workbook whose worksheet has `inserted_xml` before the first `marker`."""
    source = zipfile.ZipFile(io.BytesIO(build_workbook({"PS2": [["Titre"], ["Ico"]]})))
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for name in source.namelist():
            content = source.read(name)
            if name == WORKSHEET_NAME:
                content = content.replace(marker, inserted_xml + marker, 1)
            archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize("side", [7100, 60_000])
def test_png_with_huge_dimensions_is_refused(get_image_refusal, side):
    png = build_image_file(image_format="PNG")
    header = build_png_chunk(b"IHDR", struct.pack(">IIBBBBB", side, side, 8, 2, 0, 0, 0))

    detail = get_image_refusal(png[:PNG_HEADER_START] + header + png[PNG_HEADER_END:])

    assert "50 megapixels" in detail


def test_png_with_a_huge_compressed_comment_is_refused(get_image_refusal):
    png = build_image_file(image_format="PNG")
    comment = build_png_chunk(b"zTXt", b"Comment\0\0" + zlib.compress(bytes(50 * MEGABYTE), 1))

    detail = get_image_refusal(png[:PNG_HEADER_END] + comment + png[PNG_HEADER_END:])

    assert "not a valid" in detail


def test_jpeg_of_50_megapixels_fits_under_the_cap(executor):
    image = executor.submit(decode_image, build_image_file((8000, 6250)), 1600).result()

    assert image.size == (1600, 1250)


def test_workbook_that_unpacks_past_the_limit_is_refused(get_import_refusal):
    detail = get_import_refusal(insert_in_worksheet(b"</row>", b" " * 101 * MEGABYTE))

    assert "100 MB unpacked" in detail


def test_workbook_with_millions_of_cells_in_one_row_is_refused(get_import_refusal):
    detail = get_import_refusal(insert_in_worksheet(b"</row>", b"<c/>" * 5_000_000))

    assert "XML elements" in detail


def test_workbook_that_declares_xml_entities_is_refused(get_import_refusal):
    entities = b"".join(
        b'<!ENTITY e%d "%s">' % (level + 1, b"&e%d;" % level * 10) for level in range(9)
    )
    doctype = b'<!DOCTYPE worksheet [<!ENTITY e0 "a">' + entities + b"]>"

    detail = get_import_refusal(insert_in_worksheet(b"<worksheet", doctype))

    assert "not a valid XLSX" in detail


def test_csv_of_millions_of_lines_is_refused(get_import_refusal):
    detail = get_import_refusal(b"a\n" * 5_000_000)

    assert "1048576 lines" in detail


def test_csv_of_millions_of_columns_is_refused(get_import_refusal):
    detail = get_import_refusal(b";" * 10_000_000)

    assert "invalid CSV" in detail
