"""Runs migrations against `DATABASE_URL`, or the `database_url` attribute of the config."""

from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the models registers their tables for `alembic revision --autogenerate`.
import volvelle_server.apps.media.models
import volvelle_server.apps.sync.models  # noqa: F401
from volvelle_server.config.database import Model, build_engine_url
from volvelle_server.config.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
