"""Push and pull of library changes."""
