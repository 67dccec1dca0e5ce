"""Photos that users upload as artwork."""
