import io
import json
from pathlib import Path

import openpyxl

from vitrine.imports.reading.reader import ReadingHints, read_file

FILE_DIRECTORY = Path(__file__).parents[1] / "imports" / "files"


def load_sample(name):
    return (FILE_DIRECTORY / name).read_text(encoding="utf-8")


def build_workbook(rows_by_sheet_name):
    workbook = openpyxl.Workbook(write_only=True)
    for name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def read_entries(content, **hints):
    return read_file(encode_content(content), "jeux.csv", ReadingHints(**hints)).entries


async def upload_file(client, content, path="/imports", **hints):
    files = {"file": ("jeux.csv", encode_content(content))}
    return await client.post(path, files=files, data={"hints": json.dumps(hints)})


async def create_preview(client, content, **options):
    preview = (await upload_file(client, content)).raise_for_status().json()
    if not options:
        return preview
    response = await client.put(f"/imports/{preview['id']}/options", json=options)
    return response.raise_for_status().json()


async def confirm_preview(client, preview):
    return (await client.post(f"/imports/{preview['id']}/confirm")).raise_for_status().json()


async def import_file(client, content, **options):
    return await confirm_preview(client, await create_preview(client, content, **options))


async def list_copies(client):
    return (await client.get("/copies")).json()["items"]
