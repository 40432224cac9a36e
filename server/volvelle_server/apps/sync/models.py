from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, PrimaryKeyConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from volvelle_server.apps.accounts.models import Account
from volvelle_server.config.database import Model

# True for every row. Only a query that states it can use the partial sequence index, and the
# primary key does not start with `account_id`, so each query has exactly one usable index.
# Otherwise the planner picks the wrong one while its statistics show an account as empty, and
# scans the whole account for each record of a first upload.
HAS_SEQUENCE = text("sequence > 0")


class RecordRow(Model):
    """The winning version of a record."""

    __tablename__ = "records"
    __table_args__ = (
        PrimaryKeyConstraint("id", "type", "account_id"),
        Index(None, "account_id", "sequence", unique=True, postgresql_where=HAS_SEQUENCE),
    )

    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"))
    type: Mapped[str]
    id: Mapped[str]
    sequence: Mapped[int]
    # When the server received the tombstone; null in a live record.
    tombstone_received_at: Mapped[datetime | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The validated record as JSON, which responses include without parsing it.
    payload: Mapped[str]


class Commit(Model):
    """A committed write. After a restore, a reused `sequence` has a different random `token`."""

    __tablename__ = "commits"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    sequence: Mapped[int] = mapped_column(primary_key=True)
    token: Mapped[str]
