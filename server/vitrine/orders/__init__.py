"""Orders, payments, payouts and ratings."""
