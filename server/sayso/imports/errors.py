from sayso.core.errors import ApiError


class ImportStateError(ApiError):
    status_code = 409
    code = "import_state_conflict"
    default_message = "The import's state does not allow this operation."


class ImportFileError(ApiError):
    """The file as a whole is refused. The message of a syntax error contains "line <number>"."""

    status_code = 422


class FileTooLargeError(ImportFileError):
    status_code = 413
    code = "file_too_large"
    default_message = "The file exceeds the size limit."


class TooManyRowsError(ImportFileError):
    code = "too_many_rows"
    default_message = "The file exceeds the row limit."


class TooManyColumnsError(ImportFileError):
    code = "too_many_columns"
    default_message = "The file exceeds the column limit."


class ArchiveTooLargeError(ImportFileError):
    code = "archive_too_large"
    default_message = "The ZIP file exceeds the unpacked size limit."


class EmptyFileError(ImportFileError):
    code = "empty_file"
    default_message = "The file is empty."


class UnsupportedFileTypeError(ImportFileError):
    code = "unsupported_file_type"
    default_message = "The file is not CSV, JSON, OPML, ZIP or plain text."


class SpreadsheetWorkbookError(ImportFileError):
    code = "spreadsheet_workbook"
    default_message = "The file is a spreadsheet workbook. Save it as CSV."


class UnknownEncodingError(ImportFileError):
    code = "unknown_encoding"
    default_message = "The file is not UTF-8, UTF-16 or Windows-1252 text. Save it as UTF-8."


class MalformedCsvError(ImportFileError):
    code = "malformed_csv"
    default_message = "The file is not valid CSV."


class MalformedJsonError(ImportFileError):
    code = "malformed_json"
    default_message = "The file is not valid JSON."


class MalformedXmlError(ImportFileError):
    code = "malformed_xml"
    default_message = "The file is not valid XML."


class MalformedArchiveError(ImportFileError):
    code = "malformed_archive"
    default_message = "The ZIP file is damaged or encrypted. Download it again."


class MalformedBackupError(ImportFileError):
    code = "malformed_backup"
    default_message = "The file is not a complete Sayso export."


class UnsupportedBackupVersionError(ImportFileError):
    code = "unsupported_backup_version"
    default_message = "The export was written by a newer release."


class NoListFoundError(ImportFileError):
    code = "no_list_found"
    default_message = "The file contains no list of titles."


class SourceMismatchError(ImportFileError):
    code = "source_mismatch"
    default_message = "The file does not have the format of the requested source."


class UnknownColumnError(ImportFileError):
    code = "unknown_column"
    default_message = "The mapping names a column that the file does not have."
