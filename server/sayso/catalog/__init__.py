"""Catalog and place search."""
