import ssl
from uuid import uuid4

from fernfork.core.jobs import CeleryJobQueue
from fernfork.mail.tasks import deliver_mail
from fernfork.social.tasks import sync_meta_page
from fernfork.worker import create_worker


async def test_mail_runs_before_a_sync_that_was_queued_earlier(settings):
    job_queue = CeleryJobQueue(settings.redis_url)
    queue_name = job_queue.celery.conf.task_default_queue = f"test_{uuid4().hex}"
    await job_queue.enqueue_job(sync_meta_page.__name__, {})
    await job_queue.enqueue_job(deliver_mail.__name__, {})

    with job_queue.celery.connection_for_read() as connection, connection.SimpleQueue(queue_name, no_ack=True) as queue:
        task_names = [queue.get_nowait().headers["task"] for _ in range(2)]
        queue.queue.delete()

    assert task_names == ["deliver_mail", "sync_meta_page"]


def test_api_and_worker_verify_the_certificate_of_redis(settings):
    redis_url = "rediss://redis.example.org"
    clients = [CeleryJobQueue(redis_url).celery, create_worker(settings.model_copy(update={"redis_url": redis_url}))]

    assert [client.connection_for_write().ssl for client in clients] == [{"ssl_cert_reqs": ssl.CERT_REQUIRED}] * 2
