"""`python -m gremio.openapi` writes openapi.json, the source of the app's API types."""

import json
from pathlib import Path
from typing import Any

from fastapi import FastAPI

from gremio.routes import add_routes

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Gremio API", version="1.0.0")
    add_routes(app)
    return app.openapi()


if __name__ == "__main__":
    OPENAPI_PATH.write_text(
        json.dumps(build_openapi_document(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8"
    )
