"""Import of lists kept elsewhere."""
