"""One user who owns a row of every kind, and a valid request for any operation on those rows."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from test.builders import save_row
from test.builders.accounts import PASSWORD, create_user
from test.builders.catalog import create_game
from test.builders.collection import create_copy
from test.builders.imports import create_preview
from test.builders.listings import create_listing
from test.builders.media import build_image_file, upload_photo
from test.builders.orders import ADDRESS, IBAN, create_order, create_payout_account
from test.builders.valuation import create_estimate
from test.fakes.clock import START_TIME
from vitrine.models.orders import OrderStatus
from vitrine.models.scans import ScanJob, ScanKind, ScanStatus

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def list_parameters(self, location):
        return [item for item in self.definition.get("parameters", []) if item["in"] == location]

    def get_body_schema(self, media_type):
        content = self.definition.get("requestBody", {}).get("content", {})
        return resolve_schema(content[media_type]["schema"]) if media_type in content else None


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, methods in OPENAPI["paths"].items()
    for method, definition in methods.items()
}

# A valid value for each required parameter and field that names no row.
CONSTANT_VALUES = {
    **dict.fromkeys(["password", "newPassword"], PASSWORD),
    **dict.fromkeys(["code", "barcode", "gtin"], "1234567890123"),
    **dict.fromkeys(["console_id", "consoleId"], "snes"),
    **dict.fromkeys(["hasBox", "hasManual", "hasMedia", "isApproved", "isReleased"], True),
    **dict.fromkeys(["displayName", "holderName", "title"], "Camille"),
    **dict.fromkeys(["explanation", "text"], "Une phrase assez longue."),
    **dict.fromkeys(["refreshToken", "providerId", "codeVerifier", "nonce"], "a" * 43),
    "redirectUri": "vitrine://oidc-return",
    "email": "new@example.com",
    "country": "FR",
    "condition": "cib",
    "region": "PAL",
    "price": 3000,
    "shippingCost": 500,
    "expectedTotal": 3500,
    "address": ADDRESS,
    "iban": IBAN,
    "status": "shipped",
    "trackingNumber": "6A12345678901",
    "stars": 5,
    "outcome": "completed",
    "action": "dismiss_reports",
    "targetType": "listing",
    "ids": [],
    "row_index": 0,
    "decision": "skip",
}


def resolve_schema(schema):
    """Follow a reference, and take the first alternative of a union."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].rsplit("/")[-1]])
    alternatives = schema.get("anyOf") or schema.get("oneOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


async def create_owned_rows(session, owner, owner_client, sign_in):
    """Return the value of every parameter and field. Ids name the rows of `owner`, a seller."""
    game = await create_game(session)
    await create_estimate(session, game)
    await create_payout_account(session, owner)
    buyer = await create_user(session)
    buyer_client = await sign_in(buyer)
    photo_url = await upload_photo(owner_client)
    copy = await create_copy(session, owner, game)
    listing = await create_listing(session, owner, game, photo_urls=[photo_url])
    order = await create_order(session, buyer, owner, game, status=OrderStatus.PAID)
    scan = ScanJob(
        owner_id=owner.id,
        kind=ScanKind.PHOTO,
        image_url=photo_url,
        status=ScanStatus.FAILED,
        created_at=START_TIME,
    )
    await save_row(session, scan)
    thread = (await buyer_client.post("/threads", json={"listingId": str(listing.id)})).json()
    message = {"id": str(uuid4()), "threadId": thread["id"], "text": "Bonjour"}
    await buyer_client.post("/messages", json=message)
    preview = await create_preview(owner_client, "Titre;Console\nIco;PS2")

    row_ids = {
        **dict.fromkeys(["game_id", "gameId", "targetGameId"], game.id),
        **dict.fromkeys(["copy_id", "copyId"], copy.id),
        **dict.fromkeys(["listing_id", "listingId", "targetId"], listing.id),
        **dict.fromkeys(["thread_id", "threadId"], thread["id"]),
        **dict.fromkeys(["id", "set_id", "report_id", "decision_id", "offer_id"], uuid4()),
        "user_id": buyer.id,
        "order_id": order.id,
        "scan_id": scan.id,
        "import_id": preview["id"],
        "messageId": message["id"],
    }
    return {
        **CONSTANT_VALUES,
        **{name: str(row_id) for name, row_id in row_ids.items()},
        "photoUrls": [photo_url],
        "name": photo_url.removeprefix("/media/"),
    }


def build_valid_request(operation, values):
    """Return the arguments of `client.request`, with the required parameters and fields."""
    query_names = [item["name"] for item in operation.list_parameters("query") if item["required"]]
    request = {
        "method": operation.method,
        "url": operation.path.format(**values),
        "params": {name: values[name] for name in query_names},
    }
    if upload_schema := operation.get_body_schema("multipart/form-data"):
        file_name = "photo" if "photo" in upload_schema["properties"] else "file"
        request["files"] = {file_name: build_image_file()}
    elif body_schema := operation.get_body_schema("application/json"):
        request["json"] = {name: values[name] for name in body_schema.get("required", [])}
    return request
