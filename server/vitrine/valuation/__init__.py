"""Price estimates and their history."""
