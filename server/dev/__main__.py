import asyncio
import os
import sys
from typing import Annotated

import typer

from dev.database import DatabaseSetupError, prepare_database
from dev.seed.demo import seed_if_empty
from dev.server import run_server
from dev.settings import DevelopmentSettings


def start_development_server(
    host: Annotated[str, typer.Option(help="This machine's LAN address, for a phone.")] = (
        "127.0.0.1"
    ),
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    seed: Annotated[bool, typer.Option(help="Fill an empty database with demo data.")] = True,
    auto_confirm: Annotated[
        bool, typer.Option(help="Confirm new pending bookings after a few seconds.")
    ] = True,
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Run the API on DATABASE_URL (default postgresql:///gremio_dev), without Redis or SMTP."""
    public_host = "127.0.0.1" if host == "0.0.0.0" else host
    settings = DevelopmentSettings(
        public_base_url=os.environ.get("PUBLIC_BASE_URL") or f"http://{public_host}:{port}"
    )

    async def prepare_and_run() -> None:
        await prepare_database(settings.database_url, reset=reset)
        if seed:
            await seed_if_empty(settings)
        await run_server(settings=settings, host=host, port=port, auto_confirm=auto_confirm)

    try:
        asyncio.run(prepare_and_run())
    except DatabaseSetupError as error:
        sys.exit(str(error))


typer.run(start_development_server)
