import pytest

from seaward.events import MAX_QUEUED_EVENTS, EventsInterruptedError, MemberChanged, Subscription


async def test_a_consumer_that_falls_behind_is_interrupted_after_the_queued_events():
    subscription = Subscription()
    for _ in range(MAX_QUEUED_EVENTS * 2):
        subscription.enqueue_event(MemberChanged())

    for _ in range(MAX_QUEUED_EVENTS):
        await subscription.receive_event()

    with pytest.raises(EventsInterruptedError):
        await subscription.receive_event()
