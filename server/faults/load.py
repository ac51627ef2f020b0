"""Users who trade through both API processes, and a record of what the API acknowledged."""

import time
from collections import Counter
from dataclasses import dataclass, field
from http import HTTPStatus
from itertools import cycle
from uuid import uuid4

import httpx2

from test.builders.accounts import PASSWORD
from test.builders.media import build_image_file
from test.builders.orders import ADDRESS, IBAN

REQUEST_TIMEOUT_SECONDS = 15
RETRY_TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 0.5
SHIPPING_COST = 500
MESSAGE_TEXT = "La notice est-elle incluse ?"


class AlreadyAppliedError(Exception):
    """A repeated request got 409, because the attempt whose response was lost had succeeded."""


@dataclass
class Acknowledgements:
    emails: list = field(default_factory=list)
    photo_urls: list = field(default_factory=list)
    # (table name, id)
    rows: list = field(default_factory=list)
    # The last status that the API reported, by order id.
    order_statuses: dict = field(default_factory=dict)


@dataclass
class Sale:
    seller: dict
    buyer: dict
    listing: dict
    thread_id: str


class Load:
    def __init__(self, deployment):
        self.acknowledged = Acknowledgements()
        # One error code or exception name per failed attempt.
        self.failures = []
        self.finished_order_ids = []
        self.client = httpx2.Client(trust_env=False, timeout=REQUEST_TIMEOUT_SECONDS)
        self._deployment = deployment
        [(self._game_id,)] = deployment.run_query("SELECT id::text FROM games")

    def count_failures(self):
        return Counter(self.failures)

    def send_request(self, user, method, path, **options):
        """Start at the user's own process, and retry on the other one as a proxy would."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        for attempt_index, base_url in enumerate(cycle(user["api_urls"])):
            assert time.monotonic() < deadline, f"{method} {path} failed: {self.failures[-1]}"
            try:
                response = self.client.request(
                    method, base_url + path, headers=user.get("headers"), **options
                )
            except httpx2.TransportError as error:
                self.failures.append(type(error).__name__)
            else:
                if response.status_code == HTTPStatus.CONFLICT and attempt_index > 0:
                    raise AlreadyAppliedError
                if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                    assert response.is_success, f"{method} {path}: {response} {response.text}"
                    return response.json()
                self.failures.append(response.json()["code"])
            time.sleep(RETRY_DELAY_SECONDS)

    def sign_up(self, api_urls):
        email = f"{uuid4().hex}@example.com"
        body = {"email": email, "password": PASSWORD, "displayName": "Camille", "country": "FR"}
        tokens = self.send_request({"api_urls": api_urls}, "POST", "/auth/sign-up", json=body)
        self.acknowledged.emails.append(email)
        headers = {"authorization": f"Bearer {tokens['accessToken']}"}
        return {"email": email, "api_urls": api_urls, "headers": headers, **tokens}

    def create_seller(self):
        seller = self.sign_up(self._deployment.api_urls[::-1])
        self._deployment.run_query(
            "UPDATE users SET email_verified_at = now() WHERE email = %s", seller["email"]
        )
        account = {"holderName": "Léa Martin", "iban": IBAN}
        self.send_request(seller, "PUT", "/me/payout-account", json=account)
        return seller

    def create_row(self, user, table_name, **body):
        row = self.send_request(user, "POST", f"/{table_name}", json=body)
        self.acknowledged.rows.append((table_name, row["id"]))
        return row

    def prepare_sale(self, seller, price=3000):
        """List a new copy, and have a new buyer, on the other process, open a thread about it."""
        photo = self.send_request(seller, "POST", "/media", files={"file": build_image_file()})
        self.acknowledged.photo_urls.append(photo["url"])
        parts = {"condition": "cib", "hasBox": True, "hasManual": True, "hasMedia": True}
        copy = self.create_row(
            seller, "copies", id=str(uuid4()), gameId=self._game_id, region="PAL", **parts
        )
        terms = {"price": price, "shippingCost": SHIPPING_COST, "photoUrls": [photo["url"]]}
        listing = self.create_row(seller, "listings", copyId=copy["id"], **terms)
        buyer = self.sign_up(self._deployment.api_urls)
        thread = self.create_row(buyer, "threads", listingId=listing["id"])
        return Sale(seller, buyer, listing, thread["id"])

    def send_message(self, sale):
        body = {"id": str(uuid4()), "threadId": sale.thread_id, "text": MESSAGE_TEXT}
        self.create_row(sale.buyer, "messages", **body)

    def trade_game(self, sale, is_cancelled=False):
        """Buy the listing, then end the order in a refund or in a payout."""
        total = sale.listing["price"] + SHIPPING_COST
        body = {"listingId": sale.listing["id"], "address": ADDRESS, "expectedTotal": total}
        order = self.create_row(sale.buyer, "orders", **body)
        self.send_request({"api_urls": [self._deployment.gateway_url]}, "POST", order["paymentUrl"])
        path = f"/orders/{order['id']}"

        def change_order(user, method, suffix="", **body):
            status = self.send_request(user, method, path + suffix, json=body)["status"]
            self.acknowledged.order_statuses[order["id"]] = status

        change_order(sale.buyer, "POST", "/payment/sync")
        if is_cancelled:
            change_order(sale.seller, "PATCH", status="cancelled")
        else:
            change_order(sale.seller, "PATCH", status="shipped", trackingNumber="6A12345678901")
            change_order(sale.buyer, "PATCH", status="completed")
        self.finished_order_ids.append(order["id"])
