"""The part of Hyperswitch's API that the server calls, in a process that outlives the server's.

Usage: python -m faults.payment_provider PORT WEBHOOK_URL
"""

import asyncio
import hmac
import json
import sys
from contextlib import suppress
from secrets import token_hex

import httpx2
import uvicorn
from fastapi import FastAPI
from fastapi.responses import JSONResponse

WEBHOOK_KEY = "fault-run-webhook-key"
# From this amount on, an object is stored and its response withheld, so that the run can kill
# the caller between the provider's write and its own.
WITHHELD_MIN_AMOUNT = 100_000
WITHHELD_SECONDS = 30

app = FastAPI()
ledger = {"payments": {}, "refunds": {}, "payouts": {}, "customers": {}}


async def create_object(kind, object_id, fields):
    if object_id in ledger[kind]:
        return JSONResponse({"code": "HE_01"}, 400)
    ledger[kind][object_id] = fields
    if fields.get("amount", 0) >= WITHHELD_MIN_AMOUNT:
        await asyncio.sleep(WITHHELD_SECONDS)
    return fields


@app.post("/payments")
async def create_payment(body: dict):
    link = f"/payments/{body['payment_id']}/pay"
    fields = body | {"status": "requires_payment_method", "payment_link": {"link": link}}
    return await create_object("payments", body["payment_id"], fields)


@app.post("/refunds")
async def create_refund(body: dict):
    return await create_object("refunds", body["refund_id"], body | {"status": "succeeded"})


@app.post("/payouts/create")
async def create_payout(body: dict):
    return await create_object("payouts", body["payout_id"], body | {"status": "success"})


@app.post("/customers")
async def create_customer(body: dict):
    return await create_object("customers", body["customer_id"], body)


@app.post("/customers/{customer_id}")
async def update_customer(customer_id: str, body: dict):
    ledger["customers"][customer_id] |= body
    return ledger["customers"][customer_id]


@app.post("/payments/{payment_id}/cancel")
async def cancel_payment(payment_id: str):
    payment = ledger["payments"][payment_id]
    if payment["status"] == "succeeded":
        return JSONResponse({"code": "IR_16"}, 400)
    payment["status"] = "cancelled"
    return payment


@app.post("/payments/{payment_id}/pay")
async def capture_payment(payment_id: str):
    """Stand for the buyer's card. The webhook is sent once, and lost if the API is down."""
    ledger["payments"][payment_id]["status"] = "succeeded"
    body = json.dumps({"event_id": token_hex(), "content": {"object": {"payment_id": payment_id}}})
    signature = hmac.digest(WEBHOOK_KEY.encode(), body.encode(), "sha512").hex()
    with suppress(httpx2.TransportError):
        await app.state.client.post(
            app.state.webhook_url, content=body, headers={"x-webhook-signature-512": signature}
        )


@app.get("/ledger")
async def get_ledger():
    return ledger


@app.get("/{kind}/{object_id}")
async def get_object(kind: str, object_id: str):
    error = {"code": "HE_02", "message": f"{kind[:-1].title()} does not exist in our records"}
    return ledger[kind].get(object_id) or JSONResponse(error, 404)


if __name__ == "__main__":
    app.state.client = httpx2.AsyncClient(trust_env=False)
    app.state.webhook_url = sys.argv[2]
    uvicorn.run(app, host="127.0.0.1", port=int(sys.argv[1]), log_level="warning")
