"""The Sayso server: HTTP API, background worker and operator commands."""
