import subprocess

import pytest
from alembic import command
from pydantic import ValidationError

from databases import SERVER_DIRECTORY, build_alembic_config, create_temporary_database
from tests.support.deployment import SERVER_COMMAND
from tests.support.device import TIMEOUT_SECONDS
from volvelle_server.config.settings import Settings
from volvelle_server.openapi import render_openapi_document


def test_committed_openapi_document_is_current():
    is_current = (SERVER_DIRECTORY / "openapi.json").read_text() == render_openapi_document()

    assert is_current, "run `poetry -C server run python -m volvelle_server.openapi openapi.json`"


def test_migrations_match_the_models_after_a_downgrade_and_upgrade():
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        # Raises if autogeneration finds a difference.
        command.check(config)


def test_health_identifies_the_service(server):
    response = server.send_request("GET", "/health")

    assert response.json() == {"service": "volvelle", "protocolVersion": 1}


def test_server_refuses_to_start_without_a_secret(deployment):
    result = subprocess.run(
        SERVER_COMMAND,
        env=deployment.build_environment(JWT_SECRET=""),
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert (result.returncode, result.stderr) == (1, "JWT_SECRET: Field required\n")


@pytest.mark.parametrize(
    "secret", ["f3a91c07be", "a" * 64, "change-this-to-a-long-random-string-of-yours"]
)
def test_weak_secret_is_refused_without_being_printed(secret):
    with pytest.raises(ValidationError, match="32 random characters") as error:
        Settings(jwt_secret=secret)

    assert secret not in str(error.value)
