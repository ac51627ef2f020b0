"""Previews, confirms and undoes the import of a file, and exports the collection."""

import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Path, Response, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from vitrine.accounts.dependencies import CurrentUser
from vitrine.core.clock import get_business_date
from vitrine.core.language import Language
from vitrine.core.schemas import ItemList
from vitrine.imports import confirmation, export, inspection, previews, queries
from vitrine.imports.dependencies import CONCURRENCY_LIMIT, UPLOAD_LIMIT, create_import_semaphore
from vitrine.imports.reading.reader import ReadingHints
from vitrine.imports.reading.sheets import MAX_ROW_COUNT
from vitrine.imports.schemas import (
    FileInspectionResponse,
    ImportOptions,
    ImportResponse,
    ImportSummary,
    RowDecisionRequest,
)
from vitrine.models.imports import CollectionImport
from vitrine.web.dependencies import Now, Session

router = APIRouter(tags=["imports"], lifespan=create_import_semaphore)


class CsvResponse(Response):
    media_type = "text/csv"


async def parse_hints(
    hints: Annotated[str, Form(description="A ReadingHints object, as JSON")] = "{}",
) -> ReadingHints:
    try:
        return ReadingHints.model_validate_json(hints)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


async def lock_import(
    import_id: UUID, user: CurrentUser, session: Session, now: Now
) -> CollectionImport:
    return await queries.lock_import(session, user.id, import_id, now)


Hints = Annotated[ReadingHints, Depends(parse_hints)]
OwnImport = Annotated[CollectionImport, Depends(lock_import)]


@router.post("/imports", status_code=201, dependencies=[CONCURRENCY_LIMIT, UPLOAD_LIMIT])
async def create_import(
    file: UploadFile, hints: Hints, user: CurrentUser, session: Session, now: Now
) -> ImportResponse:
    """Read and match a CSV or XLSX file. The collection does not change until it is confirmed."""
    file_name, content = file.filename or "", await file.read()
    preview = await previews.create_preview(session, user.id, file_name, content, hints, now)
    return await queries.build_response(session, preview)


@router.post("/imports/inspection", dependencies=[CONCURRENCY_LIMIT, UPLOAD_LIMIT])
async def inspect_import_file(file: UploadFile, hints: Hints) -> FileInspectionResponse:
    """Describe the file's columns, and the problem for which `POST /imports` would refuse it."""
    content = await file.read()
    return await asyncio.to_thread(inspection.inspect_file, content, file.filename or "", hints)


@router.get("/imports")
async def list_imports(user: CurrentUser, session: Session, now: Now) -> ItemList[ImportSummary]:
    """The latest imports. A preview's counts are 0 here."""
    return ItemList(items=await queries.list_imports(session, user.id, now))


@router.get("/imports/{import_id}", dependencies=[CONCURRENCY_LIMIT])
async def get_import(own_import: OwnImport, session: Session) -> ImportResponse:
    return await queries.build_response(session, own_import)


@router.delete("/imports/{import_id}", status_code=204)
async def delete_import(own_import: OwnImport, session: Session) -> None:
    await previews.delete_preview(session, own_import)


@router.put("/imports/{import_id}/options", dependencies=[CONCURRENCY_LIMIT])
async def set_import_options(
    body: ImportOptions, own_import: OwnImport, session: Session
) -> ImportResponse:
    previews.set_options(own_import, body)
    return await queries.build_response(session, own_import)


@router.put("/imports/{import_id}/rows/{row_index}", status_code=204)
async def decide_import_row(
    row_index: Annotated[int, Path(ge=0, le=2 * MAX_ROW_COUNT)],
    body: RowDecisionRequest,
    own_import: OwnImport,
    user: CurrentUser,
    session: Session,
) -> None:
    await previews.decide_row(session, user, own_import, row_index, body)


@router.post("/imports/{import_id}/confirm", dependencies=[CONCURRENCY_LIMIT])
async def confirm_import(own_import: OwnImport, session: Session, now: Now) -> ImportResponse:
    """Add the matched and the private rows. Rows that are still ambiguous are left out."""
    await confirmation.confirm_import(session, own_import, now)
    return await queries.build_response(session, own_import)


@router.post("/imports/{import_id}/undo")
async def undo_import(own_import: OwnImport, session: Session, now: Now) -> ImportResponse:
    await confirmation.undo_import(session, own_import, now)
    return await queries.build_response(session, own_import)


@router.get("/collection/export", response_class=CsvResponse)
async def export_collection(
    user: CurrentUser, session: Session, now: Now, language: Language | None = None
) -> CsvResponse:
    """`language` is that of the headers and labels; by default, the profile's."""
    content = await export.export_collection(session, user.id, language or user.language)
    disposition = f'attachment; filename="vitrine-{get_business_date(now)}.csv"'
    return CsvResponse(
        content, headers={"content-disposition": disposition, "cache-control": "no-store"}
    )
