"""Takes a buyer and a seller through an order over HTTP, with the fake payment gateway."""

from uuid import UUID

from sqlalchemy import select

from test.builders.accounts import create_user
from test.builders.listings import create_listing
from test.builders.orders import ADDRESS, create_payout_account
from vitrine.models.collection import Copy
from vitrine.models.listings import Listing
from vitrine.models.notifications import Notification
from vitrine.orders.checkout_router import WEBHOOK_PATH
from vitrine.orders.jobs import JOBS

SHIPMENT = {"status": "shipped", "carrier": "colissimo", "trackingNumber": "6A12345678901"}
DISPUTE = {"status": "disputed", "reason": "damaged", "description": "La boîte est écrasée."}


class Marketplace:
    def __init__(self, context, session, sign_in, anonymous_client):
        self.context = context
        self.session = session
        self.sign_in = sign_in
        self.anonymous_client = anonymous_client

    async def create_trade(self, listing=None, buyer=None):
        """By default, a new buyer before a new listing at €30 + €5 shipping."""
        seller_client = None
        if listing is None:
            seller = await create_user(self.session, display_name="Léa")
            await create_payout_account(self.session, seller)
            listing = await create_listing(self.session, seller)
            seller_client = await self.sign_in(seller)
        buyer = buyer or await create_user(self.session, display_name="Malik")
        return Trade(self, listing, buyer, await self.sign_in(buyer), seller_client)

    async def deliver_webhook(self, webhook):
        return await self.anonymous_client.post(
            WEBHOOK_PATH, content=webhook.body, headers=webhook.headers
        )

    async def run_jobs(self, **elapsed_time):
        self.context.gateways.clock.advance_time(**elapsed_time)
        for job in JOBS:
            await job.run(self.context)

    async def get_row(self, model, primary_key):
        return await self.session.get(model, primary_key, populate_existing=True)

    async def list_notification_titles(self, user_id):
        statement = select(Notification.title_en).where(Notification.user_id == user_id)
        return list(await self.session.scalars(statement))

    async def list_notification_bodies(self, user_id):
        statement = select(Notification.body_en).where(Notification.user_id == user_id)
        return list(await self.session.scalars(statement))


class Trade:
    """A `request_*` method sends one request; a `reach_*` method goes there from the start."""

    def __init__(self, marketplace, listing, buyer, buyer_client, seller_client):
        self.marketplace = marketplace
        self.provider = marketplace.context.gateways.payment.provider
        self.listing = listing
        self.buyer = buyer
        self.buyer_client = buyer_client
        self.seller_client = seller_client
        self.order_id = None
        self.payment_ref = None

    @property
    def path(self):
        return f"/orders/{self.order_id}"

    async def request_checkout(self, **overrides):
        body = {"listingId": str(self.listing.id), "address": ADDRESS, "expectedTotal": 3500}
        response = await self.buyer_client.post("/orders", json=body | overrides)
        if response.is_success:
            self.order_id = UUID(response.json()["id"])
            self.payment_ref = response.json()["paymentRef"]
        return response

    async def request_shipment(self, **overrides):
        return await self.seller_client.patch(self.path, json=SHIPMENT | overrides)

    async def request_completion(self):
        return await self.buyer_client.patch(self.path, json={"status": "completed"})

    async def request_dispute(self, **overrides):
        return await self.buyer_client.patch(self.path, json=DISPUTE | overrides)

    async def request_cancellation(self, client):
        return await client.patch(self.path, json={"status": "cancelled"})

    async def request_ruling(self, client, outcome, **fields):
        body = {"outcome": outcome, "explanation": "Au vu des photos."} | fields
        return await client.post(f"{self.path}/dispute/resolution", json=body)

    async def capture_payment(self):
        await self.marketplace.deliver_webhook(self.provider.capture_payment(self.payment_ref))

    async def set_chargeback(self, status):
        webhook = self.provider.set_chargeback(self.payment_ref, status)
        await self.marketplace.deliver_webhook(webhook)

    async def reach_paid(self):
        (await self.request_checkout()).raise_for_status()
        await self.capture_payment()

    async def reach_shipped(self):
        await self.reach_paid()
        (await self.request_shipment()).raise_for_status()

    async def reach_completed(self):
        await self.reach_shipped()
        (await self.request_completion()).raise_for_status()

    async def reach_disputed(self):
        await self.reach_shipped()
        (await self.request_dispute()).raise_for_status()

    async def get_buyer_view(self):
        return (await self.buyer_client.get(self.path)).json()

    async def get_seller_view(self):
        return (await self.seller_client.get(self.path)).json()

    async def get_status(self):
        return (await self.get_buyer_view())["status"]

    async def get_listing_status(self):
        return (await self.marketplace.get_row(Listing, self.listing.id)).status

    async def is_copy_with_seller(self):
        return (await self.marketplace.get_row(Copy, self.listing.copy_id)).removed_at is None
