"""Sign-in, sessions and request authentication."""
