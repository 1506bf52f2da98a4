import pytest

from doorstep.jobs.tests.helpers import DAY, HOUR, build_range_query, create_offset_job
from doorstep.messaging.models import Message
from doorstep.visits.tests.factories import VisitEventFactory, build_note_payload
from tests.queries import count_queries
from tests.responses import get_error, get_invalid_fields, get_result_ids


@pytest.fixture
def event(job):
    return VisitEventFactory(job=job, review="pending")


@pytest.fixture
def accept_events(coordinator_api_client):
    return lambda *events: coordinator_api_client.post(
        "/exceptions/accept", {"ids": [row.id for row in events]}
    )


@pytest.mark.parametrize(
    ("query", "expected_reviews"),
    [
        ({}, ["queried", "pending"]),
        ({"review": "pending"}, ["pending"]),
        ({"review": "accepted"}, ["accepted"]),
    ],
)
def test_exceptions_are_listed_newest_first(coordinator_api_client, job, query, expected_reviews):
    for index, review in enumerate(["none", "pending", "queried", "accepted"]):
        VisitEventFactory(job=job, review=review, occurred_at=job.scheduled_start + index * HOUR)
        VisitEventFactory(review=review)

    rows = coordinator_api_client.get("/exceptions", query).data["results"]

    assert [row["review"] for row in rows] == expected_reviews


def test_exceptions_can_be_limited_to_a_range(coordinator_api_client, job, event):
    VisitEventFactory(job=create_offset_job(job, DAY), review="pending")
    query = build_range_query(event.occurred_at, event.occurred_at + DAY)

    assert get_result_ids(coordinator_api_client.get("/exceptions", query)) == [event.id]


def test_counts_cover_the_organisations_unresolved_events(coordinator_api_client, job):
    for review in ["pending", "pending", "queried", "accepted"]:
        VisitEventFactory(job=job, review=review)
    VisitEventFactory(review="pending")

    response = coordinator_api_client.get("/exceptions/counts")

    assert response.data == {"pending": 2, "queried": 1, "answered": 0}


@pytest.mark.parametrize(
    ("action_names", "expected_count"),
    [
        (["query"], 0),
        (["query", "worker_note"], 1),
        (["query", "worker_note", "worker_note"], 1),
        (["worker_note", "query"], 0),
        (["query", "coordinator_note"], 0),
        (["query", "worker_note", "second_query"], 0),
        (["query", "worker_note", "accept"], 0),
    ],
)
def test_answered_counts_queried_events_with_a_reply(
    post_review, worker_api_client, coordinator_api_client, job, event, action_names, expected_count
):
    actions = {
        "query": lambda: post_review(event, "queried", "Where were you?"),
        "second_query": lambda: post_review(event, "queried", "Which shop?"),
        "accept": lambda: post_review(event),
        "worker_note": lambda: worker_api_client.post("/notes", build_note_payload(job)),
        "coordinator_note": lambda: coordinator_api_client.post("/notes", build_note_payload(job)),
    }
    for action_name in action_names:
        assert actions[action_name]().status_code in (200, 201)

    assert coordinator_api_client.get("/exceptions/counts").data["answered"] == expected_count


@pytest.mark.parametrize("is_replay", [False, True])
def test_reply_is_published_to_coordinators(
    post_review, worker_api_client, job, event, coordinator, capture_frames, is_replay
):
    post_review(event, "queried", "Where were you?")
    payload = build_note_payload(job)
    if is_replay:
        worker_api_client.post("/notes", payload)

    with capture_frames(coordinator) as frames:
        worker_api_client.post("/notes", payload)

    assert {"type": "exception.changed", "ids": [str(event.id)]} in frames


def test_counts_can_be_limited_to_a_range(coordinator_api_client, job, event):
    VisitEventFactory(job=create_offset_job(job, DAY), review="pending")
    query = build_range_query(event.occurred_at, event.occurred_at + DAY)

    response = coordinator_api_client.get("/exceptions/counts", query)

    assert response.data == {"pending": 1, "queried": 0, "answered": 0}


def test_flagged_event_is_published_to_coordinators(post_event, job, coordinator, capture_frames):
    with capture_frames(coordinator) as frames:
        event = post_event(job, distance_m=900)

    assert {"type": "exception.changed", "ids": [str(event.id)]} in frames


def test_review_is_published_to_the_worker(post_review, event, worker, capture_frames):
    with capture_frames(worker) as frames:
        post_review(event)

    assert frames == [{"type": "job.changed", "ids": [str(event.job_id)]}]


@pytest.mark.parametrize(
    ("review", "expected_state"), [("accepted", "verified"), ("queried", "queried")]
)
def test_review_sets_the_state_of_the_visit(post_review, job, event, review, expected_state):
    VisitEventFactory(job=job, kind="check_out")

    post_review(event, review, "Seen.")

    assert job.visits.get().state == expected_state


def test_repeated_query_sends_one_message_that_links_the_job(post_review, job, event):
    for _ in range(2):
        post_review(event, "queried", "Where were you?")

    message = Message.objects.values_list("thread_worker_id", "job_id", "body").get()
    assert message == (job.worker_id, job.id, "Where were you?")


def test_query_requires_a_comment(post_review, event):
    assert get_invalid_fields(post_review(event, "queried", " ")) == ["review_comment"]


def test_note_from_before_the_query_is_not_a_reply(post_review, worker_api_client, job, event):
    worker_api_client.post("/notes", build_note_payload(job))

    assert post_review(event, "queried", "Where were you?").data["latest_reply"] is None


def test_answered_query_stays_listed_with_the_workers_latest_note(
    post_review, worker_api_client, coordinator_api_client, job, event
):
    post_review(event, "queried", "Where were you?")
    worker_api_client.post("/notes", build_note_payload(job, body="At the shop."))
    worker_api_client.post("/notes", build_note_payload(job, body="At the chemist."))
    coordinator_api_client.post("/notes", build_note_payload(job))

    (row,) = coordinator_api_client.get("/exceptions").data["results"]

    assert (row["review"], row["latest_reply"]["body"]) == ("queried", "At the chemist.")


def test_unflagged_event_cannot_be_reviewed(post_review, job):
    assert get_error(post_review(VisitEventFactory(job=job))) == (409, "invalid_transition")


def test_event_of_another_organisation_is_not_found(post_review):
    assert post_review(VisitEventFactory(review="pending")).status_code == 404


def test_bulk_acceptance_accepts_only_flagged_events(accept_events, job, event):
    unflagged_event = VisitEventFactory(job=job, kind="check_out")

    response = accept_events(event, unflagged_event)

    assert response.data == {"accepted_ids": [event.id], "skipped_ids": [unflagged_event.id]}
    assert job.events.get(review="accepted") == event


def test_bulk_acceptance_with_a_foreign_id_accepts_nothing(accept_events, job, event):
    response = accept_events(event, VisitEventFactory(review="pending"))

    assert (get_invalid_fields(response), job.events.get().review) == (["ids"], "pending")


def test_bulk_acceptance_query_count_is_independent_of_event_count(accept_events, job, event):
    later_jobs = [create_offset_job(job, index * HOUR) for index in range(1, 6)]
    events = [VisitEventFactory(job=later_job, review="pending") for later_job in later_jobs]

    assert count_queries(accept_events, event) == count_queries(accept_events, *events)
