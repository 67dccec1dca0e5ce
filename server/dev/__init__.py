"""Development entry points, fake adapters and sample data. Not part of the wheel."""
