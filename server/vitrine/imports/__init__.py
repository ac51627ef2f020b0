"""Import and export of a collection."""
