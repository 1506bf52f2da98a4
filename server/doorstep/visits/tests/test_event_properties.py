import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from doorstep.accounts.tests.factories import WorkerFactory
from doorstep.jobs.models import FINAL_STATUSES
from doorstep.jobs.tests.factories import JobFactory
from doorstep.jobs.tests.helpers import MINUTE
from doorstep.visits.services.events import record_visit_event
from doorstep.visits.tests.factories import build_event_payload

pytestmark = pytest.mark.django_db

property_settings = settings(max_examples=40, deadline=None, database=None, derandomize=True)

event_strategy = st.fixed_dictionaries(
    {
        "kind": st.sampled_from(["check_in", "check_out"]),
        "offset_minutes": st.integers(-120, 2000),
        "distance_m": st.none() | st.integers(0, 2000),
        "is_former_assignee": st.booleans(),
    }
)


@st.composite
def draw_deliveries(draw):
    """Draw events and a delivery order in which each index occurs at least once."""
    events = draw(st.lists(event_strategy, min_size=1, max_size=5))
    indexes = list(range(len(events)))
    repeated_indexes = draw(st.lists(st.sampled_from(indexes), max_size=4))
    return events, draw(st.permutations(indexes + repeated_indexes))


def deliver_events(deliveries, initial_status):
    """Return the job, the payloads, and the job's status before and after each delivery."""
    events, order = deliveries
    former_worker = WorkerFactory()
    job = JobFactory(
        worker__org=former_worker.org, former_worker_ids=[former_worker.id], status=initial_status
    )
    payloads = [
        build_event_payload(
            job,
            event["kind"],
            distance_m=event["distance_m"],
            occurred_at=job.scheduled_start + event["offset_minutes"] * MINUTE,
            sender=former_worker if event["is_former_assignee"] else job.worker,
        )
        for event in events
    ]
    statuses = [job.status]
    for index in order:
        record_visit_event(**payloads[index])
        job.refresh_from_db()
        statuses.append(job.status)
    return job, payloads, statuses


@property_settings
@given(draw_deliveries(), st.sampled_from(["scheduled", *FINAL_STATUSES]))
def test_every_event_is_stored_once_with_its_device_time(deliveries, initial_status):
    job, payloads, _ = deliver_events(deliveries, initial_status)

    expected = [(payload["id"], payload["occurred_at"]) for payload in payloads]
    assert sorted(job.events.values_list("id", "occurred_at")) == sorted(expected)


@property_settings
@given(draw_deliveries(), st.sampled_from(["scheduled", *FINAL_STATUSES]))
def test_final_status_never_changes(deliveries, initial_status):
    _, _, statuses = deliver_events(deliveries, initial_status)

    assert all(status == statuses[-1] for status in statuses if status in FINAL_STATUSES)


@property_settings
@given(draw_deliveries())
def test_status_is_independent_of_delivery_order(deliveries):
    events, _ = deliveries

    job, _, _ = deliver_events(deliveries, "scheduled")
    ordered_job, _, _ = deliver_events((events, range(len(events))), "scheduled")

    assert job.status == ordered_job.status
