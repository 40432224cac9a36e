"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
# Without a user name, libpq uses PGUSER or the operating system's user.
LOCAL_SERVER_URL = "postgresql://127.0.0.1:5432"
CONNECT_TIMEOUT_SECONDS = 3


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}" + (f"?{parts.query}" if parts.query else "")


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `TEST_DATABASE_URL`."""
    name = f"volvelle_test_{uuid4().hex}"
    database_url = replace_database_name(os.getenv("TEST_DATABASE_URL") or LOCAL_SERVER_URL, name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
