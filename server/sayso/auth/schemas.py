from typing import Annotated

from pydantic import Field

from sayso.accounts.emails import EmailAddress
from sayso.accounts.schemas import Account
from sayso.core.schemas import ApiModel, TrimmedText


class CodeRequest(ApiModel):
    email: EmailAddress


class EmailSignIn(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$", max_length=6)]


class AppleSignIn(ApiModel):
    identity_token: Annotated[TrimmedText, Field(max_length=8192)]
    authorization_code: Annotated[TrimmedText, Field(max_length=512)]
    nonce: Annotated[
        TrimmedText,
        Field(
            max_length=256,
            description="The raw nonce. The token's `nonce` claim is its SHA-256 digest in hex.",
        ),
    ]


class SignInResult(ApiModel):
    token: str
    user: Account
