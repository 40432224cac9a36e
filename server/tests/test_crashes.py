"""Kills the server or cuts its database connections, and checks the recovery."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import psycopg
import pytest

from databases import connect_to_maintenance_database, get_database_name
from tests.support.deployment import wait_until
from tests.support.device import get_error, receive_notice
from tests.support.factories import JPEG, build_memory
from tests.support.purge import purge_on_day


@pytest.fixture(scope="module")
def deployment(module_deployment):
    return module_deployment


@pytest.fixture(scope="module")
def server(deployment):
    return deployment.start_instance()


def kill_during_write(deployment, server, *, table, send_request):
    """Kill `server` while the request's transaction waits to write to `table`."""
    # Waits for the start-up purge, which would otherwise be taken for the waiting request.
    purge_on_day(deployment, 0)
    waiting_writers = "SELECT FROM pg_locks WHERE relation = %s::regclass AND NOT granted"
    with psycopg.connect(deployment.database_url) as connection, ThreadPoolExecutor() as pool:
        connection.execute(f"LOCK TABLE {table} IN EXCLUSIVE MODE")
        response = pool.submit(send_request)
        wait_until(lambda: connection.execute(waiting_writers, [table]).rowcount)
        server.kill()
        assert isinstance(response.exception(), httpx.TransportError)


def test_sync_killed_before_its_commit_stores_nothing_until_it_is_repeated(
    deployment, server, phone
):
    memories = [build_memory() for _ in range(500)]

    kill_during_write(
        deployment, server, table="commits", send_request=lambda: phone.sync_page(memories)
    )
    server.start()

    assert phone.download_changes() == []
    phone.sync_page(memories)
    assert phone.download_journal() == memories


def test_upload_of_many_pages_resumes_without_loss_or_duplicates(deployment, server, phone):
    memories = [build_memory() for _ in range(3000)]
    pending_pages = [memories[index : index + 50] for index in range(0, 3000, 50)]

    def upload_pending_pages():
        while pending_pages:
            phone.sync_page(pending_pages[0])
            pending_pages.pop(0)

    with ThreadPoolExecutor() as pool:
        upload = pool.submit(upload_pending_pages)
        wait_until(lambda: len(pending_pages) < 58)
        server.kill()
    assert isinstance(upload.exception(), httpx.TransportError)
    server.start()
    upload_pending_pages()

    assert phone.download_journal() == memories


def test_photo_upload_killed_in_transfer_can_be_repeated(deployment, server, phone):
    photo_id = uuid4()

    def generate_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        yield JPEG * 2000
        server.kill()

    with pytest.raises(httpx.TransportError):
        phone.send_request(
            "PUT",
            f"/media/{photo_id}",
            content=generate_body(),
            headers={"Content-Type": "multipart/form-data; boundary=b"},
        )
    server.start()

    assert phone.download_photo(photo_id).status_code == 404
    phone.upload_photo(photo_id, JPEG * 4000)
    assert phone.download_photo(photo_id).content == JPEG * 4000
    assert len(deployment.list_media_files(phone.account_id)) == 1


def test_photo_upload_killed_between_file_and_row_can_be_repeated(deployment, server, phone):
    photo_id = uuid4()

    kill_during_write(
        deployment, server, table="photos", send_request=lambda: phone.upload_photo(photo_id, JPEG)
    )
    server.start()

    assert phone.download_photo(photo_id).status_code == 404
    phone.upload_photo(photo_id, JPEG)
    assert phone.download_photo(photo_id).content == JPEG
    assert len(deployment.list_media_files(phone.account_id)) == 1


def test_change_made_while_the_listener_was_disconnected_is_announced(deployment, phone):
    with phone.listen_for_notices() as websocket:
        deployment.execute_sql(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
        phone.upload_record(build_memory())

        assert {"type": "recordsChanged"} in [receive_notice(websocket) for _ in range(2)]


def test_database_outage_gives_503_until_it_ends(deployment, server, phone):
    name = get_database_name(deployment.database_url)
    memory = build_memory(note="private text")
    with connect_to_maintenance_database(deployment.database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [name],
        )

        assert get_error(phone.post_sync([memory])) == (503, "unavailable")
        assert get_error(server.send_request("GET", "/health")) == (503, "unavailable")

        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    assert phone.upload_record(memory)["status"] == "accepted"


def test_failed_write_logs_no_journal_text_or_token(deployment, server, phone):
    deployment.execute_sql("ALTER TABLE commits RENAME TO renamed_commits")
    phone.post_sync([build_memory(note="private text")])
    deployment.execute_sql("ALTER TABLE renamed_commits RENAME TO commits")

    wait_until(lambda: "UndefinedTable" in server.log_path.read_text())
    assert "private text" not in server.log_path.read_text()
    assert phone.token not in server.log_path.read_text()
