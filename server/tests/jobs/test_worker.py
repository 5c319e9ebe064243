"""A real Celery worker and beat, on a Redis process of the test's own and a local SMTP server."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest

from benchmarks.processes import build_environment
from tests.mail.builders import count_queued_mails, queue_reset_mail
from tests.mail.smtp_server import find_free_port
from tests.support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
CELERY_COMMAND = [sys.executable, "-m", "celery", "-A", "gremio.worker"]


@contextmanager
def run_process(command, log_path, **options):
    with log_path.open("a") as log:
        process = subprocess.Popen(command, stdout=log, stderr=log, **options)
        try:
            yield
        finally:
            process.kill()
            process.wait()


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def run_redis(redis_port, tmp_path):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
    return lambda: run_process(command, tmp_path / "redis.log", cwd=tmp_path)


@pytest.fixture
def run_celery(settings, redis_port, smtp_server, tmp_path):
    update = {
        "redis_url": f"redis://127.0.0.1:{redis_port}/0",
        "smtp_port": smtp_server.port,
        "smtp_security": "none",
    }
    environment = os.environ | build_environment(settings.model_copy(update=update))
    environment["PYTHONPATH"] = str(SERVER_DIRECTORY)

    def run_celery(program, *arguments):
        command = [*CELERY_COMMAND, program, "--loglevel=INFO", *arguments]
        return run_process(command, tmp_path / f"{program}.log", cwd=tmp_path, env=environment)

    return run_celery


async def test_worker_sends_mail_before_and_after_a_redis_outage(
    session, sql, smtp_server, run_redis, run_celery, tmp_path
):
    async def is_outbox_empty():
        return await count_queued_mails(sql) == 0

    with run_celery("worker", "--pool=solo"), run_celery("beat"):
        with run_redis():
            await queue_reset_mail(session, "before@example.org")
            await wait_until(is_outbox_empty)

        await wait_until(lambda: "Connection refused" in (tmp_path / "beat.log").read_text())
        await queue_reset_mail(session, "during@example.org")

        with run_redis():
            await wait_until(is_outbox_empty)

    recipients = [message["To"] for message in smtp_server.messages]
    assert recipients == ["before@example.org", "during@example.org"]
    assert "@example.org" not in (tmp_path / "worker.log").read_text()
