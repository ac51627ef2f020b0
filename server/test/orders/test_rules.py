from decimal import ROUND_HALF_UP, Decimal
from string import digits

import pytest
from hypothesis import given
from hypothesis import strategies as st

from test.builders.orders import build_french_iban
from vitrine.core.errors import InvalidInputError
from vitrine.core.settings.payments import PaymentSettings
from vitrine.orders.iban import normalize_iban
from vitrine.orders.rules import derive_gateway_key
from vitrine.orders.terms import compute_proceeds

totals = st.integers(100, 1_010_000)
payment_settings = st.builds(
    PaymentSettings,
    processing_cost_basis_points=st.integers(0, 1000),
    processing_cost_fixed_cents=st.integers(0, 80),
)
french_ibans = st.text(digits, min_size=23, max_size=23).map(build_french_iban)


@given(payment_settings, totals)
def test_the_processing_cost_is_rounded_half_up(settings, total):
    variable_cost = Decimal(total) * settings.processing_cost_basis_points / 10_000
    expected = variable_cost.quantize(1, ROUND_HALF_UP) + settings.processing_cost_fixed_cents

    assert compute_proceeds(settings, total).processing_cost == expected


@given(payment_settings, totals)
def test_a_seller_always_receives_something(settings, total):
    assert 0 < compute_proceeds(settings, total).seller_proceeds <= total


@given(french_ibans)
def test_an_iban_is_accepted_in_lower_case_and_with_spaces(iban):
    assert normalize_iban(" ".join(iban.lower())) == iban


@given(french_ibans, st.integers(2, 26), st.integers(1, 9))
def test_any_single_wrong_digit_invalidates_an_iban(iban, index, offset):
    mistyped = f"{iban[:index]}{(int(iban[index]) + offset) % 10}{iban[index + 1 :]}"

    with pytest.raises(InvalidInputError):
        normalize_iban(mistyped)


@pytest.mark.parametrize(
    "iban",
    ["BE68539007547034", "CH9300762011623852957", "FR1420041010050500013M02606"],
)
def test_ibans_of_the_sepa_area_are_accepted(iban):
    assert normalize_iban(iban) == iban


@pytest.mark.parametrize("text", ["", "FR76", "SA0380000000608010167519", "FR" + "٧" * 25])
def test_anything_else_is_refused(text):
    with pytest.raises(InvalidInputError):
        normalize_iban(text)


@given(st.uuids(), st.integers(1, 1000))
def test_each_attempt_has_its_own_gateway_key(order_id, attempt_number):
    keys = {derive_gateway_key("pay", order_id, attempt_number + offset) for offset in (0, 0, 1)}

    assert len(keys) == 2


def test_a_gateway_without_its_keys_is_a_configuration_error():
    with pytest.raises(ValueError, match="HYPERSWITCH_WEBHOOK_KEY"):
        PaymentSettings(hyperswitch_url="https://pay.example.com", hyperswitch_api_key="key")
