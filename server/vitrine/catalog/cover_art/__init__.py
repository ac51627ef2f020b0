"""Generated box art for games that have no cover."""
