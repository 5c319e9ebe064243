from fastapi import APIRouter

from gremio.accounts import auth_router, page_router, profile_router

router = APIRouter(tags=["accounts"])
router.include_router(auth_router.router)
router.include_router(profile_router.router)
router.include_router(page_router.router)
