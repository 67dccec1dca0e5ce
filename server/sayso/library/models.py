"""Tables of the library feature."""
