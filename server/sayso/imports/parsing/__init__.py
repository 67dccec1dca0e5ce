"""Turns the bytes of an uploaded file into rows. Has no database access."""
