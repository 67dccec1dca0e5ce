"""Builds import files, and parses or imports them."""

import io
import zipfile

from sayso.imports.parsing.document import Document
from sayso.imports.parsing.pipeline import parse_file
from sayso.imports.parsing.types import ImportOptions
from tests.support.sync_client import SyncClient


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def parse_content(content, file_name="list.csv", **options):
    return parse_file(Document(file_name, encode_content(content)), ImportOptions(**options))


def parse_rows(content, file_name="list.csv", **options):
    return parse_content(content, file_name, **options).rows


def parse_titles(content, file_name="list.csv", **options):
    return [row.title for row in parse_rows(content, file_name, **options)]


def format_day(time):
    return time and time.date().isoformat()


def build_archive(members):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_numbered_csv(row_count):
    return "Title\n" + "".join(f"Title number {index}\n" for index in range(row_count))


def upload_file(account, content, file_name="list.csv", path="/imports", **form):
    files = {"file": (file_name, encode_content(content))}
    return account.client.post(path, files=files, data=form)


def start_import(account, content, file_name="list.csv", path="/imports", **form):
    job_id = upload_file(account, content, file_name, path, **form).raise_for_status().json()["id"]
    account.client.post(f"/imports/{job_id}/start").raise_for_status()
    return job_id


def get_job(account, job_id):
    return account.client.get(f"/imports/{job_id}").raise_for_status().json()


def get_counts(job):
    return job["added"], job["skipped"], job["failed"]


def pull_library(account):
    """Return the live records by collection name."""
    library = {}
    for page in SyncClient(account).pull_pages():
        for name, records in page.items():
            if isinstance(records, list) and name != "deletions":
                library.setdefault(name, []).extend(records)
    return library


def get_items_by_title(account):
    return {item["title"]: item for item in pull_library(account)["items"]}
