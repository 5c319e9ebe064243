import asyncio

import pytest
from starlette.applications import Starlette
from starlette.responses import JSONResponse
from starlette.routing import Route

from tests.support.servers import serve_app


class FakeForecastServer:
    """Replies in the Open-Meteo format. Clearing `may_respond` makes it hang."""

    def __init__(self):
        self.url = None
        self.queries = []
        self.error_response = None
        self.may_respond = asyncio.Event()
        self.may_respond.set()
        self.daily = {
            "time": ["2027-01-11", "2027-01-12"],
            "weather_code": [61, 0],
            "temperature_2m_max": [6.4, 2.0],
            "temperature_2m_min": [1.2, -3.5],
        }

    async def handle_request(self, request):
        self.queries.append(dict(request.query_params))
        await self.may_respond.wait()
        body = {"latitude": 53.55, "timezone": "Europe/Berlin", "daily": self.daily}
        return self.error_response or JSONResponse(body)


@pytest.fixture
async def forecast_server():
    server = FakeForecastServer()
    async with serve_app(Starlette(routes=[Route("/v1/forecast", server.handle_request)])) as url:
        server.url = f"{url}/v1/forecast"
        yield server
        server.may_respond.set()
