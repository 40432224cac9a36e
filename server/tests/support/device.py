import json
from contextlib import contextmanager

import httpx
from websockets.sync.client import connect

TIMEOUT_SECONDS = 30
HTTP_CLIENT = httpx.Client(timeout=TIMEOUT_SECONDS, trust_env=False, limits=httpx.Limits())


def build_sync_body(changes=(), cursor=None):
    return {"protocolVersion": 1, "cursor": cursor, "changes": list(changes)}


def get_error(response):
    return response.status_code, response.json()["code"]


def connect_websocket(base_url):
    return connect(base_url.replace("http", "ws", 1) + "/live", proxy=None)


def receive_notice(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


class Device:
    """A signed-in client that keeps its cursor and the records that it has downloaded."""

    def __init__(self, base_url, email, session):
        self.base_url = base_url
        self.email = email
        self.token = session["token"]
        self.account_id = session["accountId"]
        self.cursor = None
        self.downloaded_records = []

    def send_request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return HTTP_CLIENT.request(method, self.base_url + path, headers=headers, **options)

    def post_sync(self, changes=()):
        return self.post_sync_content(json.dumps(build_sync_body(changes, self.cursor)))

    def post_sync_content(self, content):
        headers = {"Content-Type": "application/json"}
        return self.send_request("POST", "/sync", content=content, headers=headers)

    def sync_page(self, changes=()):
        body = self.post_sync(changes).raise_for_status().json()
        self.cursor = body["cursor"]
        self.downloaded_records += body["changes"]
        return body

    def upload_record(self, record):
        return self.sync_page([record])["results"][0]

    def download_changes(self):
        """Return all records after the cursor."""
        start_index = len(self.downloaded_records)
        while self.sync_page()["hasMore"]:
            pass
        return self.downloaded_records[start_index:]

    def download_journal(self):
        self.cursor = None
        return self.download_changes()

    def upload_photo(self, photo_id, content):
        files = {"file": ("photo.jpg", content, "image/jpeg")}
        return self.send_request("PUT", f"/media/{photo_id}", files=files)

    def download_photo(self, photo_id):
        return self.send_request("GET", f"/media/{photo_id}")

    def post_photo_lookup(self, photo_ids):
        body = {"photoIds": [str(photo_id) for photo_id in photo_ids]}
        return self.send_request("POST", "/media/missing", json=body)

    def find_missing_photo_ids(self, photo_ids):
        return self.post_photo_lookup(photo_ids).raise_for_status().json()["missingPhotoIds"]

    @contextmanager
    def listen_for_notices(self):
        with connect_websocket(self.base_url) as websocket:
            websocket.send(json.dumps({"token": self.token}))
            assert receive_notice(websocket) == {"type": "ready"}
            yield websocket
