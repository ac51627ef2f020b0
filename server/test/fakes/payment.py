"""A payment gateway that succeeds, refuses, fails or times out on demand.

A payment on which a test calls neither `capture_payment` nor `refuse_payment` is abandoned.
"""

from dataclasses import replace
from inspect import iscoroutinefunction
from secrets import token_hex

from dev.stand_ins.payment_provider import SimulatedPaymentProvider
from vitrine.gateways.payment.interface import PaymentGatewayError, TransferResult, WebhookNotice


async def do_nothing(method_name):
    pass


async def raise_gateway_error(method_name):
    raise PaymentGatewayError(f"{method_name} failed")


def build_failing_hook(failing_method_name, error_type=PaymentGatewayError):
    async def fail_method(method_name):
        if method_name == failing_method_name:
            raise error_type(f"{method_name} failed")

    return fail_method


class FakeProvider(SimulatedPaymentProvider):
    """Adds what only a bank or the provider's own staff can cause."""

    def set_chargeback(self, payment_ref, status):
        state = replace(self.payments[payment_ref], chargeback_status=status)
        return self.set_payment_state(payment_ref, state)

    def settle_transfer(self, key, result):
        self.transfers[key].result = result
        return self.sign_notice(WebhookNotice(token_hex(), transfer_key=key))

    def list_sent_amounts(self, kind):
        return [
            transfer.amount
            for transfer in self.transfers.values()
            if transfer.kind == kind and transfer.result == TransferResult.SUCCEEDED
        ]


class FakePaymentGateway:
    """Forwards each call to `provider`, between two hooks that take the method's name.

    A `before_call` that raises is an outage; an `after_call` that raises is a lost response.
    """

    def __init__(self):
        self.provider = FakeProvider()
        self.restore_service()

    def start_outage(self):
        self.before_call = raise_gateway_error

    def restore_service(self):
        self.before_call = self.after_call = do_nothing

    def __getattr__(self, method_name):
        method = getattr(self.provider, method_name)

        async def call_with_hooks(*arguments):
            await self.before_call(method_name)
            result = await method(*arguments)
            await self.after_call(method_name)
            return result

        return call_with_hooks if iscoroutinefunction(method) else method


def create_fake_payment_gateway():
    return FakePaymentGateway()
