"""The dev stand-in's page, through the real webhook route."""

import pytest

from dev.stand_ins.payment import create_payment_stand_in
from test.builders.listings import create_listing
from test.builders.orders import ADDRESS
from vitrine.main import create_app


@pytest.fixture
def stand_in(settings):
    return create_payment_stand_in(settings)


@pytest.fixture
def payment_gateway(stand_in):
    return stand_in[0]


@pytest.fixture
def shared_app(settings, gateways, stand_in):
    app = create_app(settings, gateways)
    app.include_router(stand_in[1])
    return app


@pytest.fixture
async def order(client, session):
    listing = await create_listing(session)
    body = {"listingId": str(listing.id), "address": ADDRESS, "expectedTotal": 3500}
    return (await client.post("/orders", json=body)).json()


async def test_the_page_shows_the_total(order, anonymous_client):
    assert "35,00" in (await anonymous_client.get(order["paymentUrl"])).text


@pytest.mark.parametrize(
    ("choice", "expected"), [("pay", "succeeded"), ("refuse", "refused"), ("abandon", "pending")]
)
async def test_each_choice_reaches_the_order(order, client, anonymous_client, choice, expected):
    await anonymous_client.post(order["paymentUrl"], data={"choice": choice})

    assert (await client.get(f"/orders/{order['id']}")).json()["paymentStatus"] == expected


async def test_the_return_keeps_the_address_at_which_the_phone_reaches_the_api(
    order, anonymous_client
):
    response = await anonymous_client.post(order["paymentUrl"], data={"choice": "pay"})

    assert response.headers["location"] == "/payments/return"
