import json
from datetime import UTC, datetime, timedelta

from fernfork.events.publishing import get_user_channel

# A Wednesday, at noon in London.
START_TIME = datetime(2027, 1, 13, 12, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def get_now(self):
        return self.now

    def advance_by(self, **duration):
        self.now += timedelta(**duration)


class FakeJobQueue:
    def __init__(self):
        self.jobs = []

    async def enqueue_job(self, name, arguments):
        self.jobs.append((name, arguments))


class FakeEventPublisher:
    def __init__(self):
        self.messages = []

    async def publish_message(self, channels, message):
        self.messages += [(channel, json.loads(message)) for channel in channels]

    async def aclose(self):
        pass

    def list_events(self, user):
        return [event for channel, event in self.messages if channel == get_user_channel(user.id)]


class FakeMailSender:
    def __init__(self):
        self.messages = []
        self.error = None

    async def send_message(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)
