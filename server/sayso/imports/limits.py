"""Size limits of an import. Input beyond them is refused before anything is written."""

MEBIBYTE = 1024 * 1024

MAX_FILE_BYTES = 5 * MEBIBYTE
MAX_BACKUP_BYTES = 64 * MEBIBYTE
MAX_ROW_COUNT = 5_000
# Blank lines included. A spreadsheet can save all its 1,048,576 rows although they are empty.
MAX_LINE_COUNT = 1_200_000
MAX_COLUMN_COUNT = 200
MAX_COLUMN_NAME_LENGTH = 100
MAX_ARCHIVE_MEMBER_COUNT = 5_000
MAX_UNPACKED_BYTES = 25 * MEBIBYTE
