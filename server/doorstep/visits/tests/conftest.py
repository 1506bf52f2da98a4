import pytest

from doorstep.visits.models import VisitEvent
from doorstep.visits.tests.factories import build_event_payload


@pytest.fixture
def _move_to_job_end(job, time_machine):
    time_machine.move_to(job.scheduled_end)


@pytest.fixture
def post_event(worker_api_client):
    """Post a new event as `worker`, refresh `event_job`, and return the stored event."""

    def post_worker_event(event_job, kind="check_in", **fields):
        payload = build_event_payload(event_job, kind, **fields)
        response = worker_api_client.post("/events", payload)
        assert response.status_code == 201, response.json()
        event_job.refresh_from_db()
        return VisitEvent.objects.get(id=payload["id"])

    return post_worker_event


@pytest.fixture
def post_review(coordinator_api_client):
    def post_event_review(event, review="accepted", review_comment=None):
        payload = {"review": review, "review_comment": review_comment}
        return coordinator_api_client.post(f"/events/{event.id}/review", payload)

    return post_event_review
