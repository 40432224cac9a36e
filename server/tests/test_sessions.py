import time
from uuid import uuid4

import jwt
import pytest

from tests.support.device import get_error
from tests.support.factories import JPEG, build_memory

PROTECTED_ROUTES = [
    ("POST", "/sync"),
    ("POST", "/media/missing"),
    ("PUT", f"/media/{uuid4()}"),
    ("GET", f"/media/{uuid4()}"),
    ("POST", "/auth/renew"),
    ("POST", "/auth/sign-out"),
    ("DELETE", "/account"),
]


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
@pytest.mark.parametrize("headers", [{}, {"Authorization": b"Bearer \xff.b.c"}])
def test_route_requires_a_valid_token(server, method, path, headers):
    assert get_error(server.send_request(method, path, headers=headers)) == (401, "unauthorized")


def test_expired_token_is_refused(deployment, phone):
    claims = read_claims(phone.token) | {"exp": int(time.time()) - 1}
    phone.token = jwt.encode(claims, deployment.signing_key)

    assert get_error(phone.post_sync()) == (401, "unauthorized")


def test_token_without_expiry_is_refused(deployment, phone):
    claims = read_claims(phone.token)
    del claims["exp"]
    phone.token = jwt.encode(claims, deployment.signing_key)

    assert get_error(phone.post_sync()) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(None, "none"), (jwt.Key.load("k" * 32, "HS256"), "HS256")]
)
def test_token_without_the_server_signature_is_refused(phone, key, algorithm):
    phone.token = jwt.encode(read_claims(phone.token), key, algorithm)

    assert get_error(phone.post_sync()) == (401, "unauthorized")


def test_renewal_extends_the_token_and_its_session(deployment, phone):
    claims = read_claims(phone.token) | {"exp": int(time.time()) + 60}
    phone.token = jwt.encode(claims, deployment.signing_key)
    deployment.execute_sql("UPDATE sessions SET expires_at = now() WHERE id = %s", [claims["sid"]])

    session = phone.send_request("POST", "/auth/renew").json()

    [(stored_expiry,)] = deployment.execute_sql(
        "SELECT expires_at FROM sessions WHERE id = %s", [claims["sid"]]
    )
    expiry_seconds = read_claims(session["token"])["exp"]
    assert expiry_seconds == session["expiresAt"] / 1000 == int(stored_expiry.timestamp())
    assert expiry_seconds > time.time() + 89 * 86_400


def test_sign_out_revokes_only_the_current_session(phone, tablet):
    assert phone.send_request("POST", "/auth/sign-out").status_code == 204

    assert get_error(phone.post_sync()) == (401, "unauthorized")
    assert tablet.post_sync().status_code == 200


def test_account_deletion_revokes_every_session(phone, tablet):
    assert phone.send_request("DELETE", "/account").status_code == 204

    assert get_error(tablet.post_sync()) == (401, "unauthorized")


def test_account_deletion_removes_rows_and_files(deployment, phone):
    phone.upload_record(build_memory())
    phone.upload_photo(uuid4(), JPEG).raise_for_status()

    phone.send_request("DELETE", "/account")

    for table in ("records", "commits", "photos", "sessions"):
        statement = f"SELECT FROM {table} WHERE account_id = %s"
        assert deployment.execute_sql(statement, [phone.account_id]) == []
    assert deployment.execute_sql("SELECT FROM accounts WHERE email = %s", [phone.email]) == []
    assert not (deployment.media_directory / phone.account_id).exists()
