from uuid import uuid4

from fernfork.live_updates.relay import READY_MESSAGE, EventRelay, MessageQueue, enqueue_message


def test_full_queue_is_replaced_by_ready_and_the_new_message():
    queue = MessageQueue(3)

    for message in ("first", "second", "third", "fourth"):
        enqueue_message(queue, message)

    assert [queue.get_nowait() for _ in range(queue.qsize())] == [READY_MESSAGE, "fourth"]


def test_closed_queue_leaves_no_channel_behind(settings):
    relay = EventRelay(settings.redis_url)

    with relay.open_queue(uuid4()):
        pass

    assert relay.queues_by_channel == {}
