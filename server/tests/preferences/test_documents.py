import asyncio

import pytest

from seaward.preferences import revisions
from tests.api import VALUES_BY_DOCUMENT, get_document, get_error, put_document, sign_in

pytestmark = pytest.mark.parametrize(
    ("document", "value"), VALUES_BY_DOCUMENT.items(), ids=VALUES_BY_DOCUMENT
)

DEFAULTS_BY_DOCUMENT = {
    "saved-beaches": [],
    "limits": {
        "maxWaveFt": 3,
        "maxWindMph": 12,
        "maxGustMph": 18,
        "avoidOnshore": False,
        "avoidOffshore": False,
    },
    "settings": {"temperatureUnit": "fahrenheit", "lengthUnit": "feet"},
}


async def test_another_device_reads_a_write(client, mailbox, member_headers, document, value):
    await put_document(client, member_headers, document, value, change_number=7)

    assert await get_document(client, await sign_in(client, mailbox), document, "tablet") == {
        "revision": 1,
        "lastAppliedChangeNumber": 0,
        "updatedAt": "2026-07-15T16:00:00Z",
        "value": value,
    }


async def test_a_write_returns_what_a_read_returns(client, member_headers, document, value):
    response = await put_document(client, member_headers, document, value)

    assert response.json() == await get_document(client, member_headers, document)


async def test_a_later_write_replaces_the_value(client, member_headers, document, value):
    await put_document(client, member_headers, document, value)

    await put_document(client, member_headers, document, DEFAULTS_BY_DOCUMENT[document], base_revision=1)

    assert (await get_document(client, member_headers, document))["value"] == DEFAULTS_BY_DOCUMENT[document]


@pytest.mark.parametrize("base_revision", [0, 2])
async def test_a_write_on_another_revision_is_refused(client, member_headers, document, value, base_revision):
    stored = (await put_document(client, member_headers, document, value)).json()

    response = await put_document(
        client, member_headers, document, DEFAULTS_BY_DOCUMENT[document], base_revision
    )

    assert get_error(response) == (409, "revision_conflict")
    assert await get_document(client, member_headers, document) == stored


async def test_one_of_several_concurrent_writes_succeeds(client, member_headers, document, value):
    responses = await asyncio.gather(
        *(put_document(client, member_headers, document, value, device_id=f"d{index}") for index in range(6))
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


async def test_a_devices_change_number_survives_other_devices_writes(client, member_headers, document, value):
    await put_document(client, member_headers, document, value, 0, "phone", change_number=7)
    await put_document(client, member_headers, document, value, 1, "tablet", change_number=2)

    assert (await get_document(client, member_headers, document, "phone"))["lastAppliedChangeNumber"] == 7


async def test_the_device_that_wrote_least_recently_is_evicted(
    client, member_headers, document, value, monkeypatch
):
    monkeypatch.setattr(revisions, "MAX_REMEMBERED_DEVICES", 2)

    for revision, device_id in enumerate("abac"):
        await put_document(client, member_headers, document, value, revision, device_id)

    documents = [await get_document(client, member_headers, document, device_id) for device_id in "abc"]
    assert [stored["lastAppliedChangeNumber"] for stored in documents] == [1, 0, 1]


async def test_a_write_leaves_the_other_documents_revisions(client, member_headers, document, value):
    await put_document(client, member_headers, document, value)

    for other_document in VALUES_BY_DOCUMENT.keys() - {document}:
        assert (await get_document(client, member_headers, other_document))["revision"] == 0


async def test_another_member_reads_only_defaults(
    client, member_headers, other_member_headers, document, value
):
    await put_document(client, member_headers, document, value)

    assert await get_document(client, other_member_headers, document) == {
        "revision": 0,
        "lastAppliedChangeNumber": 0,
        "updatedAt": None,
        "value": DEFAULTS_BY_DOCUMENT[document],
    }


async def test_another_member_cannot_overwrite_a_document(
    client, member_headers, other_member_headers, document, value
):
    stored = (await put_document(client, member_headers, document, value)).json()

    await put_document(
        client, other_member_headers, document, DEFAULTS_BY_DOCUMENT[document], change_number=9
    )

    assert await get_document(client, member_headers, document) == stored
