from uuid import uuid4

import pytest

from tests.support.device import get_error
from tests.support.factories import JPEG, build_memory

TABLES = ("accounts", "sessions", "records", "commits")


@pytest.fixture
def create_backup(deployment):
    """Return a function that copies the tables and returns a function that restores the copy."""

    def restore_backup():
        inserts = (f"INSERT INTO {table} TABLE backup.{table};" for table in TABLES)
        deployment.execute_sql("TRUNCATE accounts CASCADE;" + "".join(inserts))

    def copy_tables():
        copies = (f"CREATE TABLE backup.{table} AS TABLE {table};" for table in TABLES)
        deployment.execute_sql("CREATE SCHEMA backup;" + "".join(copies))
        return restore_backup

    yield copy_tables
    deployment.execute_sql("DROP SCHEMA backup CASCADE")


def test_cursor_from_after_the_backup_diverges(phone, create_backup):
    phone.upload_record(build_memory())
    restore_backup = create_backup()
    phone.upload_record(build_memory())

    restore_backup()

    assert get_error(phone.post_sync()) == (409, "history_diverged")


@pytest.mark.parametrize("later_commit_count", [1, 2])
def test_cursor_diverges_after_its_sequence_is_reused(
    phone, tablet, create_backup, later_commit_count
):
    restore_backup = create_backup()
    phone.upload_record(build_memory())

    restore_backup()
    for _ in range(later_commit_count):
        tablet.upload_record(build_memory())

    assert get_error(phone.post_sync()) == (409, "history_diverged")


def test_cursor_diverges_when_only_a_photo_was_lost(phone, create_backup):
    restore_backup = create_backup()
    phone.upload_photo(uuid4(), JPEG)
    phone.sync_page()

    restore_backup()

    assert get_error(phone.post_sync()) == (409, "history_diverged")


def test_cursor_from_before_the_backup_stays_valid(phone, tablet, create_backup):
    phone.upload_record(build_memory())
    restore_backup = create_backup()
    tablet.upload_record(build_memory())

    restore_backup()

    assert phone.download_changes() == []


def test_malformed_cursor_diverges_and_stores_nothing(phone):
    phone.cursor = "not a cursor"

    assert get_error(phone.post_sync([build_memory()])) == (409, "history_diverged")
    assert phone.download_journal() == []
