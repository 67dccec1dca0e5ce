"""Copies of catalog artwork in the server's own storage."""
