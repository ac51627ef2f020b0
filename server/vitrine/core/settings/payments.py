"""Settings of the payment gateway."""

from pydantic import BaseModel


class PaymentSettings(BaseModel):
    pass
