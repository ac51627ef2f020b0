"""Random histories of orders over an unreliable gateway, checked against the gateway's books."""

from random import Random

import pytest
from sqlalchemy import select

from test.builders.orders import build_french_iban
from vitrine.gateways.payment.interface import PaymentGatewayError, TransferResult
from vitrine.models.orders import Dispute, Order
from vitrine.models.payments import ChargebackStatus, Payment, PaymentStatus, TransferKind

TRADE_COUNT = 8
STEPS_PER_TRADE = 12
GATEWAY_FAILURE_RATE = 0.12
WEBHOOK_DELAY_RATE = 0.3
ELAPSED_TIMES = [{"seconds": 5}, {"minutes": 6}, {"minutes": 16}, {"hours": 2}, {"days": 8}]


class Simulation:
    def __init__(self, seed, marketplace, payment_gateway, moderator_client):
        self.random = Random(seed)
        self.marketplace = marketplace
        self.gateway = payment_gateway
        self.provider = payment_gateway.provider
        self.moderator_client = moderator_client
        self.sent_webhooks = []
        self.ibans_by_seller_id = {}
        self.gateway.before_call = self.gateway.after_call = self.fail_sometimes

    async def fail_sometimes(self, method_name):
        if self.random.random() < GATEWAY_FAILURE_RATE:
            raise PaymentGatewayError(f"{method_name} timed out")

    async def run_step(self, trade):
        weights_by_step = {
            self.act_as_expected: 12,
            self.capture_any_payment: 1,
            self.refuse_payment: 1,
            self.move_chargeback: 1,
            self.settle_transfer: 1,
            self.redeliver_webhook: 1,
            self.run_jobs: 3,
        }
        [step] = self.random.choices(list(weights_by_step), weights_by_step.values())
        await step(trade)

    async def act_as_expected(self, trade):
        """Take one of the actions that the order's status offers."""
        status = trade.order_id and await trade.get_status()
        steps_by_status = {
            "pending_payment": [self.pay_order] * 6 + [self.cancel_order],
            "paid": [self.ship_order] * 6 + [self.cancel_order],
            "shipped": [self.confirm_receipt, self.open_dispute],
            "disputed": [self.rule_on_dispute],
            "completed": [self.rule_on_dispute, self.run_jobs],
        }
        await self.random.choice(steps_by_status.get(status, [self.start_checkout]))(trade)

    async def start_checkout(self, trade):
        await trade.request_checkout()

    async def pay_order(self, trade):
        await trade.request_checkout()
        state = self.provider.payments.get(trade.payment_ref)
        if state and not state.captured_amount:
            await self.send_webhook(self.provider.capture_payment(trade.payment_ref))

    async def ship_order(self, trade):
        await trade.request_shipment()

    async def confirm_receipt(self, trade):
        await trade.request_completion()

    async def open_dispute(self, trade):
        await trade.request_dispute()

    async def cancel_order(self, trade):
        for client in (trade.seller_client, trade.buyer_client):
            await trade.request_cancellation(client)

    async def rule_on_dispute(self, trade):
        outcome = self.random.choice(["completed", "refunded"])
        is_returned = self.random.random() < 0.5
        await trade.request_ruling(self.moderator_client, outcome, isGameReturned=is_returned)

    async def capture_any_payment(self, trade):
        """Refused and cancelled payments succeed too, as they can at a real provider."""
        refs = [ref for ref, state in self.provider.payments.items() if not state.captured_amount]
        if refs:
            await self.send_webhook(self.provider.capture_payment(self.random.choice(refs)))

    async def refuse_payment(self, trade):
        state = self.provider.payments.get(trade.payment_ref)
        if state and state.status == PaymentStatus.PENDING:
            await self.send_webhook(self.provider.refuse_payment(trade.payment_ref))

    async def move_chargeback(self, trade):
        """A chargeback on money that has already left is the operator's loss, and is left out."""
        state = self.provider.payments.get(trade.payment_ref)
        if (
            not state
            or not state.captured_amount
            or await self.list_live_transfers(trade.payment_ref)
        ):
            return
        if state.chargeback_status is None:
            status = ChargebackStatus.OPEN
        elif state.chargeback_status == ChargebackStatus.OPEN:
            status = self.random.choice([ChargebackStatus.WON, ChargebackStatus.LOST])
        else:
            return
        await self.send_webhook(self.provider.set_chargeback(trade.payment_ref, status))

    async def settle_transfer(self, trade):
        if keys := self.list_pending_transfer_keys():
            result = self.random.choice([TransferResult.SUCCEEDED, TransferResult.FAILED])
            await self.send_webhook(self.provider.settle_transfer(keys[0], result))

    async def redeliver_webhook(self, trade):
        """Deliver an earlier webhook: late, out of order, or for the second time."""
        if self.sent_webhooks:
            await self.marketplace.deliver_webhook(self.random.choice(self.sent_webhooks))

    async def run_jobs(self, trade):
        self.provider.next_transfer_result = self.random.choice(list(TransferResult))
        await self.marketplace.run_jobs(**self.random.choice(ELAPSED_TIMES))

    async def send_webhook(self, webhook):
        self.sent_webhooks.append(webhook)
        if self.random.random() > WEBHOOK_DELAY_RATE:
            await self.marketplace.deliver_webhook(webhook)

    def list_pending_transfer_keys(self):
        transfers = self.provider.transfers.items()
        return [key for key, transfer in transfers if transfer.result == TransferResult.PENDING]

    async def list_live_transfers(self, payment_ref):
        """Return the provider's refunds of the payment, and payouts if it paid for its order."""
        order = await self.get_order(payment_ref)
        destinations = {payment_ref}
        if order.paid_at and order.payment_ref == payment_ref:
            destinations.add(self.ibans_by_seller_id[order.seller_id])
        return [
            transfer
            for transfer in self.provider.transfers.values()
            if transfer.destination in destinations and transfer.result != TransferResult.FAILED
        ]

    async def get_order(self, payment_ref):
        payment = await self.marketplace.get_row(Payment, payment_ref)
        return await self.marketplace.get_row(Order, payment.order_id)

    async def settle_everything(self):
        """Restore the gateway, let the bank and the moderators decide, and let time pass."""
        self.gateway.restore_service()
        self.provider.next_transfer_result = TransferResult.SUCCEEDED
        for key in self.list_pending_transfer_keys():
            self.provider.settle_transfer(key, TransferResult.SUCCEEDED)
        for ref, state in self.provider.payments.items():
            if state.chargeback_status == ChargebackStatus.OPEN:
                self.provider.set_chargeback(ref, ChargebackStatus.WON)
        for webhook in self.sent_webhooks:
            await self.marketplace.deliver_webhook(webhook)
        for _ in range(3):
            await self.marketplace.run_jobs(days=15)
            await self.refund_open_disputes()

    async def refund_open_disputes(self):
        statement = select(Dispute.order_id).where(Dispute.resolved_at.is_(None))
        ruling = {"outcome": "refunded", "isGameReturned": True, "explanation": "Fin du test."}
        for order_id in (await self.marketplace.session.scalars(statement)).all():
            await self.moderator_client.post(f"/orders/{order_id}/dispute/resolution", json=ruling)

    async def create_trades(self):
        """Give each seller their own IBAN, by which the provider's payouts are told apart."""
        trades = [await self.marketplace.create_trade() for _ in range(TRADE_COUNT)]
        for index, trade in enumerate(trades):
            iban = build_french_iban(f"{index:023d}")
            self.ibans_by_seller_id[trade.listing.seller_id] = iban
            body = {"holderName": "Léa", "iban": iban}
            await trade.seller_client.put("/me/payout-account", json=body)
        return trades


@pytest.mark.parametrize("seed", range(4))
async def test_every_captured_cent_is_refunded_once_or_paid_out_once(
    marketplace, payment_gateway, moderator_client, provider, seed
):
    simulation = Simulation(seed, marketplace, payment_gateway, moderator_client)
    trades = await simulation.create_trades()

    for trade in trades:
        for _ in range(STEPS_PER_TRADE):
            await simulation.run_step(trade)
    await simulation.settle_everything()

    captured = {ref: state for ref, state in provider.payments.items() if state.captured_amount}
    assert captured
    for ref, state in captured.items():
        order = await simulation.get_order(ref)
        if state.chargeback_status == ChargebackStatus.LOST:
            expected = []
        elif order.status == "completed" and order.payment_ref == ref:
            expected = [(TransferKind.PAYOUT, state.captured_amount - order.processing_cost)]
        else:
            expected = [(TransferKind.REFUND, state.captured_amount)]
        transfers = await simulation.list_live_transfers(ref)
        assert [(transfer.kind, transfer.amount) for transfer in transfers] == expected
    for trade in trades:
        is_sold = await trade.get_listing_status() == "sold"
        assert await trade.is_copy_with_seller() != is_sold
