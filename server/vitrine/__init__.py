"""The Vitrine server: HTTP API, scheduled jobs and operator commands."""
