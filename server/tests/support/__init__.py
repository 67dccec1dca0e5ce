"""Helpers that fixtures and tests share."""
