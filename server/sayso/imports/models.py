"""Tables of the imports feature."""
