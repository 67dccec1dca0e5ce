"""One reader per source. Each one detects its format and converts it to rows."""
