import hashlib
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.device import get_error
from tests.support.factories import JPEG


@pytest.fixture
def photo_id():
    return uuid4()


def test_photo_reaches_a_device_on_another_instance(second_server, phone, photo_id):
    content = JPEG * 1500

    response = phone.upload_photo(photo_id, content)

    expected = {"sha256": hashlib.sha256(content).hexdigest(), "byteCount": len(content)}
    assert response.json() == expected
    assert second_server.sign_in(phone.email).download_photo(photo_id).content == content


def test_photo_is_served_as_a_private_jpeg(phone, photo_id):
    phone.upload_photo(photo_id, JPEG)

    headers = phone.download_photo(photo_id).headers

    assert headers["Content-Type"] == "image/jpeg"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "private" in headers["Cache-Control"]


def test_missing_photo_is_not_found(phone, photo_id):
    assert get_error(phone.download_photo(photo_id)) == (404, "photo_not_found")


def test_repeated_upload_stores_one_file(deployment, phone, photo_id):
    statuses = [phone.upload_photo(photo_id, JPEG).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert len(deployment.list_media_files(phone.account_id)) == 1


def test_repeated_upload_repairs_a_missing_file(deployment, phone, photo_id):
    phone.upload_photo(photo_id, JPEG)
    deployment.list_media_files(phone.account_id)[0].unlink()
    assert get_error(phone.download_photo(photo_id)) == (404, "photo_not_found")

    phone.upload_photo(photo_id, JPEG)

    assert phone.download_photo(photo_id).content == JPEG


def test_different_bytes_do_not_replace_a_photo(deployment, phone, photo_id):
    phone.upload_photo(photo_id, JPEG)

    assert get_error(phone.upload_photo(photo_id, JPEG * 2)) == (409, "photo_mismatch")
    assert phone.download_photo(photo_id).content == JPEG
    assert deployment.list_media_files("tmp") == []


def test_one_of_several_concurrent_uploads_wins(phone, photo_id):
    contents = [JPEG + bytes([index]) for index in range(6)]

    with ThreadPoolExecutor(6) as pool:
        statuses = list(
            pool.map(lambda content: phone.upload_photo(photo_id, content).status_code, contents)
        )

    assert sorted(statuses) == [200] + [409] * 5
    assert phone.download_photo(photo_id).content == contents[statuses.index(200)]


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"\x89PNG\r\n\x1a\n"])
def test_other_formats_are_refused(phone, photo_id, content):
    assert get_error(phone.upload_photo(photo_id, content)) == (415, "unsupported_media_type")


def test_quota_refuses_new_photos_but_not_retries(restricted_server, phone, photo_id):
    phone.base_url = restricted_server.url
    phone.upload_photo(photo_id, JPEG * 2).raise_for_status()

    assert get_error(phone.upload_photo(uuid4(), JPEG)) == (403, "quota_exceeded")
    assert phone.upload_photo(photo_id, JPEG * 2).status_code == 200


def test_lookup_lists_only_missing_photos(phone):
    first_id, uploaded_id, last_id = (str(uuid4()) for _ in range(3))
    phone.upload_photo(uploaded_id, JPEG)

    assert phone.find_missing_photo_ids([first_id, uploaded_id, last_id]) == [first_id, last_id]


def test_lookup_lists_a_photo_whose_file_is_missing(deployment, phone, photo_id):
    phone.upload_photo(photo_id, JPEG)
    deployment.list_media_files(phone.account_id)[0].unlink()

    assert phone.find_missing_photo_ids([photo_id]) == [str(photo_id)]


def test_lookup_lists_a_photo_whose_row_is_missing(deployment, phone, photo_id):
    phone.upload_photo(photo_id, JPEG)
    deployment.execute_sql("DELETE FROM photos WHERE id = %s", [photo_id])

    assert phone.find_missing_photo_ids([photo_id]) == [str(photo_id)]


@pytest.mark.parametrize("id_count", [0, 500])
def test_lookup_accepts_up_to_500_ids(phone, id_count):
    photo_ids = [str(uuid4()) for _ in range(id_count)]

    assert phone.find_missing_photo_ids(photo_ids) == photo_ids


def test_lookup_refuses_501_ids(phone):
    response = phone.post_photo_lookup(uuid4() for _ in range(501))

    assert get_error(response) == (422, "invalid_request")


def test_lookup_refuses_an_id_that_is_not_a_uuid(phone):
    assert get_error(phone.post_photo_lookup(["a.jpg"])) == (422, "invalid_request")


def test_lookup_refuses_a_body_over_32_kib(phone):
    assert phone.post_photo_lookup(["a" * 32 * 1024]).status_code == 413
