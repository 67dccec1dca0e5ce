"""One reader per dump format. Each turns files into a stream of source records."""
