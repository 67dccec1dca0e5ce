"""Catalog and place search: parse the query, fetch candidates from the indexes, rank them."""
