from fernfork.core.clock import SystemClock
from fernfork.core.jobs import CeleryJobQueue
from fernfork.core.runtime import Adapters
from fernfork.core.settings import Settings
from fernfork.events.publishing import RedisEventPublisher
from fernfork.mail.smtp import SmtpMailSender


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        job_queue=CeleryJobQueue(settings.redis_url),
        event_publisher=RedisEventPublisher(settings.redis_url),
        mail_sender=SmtpMailSender(settings),
    )
