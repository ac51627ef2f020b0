"""Sign-in, profiles and personal data."""
