"""A user's synced records."""
