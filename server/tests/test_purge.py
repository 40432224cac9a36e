from uuid import uuid4

import psycopg
import pytest

from tests.support.deployment import wait_until
from tests.support.device import get_error
from tests.support.factories import (
    JPEG,
    build_category,
    build_edit,
    build_memory,
    build_photo,
    build_tombstone,
)
from tests.support.purge import purge_on_day, try_purge
from volvelle_server.apps.purge.service import ADVISORY_LOCK_KEY


@pytest.fixture(scope="module")
def deployment(module_deployment):
    return module_deployment


@pytest.fixture(scope="module")
def server(deployment):
    return deployment.start_instance()


@pytest.fixture
def photo_id(phone):
    photo_id = str(uuid4())
    phone.upload_photo(photo_id, JPEG).raise_for_status()
    return photo_id


def test_tombstone_is_kept_for_30_days_after_receipt_whatever_its_deleted_at(deployment, phone):
    tombstone = build_tombstone(build_memory())
    phone.upload_record(tombstone)

    purge_on_day(deployment, 29)

    assert phone.download_journal() == [tombstone]


def test_only_tombstones_are_purged(deployment, phone):
    memory = build_memory()
    phone.sync_page([memory, build_tombstone(build_memory())])

    purge_on_day(deployment, 31)

    assert phone.download_journal() == [memory]


def test_restored_record_is_not_purged(deployment, phone):
    memory = build_memory()
    restored = build_edit(memory, updated_at=5000)
    phone.upload_record(build_tombstone(memory))
    phone.upload_record(restored)

    purge_on_day(deployment, 31)

    assert phone.download_journal() == [restored]


def test_device_that_missed_a_purged_tombstone_restarts_its_download(deployment, phone, tablet):
    deleted, kept, new = build_memory(), build_memory(), build_memory()
    tablet.sync_page([deleted, kept])
    phone.upload_record(build_tombstone(deleted))
    purge_on_day(deployment, 31)

    response = tablet.post_sync([new])
    assert get_error(response) == (409, "cursor_expired")
    tablet.cursor = response.json()["cursor"]

    assert tablet.sync_page([new])["changes"] == [kept]
    assert phone.download_journal() == [kept, new]


def test_device_that_received_the_tombstone_keeps_its_cursor(deployment, phone):
    phone.upload_record(build_tombstone(build_memory()))

    purge_on_day(deployment, 31)

    assert phone.post_sync().status_code == 200


def test_paged_download_after_a_purge_completes(deployment, phone):
    records = [build_category() for _ in range(501)]
    phone.sync_page(records[:500])
    phone.sync_page([records[500], build_tombstone(build_memory())])

    purge_on_day(deployment, 31)

    assert phone.download_journal() == records


def test_photo_is_deleted_after_30_days_without_a_reference(deployment, phone, photo_id):
    purge_on_day(deployment, 0)

    purge_on_day(deployment, 29)
    assert phone.download_photo(photo_id).status_code == 200

    purge_on_day(deployment, 31)
    assert phone.download_photo(photo_id).status_code == 404
    assert deployment.list_media_files(phone.account_id) == []


def test_photo_is_kept_when_its_memory_arrives_later(deployment, phone, photo_id):
    purge_on_day(deployment, 0)
    phone.upload_record(build_memory(photos=[build_photo(photo_id.upper())]))

    purge_on_day(deployment, 31)

    assert phone.download_photo(photo_id).content == JPEG


def test_photo_of_a_conflict_is_kept(deployment, phone, photo_id):
    base = build_memory()
    phone.upload_record(build_edit(base, photos=[build_photo(photo_id)]))
    phone.upload_record(build_tombstone(base, updated_at=5000))

    purge_on_day(deployment, 0)
    purge_on_day(deployment, 31)

    assert phone.download_photo(photo_id).content == JPEG


def test_photo_retention_starts_when_its_memory_is_deleted(deployment, phone, photo_id):
    memory = build_memory(photos=[build_photo(photo_id)])
    phone.upload_record(memory)
    purge_on_day(deployment, 0)
    phone.upload_record(build_tombstone(memory))

    purge_on_day(deployment, 40)
    assert phone.download_photo(photo_id).status_code == 200

    purge_on_day(deployment, 71)
    assert phone.download_photo(photo_id).status_code == 404


def test_repeated_upload_restarts_photo_retention(deployment, phone, photo_id):
    purge_on_day(deployment, 0)
    phone.upload_photo(photo_id, JPEG)

    purge_on_day(deployment, 31)

    assert phone.download_photo(photo_id).status_code == 200


@pytest.mark.usefixtures("server")
def test_temporary_file_is_deleted_after_a_day(deployment):
    path = deployment.media_directory / "tmp" / "interrupted"
    path.touch()

    purge_on_day(deployment, 0)
    assert path.exists()

    purge_on_day(deployment, 2)
    assert not path.exists()


def test_expired_sign_in_state_is_deleted(deployment, server, phone):
    server.request_code(phone.email)

    purge_on_day(deployment, 91)

    for table in ("sessions", "sign_in_codes", "rate_limit_counters"):
        assert deployment.execute_sql(f"SELECT FROM {table}") == []


def test_purge_is_skipped_while_another_instance_holds_the_lock(deployment):
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("SELECT pg_advisory_xact_lock(%s)", [ADVISORY_LOCK_KEY])

        assert try_purge(deployment, day=0) is False


def test_purge_runs_at_start_up(deployment, phone):
    phone.upload_record(build_tombstone(build_memory()))
    deployment.execute_sql(
        "UPDATE records SET tombstone_received_at = tombstone_received_at - interval '31 days'"
    )

    deployment.start_instance()

    wait_until(lambda: phone.download_journal() == [])
