from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from volvelle_server.config.database import Model


class Account(Model):
    """A journal's owner. A lock on this row serializes the account's writes."""

    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    last_commit_token: Mapped[str] = mapped_column(server_default="")
    max_purged_sequence: Mapped[int] = mapped_column(server_default="0")


class Session(Model):
    """A signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Model):
    """The last code issued for an address, until it is used."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    issued_at: Mapped[datetime]
    attempt_count: Mapped[int]


class RateLimitCounter(Model):
    """Events in a fixed window, keyed by the hash of an email address or IP address."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]
