"""The copies that a user owns, and their value."""
