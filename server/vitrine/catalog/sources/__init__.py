"""One reader per catalog source. Each exposes `list_batches(path)` and touches no database."""
