"""Box recognition from local image features. It uses no database, storage or web framework."""
