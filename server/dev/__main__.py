import asyncio
import os
import sys
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.database import DatabaseSetupError, prepare_database
from dev.seed.demo import seed_if_empty
from dev.settings import DevelopmentSettings


def start_development_server(
    host: Annotated[str, typer.Option(help="A LAN address lets a phone connect.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    seed: Annotated[bool, typer.Option(help="Fill an empty database with demo data.")] = True,
    auto_confirm: Annotated[
        bool, typer.Option(help="Confirm new pending bookings after a few seconds.")
    ] = True,
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    log_level: Annotated[str, typer.Option(help="The lowest level that Uvicorn logs.")] = "info",
) -> None:
    """Run the API on DATABASE_URL (default postgresql:///gremio_dev), without Redis or SMTP."""
    public_host = "127.0.0.1" if host == "0.0.0.0" else host
    settings = DevelopmentSettings(
        public_base_url=os.environ.get("PUBLIC_BASE_URL") or f"http://{public_host}:{port}"
    )

    try:
        asyncio.run(prepare_database(settings.database_url, reset=reset))
    except DatabaseSetupError as error:
        sys.exit(str(error))
    if seed:
        asyncio.run(seed_if_empty(settings))
    app = create_dev_app(settings=settings, auto_confirm=auto_confirm)
    uvicorn.run(app, host=host, port=port, log_level=log_level, timeout_graceful_shutdown=1)


typer.run(start_development_server)
