"""The games that a user wishes for."""
