"""The pipeline that merges source records into catalog entries."""
