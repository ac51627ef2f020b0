"""The games that users wish for."""
