from uuid import uuid4

from tests.support.device import get_error, receive_notice
from tests.support.factories import JPEG, build_edit, build_memory, build_tombstone


def test_records_are_invisible_to_another_account(phone, other_account):
    phone.upload_record(build_memory())
    own_memory = build_memory()
    other_account.upload_record(own_memory)

    assert other_account.download_journal() == [own_memory]


def test_older_version_from_another_account_does_not_reveal_the_record(phone, other_account):
    memory = build_memory()
    phone.upload_record(build_edit(memory, note="private"))

    result = other_account.upload_record(memory)

    assert result["status"] == "accepted"
    assert result.keys() == {"type", "id", "changeId", "status"}


def test_another_account_cannot_delete_a_record(phone, other_account):
    memory = build_memory()
    phone.upload_record(memory)

    other_account.upload_record(build_tombstone(memory))

    assert phone.download_journal() == [memory]


def test_cursor_of_another_account_diverges(phone, other_account):
    other_account.cursor = phone.sync_page()["cursor"]

    assert get_error(other_account.post_sync()) == (409, "history_diverged")


def test_photo_of_another_account_is_not_found(phone, other_account):
    photo_id = uuid4()
    phone.upload_photo(photo_id, JPEG).raise_for_status()

    assert get_error(other_account.download_photo(photo_id)) == (404, "photo_not_found")


def test_lookup_lists_a_photo_of_another_account_as_missing(phone, other_account):
    photo_id = str(uuid4())
    phone.upload_photo(photo_id, JPEG).raise_for_status()

    assert other_account.find_missing_photo_ids([photo_id]) == [photo_id]


def test_each_account_stores_its_own_bytes_for_a_photo_id(phone, other_account):
    photo_id = uuid4()
    phone.upload_photo(photo_id, JPEG)

    other_account.upload_photo(photo_id, JPEG * 2)

    assert phone.download_photo(photo_id).content == JPEG
    assert other_account.download_photo(photo_id).content == JPEG * 2


def test_notices_do_not_reach_another_account(phone, other_account):
    with other_account.listen_for_notices() as websocket:
        phone.upload_record(build_memory())
        other_account.upload_photo(uuid4(), JPEG)

        assert receive_notice(websocket) == {"type": "mediaChanged"}


def test_account_deletion_leaves_other_accounts_intact(phone, other_account):
    memory, photo_id = build_memory(), uuid4()
    for device in (phone, other_account):
        device.upload_record(memory)
        device.upload_photo(photo_id, JPEG)

    other_account.send_request("DELETE", "/account").raise_for_status()

    assert phone.download_journal() == [memory]
    assert phone.download_photo(photo_id).content == JPEG
