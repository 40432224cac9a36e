"""Runs the API for development, with a mail catcher that prints each sign-in code.

DATABASE_URL, API_HOST (default 127.0.0.1) and API_PORT (default 8000) override the defaults.
"""

import argparse
import asyncio
import logging
import os
import secrets
import signal
import socket
import sys
from contextlib import ExitStack, suppress
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from databases import (
    LOCAL_SERVER_URL,
    create_database_if_missing,
    create_temporary_database,
    migrate_database,
)
from mail_catcher import LOOPBACK_HOST, run_mail_catcher
from volvelle_server.apps.media.storage import PhotoStorage
from volvelle_server.apps.purge.service import RETENTION_PERIOD, run_purge
from volvelle_server.config.database import Database
from volvelle_server.config.settings import Settings
from volvelle_server.main import create_application, create_server

DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def print_line(line: str) -> None:
    sys.stdout.write(f"{line}\n")
    sys.stdout.flush()


def print_message(message: EmailMessage) -> None:
    print_line(f"Mail to {message['To']}: {message['Subject']}")


def load_or_create_secret(data_directory: Path) -> SecretStr:
    """Keep a random secret in `data_directory`, so that sessions survive a restart."""
    path = data_directory / "jwt-secret"
    if not path.exists():
        data_directory.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


def prepare_development_database() -> str:
    database_url = os.getenv("DATABASE_URL") or f"{LOCAL_SERVER_URL}/volvelle_development"
    create_database_if_missing(database_url)
    migrate_database(database_url)
    return database_url


async def purge_after_retention_period(settings: Settings) -> None:
    """Run the purge with a clock that is past the expiry of every current tombstone."""
    database = Database(settings.database_url, pool_size=2)
    now = datetime.now(UTC) + RETENTION_PERIOD + timedelta(days=1)
    while not await run_purge(database, PhotoStorage(settings.media_directory), now=now):
        pass
    await database.close()
    print_line("Purge finished")


def serve_api(stack: ExitStack, *, is_temporary: bool) -> None:
    """Serve until a signal arrives, registering every resource on `stack`."""
    if is_temporary:
        database_url = stack.enter_context(create_temporary_database())
        data_directory = Path(stack.enter_context(TemporaryDirectory(prefix="volvelle-")))
    else:
        database_url = prepare_development_database()
        data_directory = DATA_DIRECTORY

    settings = Settings(
        database_url=database_url,
        api_port=int(os.getenv("API_PORT") or (0 if is_temporary else 8000)),
        jwt_secret=load_or_create_secret(data_directory),
        media_directory=data_directory / "media",
        sign_in_requests_per_ip_per_hour=1_000_000,
        smtp_host=LOOPBACK_HOST,
        smtp_port=stack.enter_context(run_mail_catcher(print_message)),
        smtp_security="insecure",
        smtp_username=None,
        smtp_sender="Volvelle <volvelle@localhost>",
    )
    application = CORSMiddleware(
        create_application(settings),
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    server = create_server(application, settings)
    listener = stack.enter_context(bind_listener(settings))

    async def serve() -> None:
        if is_temporary:
            asyncio.get_running_loop().add_signal_handler(
                signal.SIGUSR1,
                lambda: asyncio.create_task(purge_after_retention_period(settings)),
            )
        # The socket already queues connections, so clients can connect as soon as they read this.
        print_line(f"API listening on http://{settings.api_host}:{listener.getsockname()[1]}")
        await server.serve(sockets=[listener])

    with asyncio.Runner(loop_factory=server.config.get_loop_factory()) as runner:
        runner.run(serve())


def bind_listener(settings: Settings) -> socket.socket:
    try:
        return socket.create_server((settings.api_host, settings.api_port), backlog=1024)
    except OSError as error:
        sys.exit(f"The API cannot start: {error.strerror}. Set API_PORT or API_HOST to change it.")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a free port, and a database (on the server of TEST_DATABASE_URL) and media "
        "directory that are deleted at exit; SIGUSR1 purges as if 31 days had passed",
    )
    is_temporary = parser.parse_args().temporary
    logging.basicConfig(format="%(levelname)s %(name)s: %(message)s")
    # SIGTERM raises KeyboardInterrupt like Ctrl-C, so that the exit stack unwinds.
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    try:
        with suppress(KeyboardInterrupt), ExitStack() as stack:
            serve_api(stack, is_temporary=is_temporary)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        variable = "TEST_DATABASE_URL" if is_temporary else "DATABASE_URL"
        print_line(
            f"Sync is off: PostgreSQL is unreachable ({str(error).splitlines()[0]}). Start it, or "
            f"set {variable}=postgresql://USER:PASSWORD@HOST:5432/NAME for a user with CREATEDB."
        )
        # The app runs without the development API, but a test cannot.
        sys.exit(1 if is_temporary else 0)


if __name__ == "__main__":
    main()
