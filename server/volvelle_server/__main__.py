"""Runs the API: `python -m volvelle_server`."""

import logging
import sys
from contextlib import suppress

from pydantic import ValidationError

from volvelle_server.config.settings import Settings
from volvelle_server.main import create_application, create_server


def load_settings() -> Settings:
    """Return the settings, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit("\n".join(lines))


def main() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    settings = load_settings()
    server = create_server(create_application(settings), settings)
    print(f"Starting the Volvelle API on {settings.api_host}:{settings.api_port}", flush=True)
    with suppress(KeyboardInterrupt):
        server.run()


if __name__ == "__main__":
    main()
