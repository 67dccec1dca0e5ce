"""Tables of the sharing feature."""
