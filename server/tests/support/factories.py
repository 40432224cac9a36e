from uuid import uuid4

JPEG = b"\xff\xd8\xff\xe0" + bytes(range(256)) * 8 + b"\xff\xd9"


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_record(record_type, data, *, updated_at=1000):
    return {
        "type": record_type,
        "id": str(uuid4()),
        "updatedAt": updated_at,
        "changeId": uuid4().hex,
        "ancestorIds": [],
        "deletedAt": None,
        "data": data,
    }


def build_memory(**fields):
    data = {
        "date": "2024-03-10",
        "title": "Lake",
        "note": "base",
        "categoryId": None,
        "kind": "personal",
        "sourceEventId": None,
        "songId": None,
        "placeId": None,
        "isMuted": False,
        "continuationOfId": None,
        "createdAt": 1000,
        "photos": [],
    }
    return build_record("memory", data | fields)


def build_category(**fields):
    data = {"name": "Travel", "colour": "#AA5500", "builtIn": False, "enabled": True}
    return build_record("category", data | fields)


def build_place(**fields):
    data = {"name": "Athens", "region": "Greece", "lat": 38, "lng": 23.73}
    return build_record("place", data | {"favourite": True, "source": "city"} | fields)


def build_song(**fields):
    data = {"title": "Blue", "artist": "", "artworkUrl": None, "url": None, "favourite": False}
    return build_record("song", data | fields)


def build_photo(photo_id=None):
    return {"id": photo_id or str(uuid4()), "width": 2048, "height": 1536, "sha256": "0" * 64}


def build_edit(record, *, updated_at=None, **fields):
    """Return a descendant of `record` with `fields` changed in its data."""
    return record | {
        "updatedAt": updated_at or record["updatedAt"] + 1,
        "changeId": uuid4().hex,
        "ancestorIds": [*record["ancestorIds"], record["changeId"]][-20:],
        "data": record["data"] | fields,
    }


def build_tombstone(record, *, updated_at=None):
    edit = build_edit(record, updated_at=updated_at)
    return edit | {"deletedAt": edit["updatedAt"], "data": None}
