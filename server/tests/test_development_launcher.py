import os
import signal
import socket
import subprocess
import sys

import pytest

from tests.support.device import HTTP_CLIENT, TIMEOUT_SECONDS
from tests.support.factories import build_memory, build_tombstone
from tests.support.launcher import LAUNCHER_PATH, run_temporary_api


@pytest.fixture(scope="module")
def api():
    with run_temporary_api() as api:
        yield api


def test_printed_code_signs_in(api, email):
    assert api.sign_in(email).post_sync().status_code == 200


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("http://localhost:8081", 200), ("https://example.com", 400)]
)
def test_cors_allows_only_the_local_preview(api, origin, expected_status):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    assert HTTP_CLIENT.options(f"{api.url}/sync", headers=headers).status_code == expected_status


def test_sigusr1_purges_tombstones(api, email):
    phone = api.sign_in(email)
    phone.upload_record(build_tombstone(build_memory()))

    api.process.send_signal(signal.SIGUSR1)

    assert api.read_line() == "Purge finished"
    assert phone.download_journal() == []


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_signal_stops_the_launcher_while_a_client_is_connected(signal_number, email):
    with run_temporary_api() as api, api.sign_in(email).listen_for_notices():
        api.process.send_signal(signal_number)

        assert api.process.wait(TIMEOUT_SECONDS) == 0


def test_unreachable_database_is_reported_in_one_line():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/volvelle"
        result = subprocess.run(
            [sys.executable, LAUNCHER_PATH],
            env=os.environ | {"DATABASE_URL": database_url},
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )

    [line] = (result.stdout + result.stderr).splitlines()
    assert "DATABASE_URL" in line
    assert result.returncode == 0
