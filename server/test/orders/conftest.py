import pytest


@pytest.fixture
def provider(payment_gateway):
    return payment_gateway.provider
