from dev.settings import DevSettings
from test.builders import save_row
from test.fakes.clock import START_TIME
from vitrine.models.catalog import Region
from vitrine.models.orders import Order, OrderStatus, PayoutAccount, PayoutStatus, Rating
from vitrine.models.valuation import Condition
from vitrine.orders.iban import encrypt_iban

IBAN = "FR7630006000011234567890189"
ADDRESS = {
    "name": "Malik Benali",
    "line1": "12 rue des Lilas",
    "postcode": "69003",
    "city": "Lyon",
    "country": "FR",
}
ENCRYPTED_IBAN = encrypt_iban(DevSettings(_env_file=None, database_url="unused"), IBAN)


def build_french_iban(account_number):
    """Prefix 23 digits with the country and the check digits; 1527 is "FR" in digits."""
    return f"FR{98 - int(account_number + '152700') % 97:02d}{account_number}"


async def create_order(session, buyer, seller, game, **overrides):
    """Insert an order, completed by default, that has no listing and no payment."""
    status = overrides.get("status", OrderStatus.COMPLETED)
    defaults = {
        "buyer_id": buyer.id if buyer else None,
        "seller_id": seller.id if seller else None,
        "game_id": game.id,
        "condition": Condition.CIB,
        "has_box": True,
        "has_manual": True,
        "has_media": True,
        "region": game.region or Region.PAL,
        "amount": 3000,
        "shipping_cost": 500,
        "address": ADDRESS,
        "status": status,
        "created_at": START_TIME,
        "updated_at": START_TIME,
        "paid_at": None if status == OrderStatus.PENDING_PAYMENT else START_TIME,
        "completed_at": START_TIME if status == OrderStatus.COMPLETED else None,
    }
    return await save_row(session, Order(**defaults | overrides))


async def create_payout_account(session, user, **overrides):
    defaults = {
        "status": PayoutStatus.ACTIVE,
        "holder_name": user.display_name,
        "encrypted_iban": ENCRYPTED_IBAN,
        "iban_last4": IBAN[-4:],
        "updated_at": START_TIME,
    }
    return await save_row(session, PayoutAccount(user_id=user.id, **defaults | overrides))


async def create_rating(session, order, **overrides):
    """Insert the buyer's rating of the seller."""
    defaults = {
        "rater_id": order.buyer_id,
        "ratee_id": order.seller_id,
        "stars": 5,
        "created_at": START_TIME,
    }
    return await save_row(session, Rating(order_id=order.id, **defaults | overrides))
