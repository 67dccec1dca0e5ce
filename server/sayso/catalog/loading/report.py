"""The outcome of a load."""

from dataclasses import dataclass, field

MAX_REJECTION_EXAMPLES = 20


class DumpFormatError(Exception):
    """A file is not of the requested format, or is damaged. Nothing has been written."""


@dataclass
class LoadReport:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    unmatched_count: int = 0
    """Enrichment records for works that the catalog does not have."""
    rejected_count: int = 0
    rejection_examples: list[str] = field(default_factory=list)

    def add_counts(self, other: "LoadReport") -> None:
        self.added_count += other.added_count
        self.updated_count += other.updated_count
        self.unchanged_count += other.unchanged_count
        self.unmatched_count += other.unmatched_count

    def add_rejection(self, message: str) -> None:
        self.rejected_count += 1
        if len(self.rejection_examples) < MAX_REJECTION_EXAMPLES:
            self.rejection_examples.append(message)
