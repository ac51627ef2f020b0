from sqlalchemy import select

from test.builders.orders import IBAN
from vitrine.gateways.payment.interface import TransferResult
from vitrine.models.orders import PayoutAccount

OTHER_IBAN = "DE89370400440532013000"


async def save_account(client, iban=IBAN):
    return await client.put("/me/payout-account", json={"holderName": "Léa Martin", "iban": iban})


async def get_payout_status(client):
    return (await client.get("/me")).json()["payoutStatus"]


async def test_a_saved_account_shows_only_the_last_four_characters(client):
    response = await save_account(client, "fr76 3000 6000 0112 3456 7890 189")

    assert response.json() == {"status": "active", "holderName": "Léa Martin", "ibanLast4": "0189"}


async def test_the_iban_is_stored_encrypted(client, session):
    await save_account(client)

    assert IBAN[4:-4] not in str((await session.execute(select(PayoutAccount.__table__))).one())


async def test_a_mistyped_iban_is_refused(client):
    response = await save_account(client, IBAN[:-1] + "8")

    assert response.json()["code"] == "invalid_iban"
    assert await get_payout_status(client) == "none"


async def test_saving_needs_a_recent_authentication(client, clock):
    clock.advance_time(minutes=11)

    assert (await save_account(client)).json()["code"] == "reauthentication_required"


async def test_the_owner_is_warned_of_a_new_account(client, user, marketplace):
    await save_account(client)

    assert await marketplace.list_notification_titles(user.id) == ["Bank account saved"]


async def test_an_account_is_pending_until_the_gateway_accepts_it(
    client, marketplace, payment_gateway
):
    payment_gateway.start_outage()
    await save_account(client)
    assert await get_payout_status(client) == "pending"
    payment_gateway.restore_service()

    await marketplace.run_jobs()

    assert await get_payout_status(client) == "active"


async def test_a_refused_payout_goes_to_the_corrected_account_at_once(trade, marketplace, provider):
    await trade.reach_completed()
    provider.next_transfer_result = TransferResult.FAILED
    await marketplace.run_jobs()
    provider.next_transfer_result = TransferResult.SUCCEEDED

    await save_account(trade.seller_client, OTHER_IBAN)
    await marketplace.run_jobs()

    assert [transfer.destination for transfer in provider.transfers.values()] == [IBAN, OTHER_IBAN]
