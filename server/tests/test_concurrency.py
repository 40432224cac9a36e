from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.factories import build_edit, build_memory

WRITER_COUNT = 8
WRITES_PER_WRITER = 25


@pytest.fixture
def writers(server, second_server, phone):
    instances = [server, second_server] * (WRITER_COUNT // 2)
    return [instance.sign_in(phone.email) for instance in instances]


def upload_memories(device):
    memories = [build_memory() for _ in range(WRITES_PER_WRITER)]
    for memory in memories:
        device.upload_record(memory)
    return memories


def get_sorted_ids(records):
    return sorted(record["id"] for record in records)


def test_every_device_receives_each_row_of_concurrent_writers_once(phone, writers):
    with ThreadPoolExecutor(WRITER_COUNT) as pool:
        futures = [pool.submit(upload_memories, writer) for writer in writers]
        while not all(future.done() for future in futures):
            phone.sync_page()
    uploads = [future.result() for future in futures]

    expected_ids = get_sorted_ids(memory for memories in uploads for memory in memories)
    for device, own_memories in [(phone, []), *zip(writers, uploads, strict=True)]:
        device.download_changes()
        assert get_sorted_ids(device.downloaded_records + own_memories) == expected_ids


def test_concurrent_edits_of_one_memory_are_all_kept(phone, writers):
    base = build_memory()
    phone.upload_record(base)
    edits = [build_edit(base, updated_at=2000 + index, note=str(index)) for index in range(8)]

    with ThreadPoolExecutor(WRITER_COUNT) as pool:
        list(pool.map(lambda writer, edit: writer.upload_record(edit), writers, edits))

    *conflicts, winner = phone.download_changes()
    assert winner == edits[-1]
    assert sorted(conflict["data"]["memory"]["note"] for conflict in conflicts) == list("0123456")
