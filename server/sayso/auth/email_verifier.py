"""Proves control of an email address with a one-time code."""

import hmac
import secrets
from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayso.adapters.mail import Mail, MailUnavailableError
from sayso.auth.errors import CodeExpiredError, InvalidCodeError, TooManyAttemptsError
from sayso.auth.models import SignInCode
from sayso.core.clock import get_current_time
from sayso.core.digests import compute_keyed_digest
from sayso.core.errors import ApiError
from sayso.core.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit
from sayso.core.runtime import Runtime

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5

ADDRESS_LIMITS = [
    RateLimit("codes-per-address", 5, timedelta(minutes=15)),
    RateLimit("daily-codes-per-address", 20, timedelta(days=1)),
]
CLIENT_CODE_LIMIT = RateLimit("codes-per-client", 30, timedelta(minutes=15))
CLIENT_SIGN_IN_LIMIT = RateLimit("sign-ins-per-client", 60, timedelta(minutes=15))


class EmailVerifier:
    """Never reads `users`, so it cannot reveal who has an account."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime

    async def send_code(self, email: str, client_key: str) -> None:
        """Mail a new code. The previous code stays valid if the mail is not accepted."""
        await run_in_threadpool(self._enforce_send_limits, email, client_key)
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
        try:
            await self._runtime.adapters.mailer.send(_build_mail(email, code))
        except MailUnavailableError:
            await run_in_threadpool(self._refund_address_limits, email)
            raise
        await run_in_threadpool(self._store_code, email, code)

    def verify_code(self, email: str, code: str, client_key: str) -> None:
        """Consume the code, or raise the ApiError that says why it is refused."""
        enforce_rate_limit(self._runtime, CLIENT_SIGN_IN_LIMIT, client_key)
        with self._runtime.transaction() as session:
            refusal = self._record_attempt(session, email, code)
        # Raised after the commit, since a rollback would forget the failed attempt.
        if refusal is not None:
            raise refusal

    def _record_attempt(self, session: Session, email: str, code: str) -> ApiError | None:
        stored_code = session.get(SignInCode, email, with_for_update=True)
        if stored_code is None:
            return InvalidCodeError()
        if stored_code.expires_at <= get_current_time():
            return CodeExpiredError()
        if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
            return TooManyAttemptsError()
        if not hmac.compare_digest(stored_code.code_digest, self._hash_code(email, code)):
            stored_code.failed_attempt_count += 1
            return InvalidCodeError()
        session.delete(stored_code)
        return None

    def _enforce_send_limits(self, email: str, client_key: str) -> None:
        enforce_rate_limit(self._runtime, CLIENT_CODE_LIMIT, client_key)
        for limit in ADDRESS_LIMITS:
            enforce_rate_limit(self._runtime, limit, email)

    def _refund_address_limits(self, email: str) -> None:
        for limit in ADDRESS_LIMITS:
            refund_rate_limit(self._runtime, limit, email)

    def _store_code(self, email: str, code: str) -> None:
        values = {
            "code_digest": self._hash_code(email, code),
            "failed_attempt_count": 0,
            "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        with self._runtime.transaction() as session:
            session.execute(
                insert(SignInCode)
                .values(email=email, **values)
                .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
            )

    def _hash_code(self, email: str, code: str) -> bytes:
        return compute_keyed_digest(self._runtime.settings, f"sign-in-code:{email}:{code}")


def _build_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Sayso code",
        body=(
            f"Your Sayso sign-in code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )
