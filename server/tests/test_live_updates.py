import json
import time
from uuid import uuid4

import jwt
import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.device import connect_websocket, receive_notice
from tests.support.factories import JPEG, build_memory


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_notice(websocket)
    return closure.value.rcvd.code


def test_record_notice_crosses_instances(second_server, phone):
    with second_server.sign_in(phone.email).listen_for_notices() as websocket:
        phone.upload_record(build_memory())

        assert receive_notice(websocket) == {"type": "recordsChanged"}


def test_photo_upload_sends_a_notice(phone, tablet):
    with tablet.listen_for_notices() as websocket:
        phone.upload_photo(uuid4(), JPEG)

        assert receive_notice(websocket) == {"type": "mediaChanged"}


def test_sync_that_writes_nothing_sends_no_notice(phone, tablet):
    with tablet.listen_for_notices() as websocket:
        phone.sync_page()
        phone.upload_photo(uuid4(), JPEG)

        assert receive_notice(websocket) == {"type": "mediaChanged"}


@pytest.mark.parametrize(
    "message", ['{"token": "invalid"}', '{"token": "\\ud800"}', "{}", "not JSON", b"\xff"]
)
def test_invalid_first_message_closes_the_socket(server, message):
    with connect_websocket(server.url) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_oversized_message_closes_the_socket(server):
    with connect_websocket(server.url) as websocket:
        websocket.send("a" * 5000)

        assert receive_close_code(websocket) == 1009


def test_revoked_token_cannot_connect(server, phone):
    phone.send_request("POST", "/auth/sign-out")

    with connect_websocket(server.url) as websocket:
        websocket.send(json.dumps({"token": phone.token}))

        assert receive_close_code(websocket) == 4401


def test_sign_out_closes_only_the_sockets_of_its_session(phone, tablet):
    with phone.listen_for_notices() as phone_socket, tablet.listen_for_notices() as tablet_socket:
        phone.send_request("POST", "/auth/sign-out")
        tablet.upload_record(build_memory())

        assert receive_close_code(phone_socket) == 4401
        assert receive_notice(tablet_socket) == {"type": "recordsChanged"}


def test_account_deletion_closes_sockets_on_another_instance(second_server, phone):
    with second_server.sign_in(phone.email).listen_for_notices() as websocket:
        phone.send_request("DELETE", "/account")

        assert receive_close_code(websocket) == 4401


def test_socket_closes_when_its_token_expires(deployment, phone):
    claims = jwt.decode(phone.token, deployment.signing_key, ["HS256"])
    phone.token = jwt.encode(claims | {"exp": int(time.time()) + 3}, deployment.signing_key)

    with phone.listen_for_notices() as websocket:
        assert receive_close_code(websocket) == 4401
