import pytest

from tests.support.factories import build_category, build_edit, build_memory, build_tombstone


@pytest.fixture
def base():
    return build_memory()


@pytest.fixture
def older(base):
    return build_edit(base, updated_at=2000, note="base A")


@pytest.fixture
def newer(base):
    return build_edit(base, updated_at=3000, note="base B")


def build_expected_conflict(loser):
    return {
        "type": "conflict",
        "id": loser["changeId"],
        "updatedAt": loser["updatedAt"],
        "changeId": loser["changeId"],
        "ancestorIds": [],
        "deletedAt": None,
        "data": {"memoryId": loser["id"], "memory": loser["data"]},
    }


def test_newer_edit_keeps_the_stored_version_as_a_conflict(phone, tablet, older, newer):
    phone.upload_record(older)

    result = tablet.upload_record(newer)

    assert result["status"] == "accepted"
    assert result["conflictRecord"] == build_expected_conflict(older)
    assert phone.download_changes() == [build_expected_conflict(older), newer]


def test_older_edit_is_superseded_and_kept_as_a_conflict(phone, tablet, older, newer):
    tablet.upload_record(newer)

    result = phone.upload_record(older)

    assert (result["status"], result["currentRecord"]) == ("superseded", newer)
    assert result["conflictRecord"] == build_expected_conflict(older)
    assert tablet.download_journal() == [build_expected_conflict(older), newer]


def test_versions_in_one_request_merge_like_separate_requests(phone, older, newer):
    phone.sync_page([older, newer])

    assert phone.download_journal() == [build_expected_conflict(older), newer]


@pytest.mark.parametrize("change_ids", [("a", "b"), ("b", "a")])
def test_greater_change_id_breaks_a_tie(phone, change_ids):
    category = build_category()

    for change_id in change_ids:
        phone.upload_record(category | {"changeId": change_id})

    assert phone.download_journal() == [category | {"changeId": "b"}]


def test_descendant_creates_no_conflict(phone, base, newer):
    phone.upload_record(base)
    phone.upload_record(newer)

    assert phone.download_journal() == [newer]


def test_late_retry_of_an_ancestor_creates_no_conflict(phone, base, newer):
    phone.upload_record(newer)

    assert phone.upload_record(base)["status"] == "superseded"
    assert phone.download_journal() == [newer]


def test_versions_that_differ_only_in_creation_time_create_no_conflict(phone, base):
    winner = build_edit(base, updated_at=3000, createdAt=3000)

    phone.upload_record(build_edit(base, updated_at=2000, createdAt=2000))
    phone.upload_record(winner)

    assert phone.download_journal() == [winner]


def test_edit_that_loses_to_a_deletion_is_kept(phone, base, older):
    tombstone = build_tombstone(base, updated_at=3000)

    phone.upload_record(older)
    phone.upload_record(tombstone)

    assert phone.download_journal() == [build_expected_conflict(older), tombstone]


def test_deletion_that_loses_to_an_edit_creates_no_conflict(phone, base, newer):
    phone.upload_record(build_tombstone(base, updated_at=2000))
    phone.upload_record(newer)

    assert phone.download_journal() == [newer]


def test_retry_of_a_losing_edit_creates_one_conflict(phone, older, newer):
    phone.upload_record(newer)
    phone.post_sync([older])

    assert phone.upload_record(older)["conflictRecord"] == build_expected_conflict(older)
    assert phone.download_journal() == [build_expected_conflict(older), newer]


def test_retry_does_not_revive_a_discarded_conflict(phone, tablet, older, newer):
    tablet.upload_record(newer)
    phone.post_sync([older])
    tombstone = build_tombstone(build_expected_conflict(older))
    tablet.upload_record(tombstone)

    assert phone.upload_record(older)["conflictRecord"] == tombstone
    assert phone.download_journal() == [tombstone, newer]


def test_uploaded_conflict_merges_with_the_one_that_its_request_creates(phone, older, newer):
    phone.upload_record(older)

    phone.sync_page([newer, build_expected_conflict(older)])

    records = sorted(phone.download_journal(), key=lambda record: record["type"])
    assert records == [build_expected_conflict(older), newer]
