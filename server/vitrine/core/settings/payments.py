"""Settings of the payment gateway."""

from typing import Self

from pydantic import BaseModel, Field, SecretStr, model_validator


class PaymentSettings(BaseModel):
    # Buying and selling are closed while this is unset.
    hyperswitch_url: str | None = Field(None, pattern=r"^https?://\S+$")
    hyperswitch_api_key: SecretStr = SecretStr("")
    hyperswitch_webhook_key: SecretStr = SecretStr("")
    hyperswitch_profile_id: str | None = None
    # Separate from `secret_key`, which can then be rotated without losing the stored IBANs.
    iban_encryption_key: SecretStr | None = Field(None, min_length=32)

    # The upper bounds keep the payout of the cheapest listing (100 cents) positive.
    processing_cost_basis_points: int = Field(150, ge=0, le=1000)
    processing_cost_fixed_cents: int = Field(25, ge=0, le=80)

    payment_requests_per_hour: int = 120

    @model_validator(mode="after")
    def require_gateway_keys(self) -> Self:
        keys = (self.hyperswitch_api_key, self.hyperswitch_webhook_key, self.iban_encryption_key)
        if self.hyperswitch_url and not all(keys):
            raise ValueError(
                "HYPERSWITCH_URL needs HYPERSWITCH_API_KEY, HYPERSWITCH_WEBHOOK_KEY "
                "and IBAN_ENCRYPTION_KEY"
            )
        return self
