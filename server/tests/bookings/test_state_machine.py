"""Random sequences of back-office writes, compared with a model of the booking rules."""

import asyncio

import asyncpg
import pytest
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.bookings.database import find_broken_invariants
from tests.catalogue.builders import create_seminar

INITIAL_CAPACITY = 2
SEAT_STATUSES = {"reserved", "pendingConfirmation", "booked"}
SOURCES_BY_TARGET = {
    "pendingConfirmation": {"reserved"},
    "booked": {"reserved", "pendingConfirmation"},
    "waitlisted": {"reserved", "pendingConfirmation"},
    "cancelled": SEAT_STATUSES | {"waitlisted"},
    "completed": set(),
}


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, runner, connection):
        super().__init__()
        self.run = runner.run
        self.connection = connection
        self.capacity = INITIAL_CAPACITY
        self.statuses = {}
        self.waitlist = []
        self.execute("BEGIN")

    def teardown(self):
        self.execute("ROLLBACK")

    def execute(self, statement, *arguments):
        return self.run(self.connection.fetchval(statement, *arguments))

    def assert_refused(self, statement, *arguments):
        self.execute("SAVEPOINT attempt")
        with pytest.raises(asyncpg.CheckViolationError):
            self.execute(statement, *arguments)
        self.execute("ROLLBACK TO attempt")

    def count_seats(self):
        return sum(status in SEAT_STATUSES for status in self.statuses.values())

    def record_status(self, booking_id, status):
        if booking_id in self.waitlist:
            self.waitlist.remove(booking_id)
        if status == "waitlisted":
            self.waitlist.append(booking_id)
        self.statuses[booking_id] = status

    def promote_waiters(self):
        while self.waitlist and self.count_seats() < self.capacity:
            self.record_status(self.waitlist[0], "reserved")

    def pick_booking(self, index):
        return list(self.statuses)[index % len(self.statuses)]

    @rule(
        status=strategies.sampled_from(["reserved", "pendingConfirmation", "booked", "waitlisted"])
    )
    def insert_booking(self, status):
        statement = (
            "INSERT INTO booking (seminar_id, status) SELECT id, $1 FROM seminar RETURNING id"
        )
        is_full = self.count_seats() >= self.capacity
        if is_full and status == "booked":
            self.assert_refused(statement, status)
            return
        self.record_status(self.execute(statement, status), "waitlisted" if is_full else status)
        self.promote_waiters()

    @precondition(lambda self: self.statuses)
    @rule(index=strategies.integers(0, 20), status=strategies.sampled_from(list(SOURCES_BY_TARGET)))
    def change_status(self, index, status):
        booking_id = self.pick_booking(index)
        statement = "UPDATE booking SET status = $2 WHERE id = $1"
        if self.statuses[booking_id] == status:
            self.execute(statement, booking_id, status)
        elif self.statuses[booking_id] in SOURCES_BY_TARGET[status]:
            self.execute(statement, booking_id, status)
            self.record_status(booking_id, status)
            self.promote_waiters()
        else:
            self.assert_refused(statement, booking_id, status)

    @precondition(lambda self: self.statuses)
    @rule(indexes=strategies.lists(strategies.integers(0, 20), min_size=2, max_size=4))
    def cancel_several_in_one_statement(self, indexes):
        booking_ids = [self.pick_booking(index) for index in indexes]
        self.execute("UPDATE booking SET status = 'cancelled' WHERE id = ANY($1)", booking_ids)
        for booking_id in booking_ids:
            self.record_status(booking_id, "cancelled")
        self.promote_waiters()

    @rule(capacity=strategies.integers(0, 4))
    def change_capacity(self, capacity):
        statement = "UPDATE seminar SET capacity = $1"
        if capacity < self.count_seats():
            self.assert_refused(statement, capacity)
            return
        self.execute(statement, capacity)
        self.capacity = capacity
        self.promote_waiters()

    @invariant()
    def check_database_against_model(self):
        rows = self.run(
            self.connection.fetch("SELECT id, status FROM booking ORDER BY waitlisted_at, id")
        )
        assert dict(rows) == self.statuses
        assert [
            booking_id for booking_id, status in rows if status == "waitlisted"
        ] == self.waitlist
        assert self.run(find_broken_invariants(self.connection)) == []


def run_machine(database_url):
    with asyncio.Runner() as runner:
        connection = runner.run(asyncpg.connect(database_url))
        try:
            run_state_machine_as_test(
                lambda: BookingMachine(runner, connection),
                settings=hypothesis_settings(max_examples=60, stateful_step_count=30),
            )
        finally:
            runner.run(connection.close())


async def test_database_follows_the_model(session, database_url):
    await create_seminar(session, capacity=INITIAL_CAPACITY)

    # Hypothesis is synchronous, so it gets a thread and an event loop of its own.
    await asyncio.to_thread(run_machine, database_url)
