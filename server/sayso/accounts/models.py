from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from sayso.core.clock import get_current_time
from sayso.core.database import Base


def is_premium_active(premium_until: datetime | None) -> bool:
    return premium_until is not None and premium_until > get_current_time()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # None for an Apple account that supplied no verified address.
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    apple_refresh_token: Mapped[str | None]
    display_name: Mapped[str | None]
    premium_until: Mapped[datetime | None]
    # The version of the latest library write. It only changes under this row's lock.
    library_version: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_premium(self) -> bool:
        return is_premium_active(self.premium_until)


class DeletedAccount(Base):
    """Proof that an account was deleted, which makes its other phones erase their data.

    A missing user row alone is no proof: it is also missing after a restore from an older backup.
    """

    __tablename__ = "deleted_accounts"

    user_id_digest: Mapped[bytes] = mapped_column(primary_key=True)
    # Kept only until Apple confirms its revocation.
    apple_refresh_token: Mapped[str | None]
    deleted_at: Mapped[datetime] = mapped_column(default=get_current_time)
