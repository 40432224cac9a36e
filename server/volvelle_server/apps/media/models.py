from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from volvelle_server.apps.accounts.models import Account
from volvelle_server.config.database import Model


class Photo(Model):
    """An uploaded file. Each account has its own namespace of photo ids."""

    __tablename__ = "photos"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sha256: Mapped[str]
    byte_count: Mapped[int]
    # When the purge first found no live record that refers to the photo.
    unreferenced_since: Mapped[datetime | None]
