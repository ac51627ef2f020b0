"""A payment gateway that succeeds, abandons or refuses on demand."""


def create_fake_payment_gateway():
    return None
