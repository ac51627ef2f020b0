"""In-app notifications, outgoing mail and live events."""
