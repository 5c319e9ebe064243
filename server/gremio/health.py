from fastapi import APIRouter
from sqlmodel import select

from gremio.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
@router.head("/health", status_code=204, include_in_schema=False)
async def check_health(session: DatabaseSession) -> None:
    """Responds with 204 when the database is reachable."""
    await session.exec(select(1))
