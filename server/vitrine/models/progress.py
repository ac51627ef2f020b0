"""The XP ledger, badges and sets."""
