import json
from uuid import uuid4

import pytest

from tests.support.device import build_sync_body, get_error
from tests.support.factories import JPEG, build_category

JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_TYPE = "multipart/form-data; boundary=b"
PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
MEDIA_PATH = f"/media/{uuid4()}"

MALFORMED_JSON_BODIES = {
    "empty": b"",
    "truncated": b'{"email": ',
    "invalid UTF-8": b'{"email": "\xff"}',
    "null": b"null",
    "array": b"[]",
    "no keys": b"{}",
    "deep nesting": b"[" * 2000 + b"]" * 2000,
    "wrong types": b'{"email": 1, "code": 1, "protocolVersion": "1", "cursor": 1, "changes": {}}',
    "surrogates": b'{"email": "\\ud800", "code": "\\ud800", "cursor": "\\ud800", "changes": []}',
}


@pytest.fixture(scope="module")
def phone(server):
    return server.sign_in()


def read_status_code(connection):
    return int(connection.recv(1024).split()[1])


@pytest.mark.parametrize("path", ["/auth/request", "/auth/verify", "/sync"])
@pytest.mark.parametrize("body", MALFORMED_JSON_BODIES.values(), ids=MALFORMED_JSON_BODIES)
def test_malformed_json_is_an_invalid_request(phone, path, body):
    response = phone.send_request("POST", path, content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "address",
    ["", "no-at-sign", "a@b.com\r\nBcc: c@d.com", "a@b.com,c@d.com", "a\0@b.com", "é@b.com"],
)
def test_malformed_address_is_an_invalid_request(server, address):
    assert get_error(server.request_code(address)) == (422, "invalid_request")


def test_validation_error_does_not_repeat_the_input(server, email):
    response = server.verify_code(email, "1234567")

    assert response.json()["message"] == "body.code: string_pattern_mismatch"


def test_more_than_500_changes_are_an_invalid_request(phone):
    response = phone.post_sync([build_category() for _ in range(501)])

    assert get_error(response) == (422, "invalid_request")


def test_json_under_another_content_type_is_an_invalid_request(phone):
    content = json.dumps(build_sync_body())

    response = phone.send_request(
        "POST", "/sync", content=content, headers={"Content-Type": "text/plain"}
    )

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_photo_id_must_be_a_uuid(phone, method):
    assert get_error(phone.send_request(method, "/media/a.jpg")) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        ("image/jpeg", JPEG),
        ("multipart/form-data", PART_HEADER),
        (MULTIPART_TYPE, b"not multipart"),
        (MULTIPART_TYPE, b"--b\r\n\r\nno headers\r\n--b--\r\n"),
        (MULTIPART_TYPE, PART_HEADER + JPEG),
        (MULTIPART_TYPE, (PART_HEADER + JPEG + b"\r\n") * 2 + b"--b--\r\n"),
        ("application/x-www-form-urlencoded", b"file=a"),
    ],
    ids=["raw", "no boundary", "text", "no headers", "truncated", "two files", "URL-encoded"],
)
def test_malformed_upload_is_an_invalid_request(phone, content_type, body):
    headers = {"Content-Type": content_type}

    response = phone.send_request("PUT", MEDIA_PATH, content=body, headers=headers)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("request_line", "content_type", "content_length"),
    [
        ("POST /auth/request", "application/json", 4097),
        ("POST /sync", "application/json", 4 * 1024**2 + 1),
        (f"PUT {MEDIA_PATH}", MULTIPART_TYPE, 16 * 1024**2 + 1),
    ],
    ids=["auth", "sync", "media"],
)
def test_oversized_request_is_refused_before_its_body_is_sent(
    server, phone, request_line, content_type, content_length
):
    headers = {
        "Authorization": f"Bearer {phone.token}",
        "Content-Type": content_type,
        "Content-Length": content_length,
    }

    with server.send_partial_request(request_line, headers) as connection:
        assert read_status_code(connection) == 413


def test_oversized_chunked_sync_is_refused(phone):
    assert phone.post_sync_content(iter([b" " * 1024**2] * 5)).status_code == 413


def test_oversized_chunked_upload_is_refused(phone):
    chunks = iter([PART_HEADER, JPEG, *[bytes(1024**2)] * 17])

    response = phone.send_request(
        "PUT", MEDIA_PATH, content=chunks, headers={"Content-Type": MULTIPART_TYPE}
    )

    assert response.status_code == 413


def test_unauthenticated_upload_is_refused_before_its_body_is_sent(server):
    headers = {"Content-Type": MULTIPART_TYPE, "Content-Length": 1_000_000}

    with server.send_partial_request(f"PUT {MEDIA_PATH}", headers) as connection:
        assert read_status_code(connection) == 401


def test_abandoned_upload_stores_nothing(server, phone):
    photo_id = uuid4()
    headers = {
        "Authorization": f"Bearer {phone.token}",
        "Content-Type": MULTIPART_TYPE,
        "Content-Length": 1_000_000,
    }

    with server.send_partial_request(f"PUT /media/{photo_id}", headers, PART_HEADER + JPEG):
        pass

    assert phone.upload_photo(photo_id, JPEG * 2).status_code == 200
