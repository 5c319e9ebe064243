import pytest


@pytest.fixture
def settings(settings):
    # These tests assert on results, which must not depend on the speed of the machine.
    return settings.model_copy(update={"booking_queue_timeout_seconds": 300})
