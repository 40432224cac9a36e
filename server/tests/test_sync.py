import pytest

from tests.support.device import get_error
from tests.support.factories import (
    build_category,
    build_edit,
    build_memory,
    build_photo,
    build_place,
    build_record,
    build_song,
    build_tombstone,
)
from volvelle_server.apps.sync.schemas import MAX_PAGE_BYTES, SyncResponse


def test_every_record_type_reaches_another_device_unchanged(phone, tablet):
    memory = build_memory(photos=[build_photo(), build_photo()], createdAt=-86_400_000)
    conflict = build_record("conflict", {"memoryId": memory["id"], "memory": memory["data"]})
    tombstone = build_tombstone(build_memory())
    records = [memory, build_category(), build_place(), build_song(), conflict, tombstone]

    phone.sync_page(records)

    assert tablet.download_changes() == records


@pytest.mark.parametrize(
    "text",
    ["今天去了北京", "Cre\u0300me", "🎂" * 120, 'a\nb\r\n"c" \\n \u2028', "'); --%s :rows", " a "],
)
def test_text_is_unchanged(phone, text):
    records = [build_memory(title=text, note=text), build_song() | {"id": text}]

    phone.sync_page(records)

    assert phone.download_journal() == records


def test_nul_is_dropped_and_lone_surrogates_are_replaced(phone):
    phone.upload_record(build_memory(note="a\0b\ud83dc"))

    assert phone.download_journal()[0]["data"]["note"] == "ab\ufffdc"


def test_types_have_separate_id_namespaces(phone):
    records = [build_memory() | {"id": "shared"}, build_song() | {"id": "shared"}]

    phone.sync_page(records)

    assert phone.download_journal() == records


def test_accepted_records_are_not_sent_back(phone):
    assert phone.sync_page([build_memory()])["changes"] == []
    assert phone.download_changes() == []


def test_upload_also_returns_the_changes_of_other_devices(phone, tablet):
    memory = build_memory()
    tablet.upload_record(memory)

    assert phone.sync_page([build_memory()])["changes"] == [memory]


def test_retry_is_accepted_and_writes_nothing(phone, tablet):
    memory = build_memory()
    phone.post_sync([memory])
    tablet.download_changes()

    assert phone.upload_record(memory)["status"] == "accepted"
    assert tablet.download_changes() == []


def test_download_is_paged_by_record_count(phone, tablet):
    records = [build_category() for _ in range(501)]
    phone.sync_page(records[:500])
    phone.sync_page(records[500:])

    pages = [tablet.sync_page(), tablet.sync_page()]

    assert [(len(page["changes"]), page["hasMore"]) for page in pages] == [(500, True), (1, False)]
    assert tablet.downloaded_records == records


def test_download_is_paged_by_size(phone, tablet):
    records = [build_memory(note="北" * 10_000) for _ in range(160)]
    for start_index in range(0, 160, 40):
        phone.sync_page(records[start_index : start_index + 40])

    assert len(tablet.post_sync().content) < MAX_PAGE_BYTES + 1024
    assert tablet.download_changes() == records


def test_upload_during_a_paged_download_skips_nothing(phone, tablet):
    records = [build_category() for _ in range(600)]
    phone.sync_page(records[:300])
    phone.sync_page(records[300:])

    tablet.upload_record(build_memory())
    tablet.download_changes()

    assert tablet.downloaded_records[:600] == records


def test_response_matches_the_published_schema(phone, tablet):
    base = build_memory()
    tablet.sync_page([build_edit(base, updated_at=3000, note="B"), build_song()])

    response = phone.post_sync([build_edit(base, note="A"), build_place(), build_memory(date="")])

    parsed = SyncResponse.model_validate_json(response.content)
    assert parsed.model_dump(exclude_unset=True) == response.json()


@pytest.mark.parametrize(
    ("record", "expected_reason"),
    [
        (build_memory(title="🎂" * 121), "memory.data.title"),
        (build_memory(note="a" * 10_001), "memory.data.note"),
        (build_memory(date="2023-02-29"), "memory.data.date"),
        (build_memory(date="0000-01-01"), "memory.data.date"),
        (build_memory(photos=[build_photo()] * 11), "memory.data.photos"),
        (build_memory(photos=[build_photo("../photo")]), "memory.data.photos.0.id"),
        (build_memory(mood="happy"), "memory.data.mood"),
        (build_memory(**{"\ud800": 1}), "memory.data"),
        (build_memory(songId="\ud800"), "memory.data.songId"),
        (build_memory() | {"id": "a\0"}, "memory.id"),
        (build_memory() | {"id": "\ud800"}, "memory.id"),
        (build_memory() | {"id": "a" * 201}, "memory.id"),
        (build_memory() | {"changeId": "a" * 65}, "memory.changeId"),
        (build_memory() | {"ancestorIds": ["a"] * 21}, "memory.ancestorIds"),
        (build_memory() | {"updatedAt": 2**64}, "memory.updatedAt"),
        (build_memory() | {"updatedAt": "1000"}, "memory.updatedAt"),
        (build_memory() | {"deletedAt": 1}, "memory: tombstone_mismatch"),
        (build_memory() | {"data": None}, "memory: tombstone_mismatch"),
        (build_memory() | {"type": "recipe"}, "value: union_tag_invalid"),
        (build_memory() | {"type": "\ud800"}, "value"),
        (build_category(name="\0"), "category.data.name"),
        (build_category(colour="red"), "category.data.colour"),
        (build_place(lat=float("nan")), "place.data.lat"),
        (build_place(lng=10**400), "place.data.lng"),
        (build_song(url="a" * 2001), "song.data.url"),
    ],
)
def test_invalid_record_is_rejected_without_blocking_others(phone, record, expected_reason):
    valid_record = build_memory()

    rejected, accepted = phone.sync_page([record, valid_record])["results"]

    assert rejected.pop("reason").startswith(expected_reason)
    identity = {key: record[key] for key in ("type", "id", "changeId")}
    assert rejected == identity | {"status": "rejected"}
    assert accepted["status"] == "accepted"
    assert phone.download_journal() == [valid_record]


def test_elements_that_are_not_records_are_rejected(phone):
    results = phone.sync_page([None, 7, [], {"type": [], "id": 7}])["results"]

    assert [result["status"] for result in results] == ["rejected"] * 4


def test_unknown_protocol_version_is_refused(phone):
    body = {"protocolVersion": 2, "cursor": None, "changes": [build_memory()]}

    response = phone.send_request("POST", "/sync", json=body)

    assert get_error(response) == (400, "unsupported_protocol_version")
    assert phone.download_journal() == []
