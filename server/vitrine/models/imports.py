"""Collection imports and their rows."""
