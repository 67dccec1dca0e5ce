"""Checks a session within the statements that it runs, which saves search a round trip."""

from collections.abc import Mapping
from functools import lru_cache

from psycopg.rows import TupleRow
from sqlalchemy import TextClause, text

from sayso.auth.sessions import fetch_revocation_error, fetch_session_user
from sayso.auth.tokens import TokenClaims
from sayso.core.read_pool import ReadPool


class SessionReader:
    """A RowReader that raises the errors of `fetch_session_user` if the session is revoked."""

    def __init__(self, pool: ReadPool, claims: TokenClaims) -> None:
        self._pool = pool
        self._claims = claims
        self._is_session_checked = False

    async def fetch_rows(
        self, statement: TextClause, parameters: Mapping[str, object]
    ) -> list[TupleRow]:
        """Return the rows of `statement` in any order. Its first column must never be NULL."""
        rows = await self._pool.fetch_rows(
            _add_session_check(statement), {**parameters, "session_id": self._claims.session_id}
        )
        if not rows:
            raise await fetch_revocation_error(self._pool, self._claims)
        self._is_session_checked = True
        return [] if rows[0][0] is None else rows

    async def require_session(self) -> None:
        """Check the session, unless a statement already has."""
        if not self._is_session_checked:
            await fetch_session_user(self._pool, self._claims)


@lru_cache(maxsize=100)
def _add_session_check(statement: TextClause) -> TextClause:
    """The result has no row for a revoked session, and a row of NULLs if `statement` has none."""
    return text(f"""
        SELECT result.* FROM device_sessions LEFT JOIN ({statement.text}) AS result ON true
        WHERE device_sessions.id = :session_id
    """)
