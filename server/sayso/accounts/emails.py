"""The one normal form of an email address."""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

MAX_EMAIL_INPUT_LENGTH = 320


def normalize_email(address: str) -> str:
    """Trim, lowercase and IDNA-encode `address`. Raise ValueError when it is malformed."""
    # A mail header parser would decode an RFC 2047 encoded word into a different address.
    if "=?" in address:
        raise ValueError("must be an email address")
    try:
        # test_environment admits the reserved .test domain. No DNS lookup is made.
        email = validate_email(address.strip(), check_deliverability=False, test_environment=True)
    except EmailNotValidError:
        raise ValueError("must be an email address") from None
    return (email.ascii_email or email.normalized).lower()


EmailAddress = Annotated[
    str,
    Field(max_length=MAX_EMAIL_INPUT_LENGTH, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
