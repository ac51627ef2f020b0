import pytest

from test.builders.trades import Marketplace


@pytest.fixture
def provider(payment_gateway):
    return payment_gateway.provider


@pytest.fixture
def marketplace(context, session, sign_in, anonymous_client):
    return Marketplace(context, session, sign_in, anonymous_client)


@pytest.fixture
async def trade(marketplace):
    return await marketplace.create_trade()


@pytest.fixture
async def moderator_client(marketplace):
    return await marketplace.sign_in_moderator()
