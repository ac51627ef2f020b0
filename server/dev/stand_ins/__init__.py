"""Stand-ins for the services that development does without."""
