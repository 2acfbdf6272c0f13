import pytest

from tests.api import JONES_BEACH_ID, post_report
from tests.websocket.sockets import connect_events, receive_message, subscribe_beaches


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"firstName": "Anna"}), ("DELETE", None)])
async def test_renaming_or_deleting_an_author_updates_the_beaches_of_their_reports(
    client, server_url, member_headers, method, body
):
    await post_report(client, member_headers)
    async with connect_events(server_url) as socket:
        await subscribe_beaches(socket, JONES_BEACH_ID)

        await client.request(method, "/me", headers=member_headers, json=body)

        assert await receive_message(socket) == {"type": "visibility_changed", "beachId": JONES_BEACH_ID}
