"""The column that tells the app's delta sync which rows changed."""

from typing import Annotated

from sqlalchemy import BigInteger, text
from sqlalchemy.orm import mapped_column

CURRENT_TRANSACTION_ID = text("((pg_current_xact_id())::text)::bigint")

# The id of the transaction that last wrote the row. INSERT and UPDATE statements set it;
# ON CONFLICT DO UPDATE and textual SQL must assign it explicitly.
ChangeId = Annotated[
    int,
    mapped_column(
        BigInteger, server_default=CURRENT_TRANSACTION_ID, onupdate=CURRENT_TRANSACTION_ID
    ),
]
