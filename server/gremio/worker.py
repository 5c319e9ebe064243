"""The Celery application: `celery -A gremio.worker worker` and `celery -A gremio.worker beat`."""

import asyncio

from celery import Celery

from gremio.database import create_engine
from gremio.jobs import JOBS, JobContext
from gremio.mail.smtp import SmtpMailSender
from gremio.settings import Settings
from gremio.weather.open_meteo import OpenMeteoClient

_JOBS_BY_NAME = {job.name: job for job in JOBS}

settings = Settings()
mail_sender = SmtpMailSender(settings)
weather_client = OpenMeteoClient(settings.weather_api_url)

app = Celery("gremio", broker=settings.redis_url)
app.conf.update(
    # Keep reconnecting for as long as Redis is down.
    broker_connection_max_retries=None,
    broker_transport_options={"global_keyprefix": "gremio:"},
    # A long job must not hold back prefetched ones that another process could run.
    worker_prefetch_multiplier=1,
)


@app.task(name="run_job", ignore_result=True)
def run_job(name: str) -> None:
    engine = create_engine(settings.database_url)
    context = JobContext(engine, settings, mail_sender, weather_client)
    asyncio.run(_JOBS_BY_NAME[name].run(context))


for job in JOBS:
    # A run that is still queued when the next is due adds nothing, so no backlog builds up.
    seconds = job.interval.total_seconds()
    app.add_periodic_task(seconds, run_job.s(job.name), name=job.name, expires=seconds)
