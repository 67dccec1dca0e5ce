"""Restores the JSON export that the app writes."""
