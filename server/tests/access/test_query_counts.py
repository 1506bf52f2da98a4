"""No route runs a query per row."""

from datetime import timedelta

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext

from doorstep.accounts.tests.api_clients import create_bearer_client
from doorstep.accounts.tests.factories import SessionFactory, WorkerFactory
from doorstep.clients.tests.factories import ClientFactory
from doorstep.jobs.services.changes import save_audited_job_changes
from doorstep.jobs.tests.factories import JobFactory, TaskFactory
from doorstep.messaging.tests.factories import create_message
from doorstep.visits.tests import factories as visit_factories
from tests.access.records import create_conflict
from tests.access.table import ACCESS_RULES
from tests.access.valid_requests import create_valid_body


def add_job_records(job):
    TaskFactory(job=job)
    save_audited_job_changes(
        [job], {"worker_id": job.worker_id}, author=job.created_by, action="updated"
    )


def add_visit_records(job):
    add_job_records(job)
    visit_factories.VisitEventFactory(job=job, review="pending", review_flags=["mock_location"])
    visit_factories.VisitNoteFactory(job=job, concern="general")
    visit_factories.AttachmentFactory(job=job)


def add_rows_of_every_kind(records, week_offset):
    new_worker = WorkerFactory(org=records.worker.org)
    new_client = ClientFactory(org=records.worker.org)
    start = records.job.scheduled_start + timedelta(weeks=week_offset)
    booking = {"worker": records.worker, "client": records.client}
    occurrence = JobFactory(
        **booking, series=records.series, occurrence_date=start.date(), scheduled_start=start
    )
    earlier_start = records.started_job.scheduled_start - timedelta(hours=week_offset)
    earlier_job = JobFactory(**booking, status="in_progress", scheduled_start=earlier_start)
    other_worker_job = JobFactory(worker=new_worker, client=new_client, status="in_progress")

    for job in (records.job, occurrence):
        add_job_records(job)
    for job in (records.started_job, earlier_job, other_worker_job):
        add_visit_records(job)
    for worker in (records.worker, new_worker):
        create_message(worker)
        SessionFactory(profile=worker)
    create_conflict(records.series, start + timedelta(weeks=4))


@pytest.fixture
def count_queries_by_route(records, access_tokens):
    def count_queries(rule, caller):
        api_client = create_bearer_client(access_tokens[caller])
        with transaction.atomic():
            body, expected_status = create_valid_body(rule, caller, records)
            with CaptureQueriesContext(connection) as queries:
                response = getattr(api_client, rule.method.lower())(rule.build_url(records), body)
            transaction.set_rollback(True)
        assert response.status_code == expected_status, rule
        return len(queries)

    return lambda: {
        f"{rule.method} {rule.url_template} as {caller}": count_queries(rule, caller)
        for rule in ACCESS_RULES
        for caller in rule.list_authorised_callers()
    }


def test_query_counts_are_independent_of_row_counts(records, count_queries_by_route):
    add_rows_of_every_kind(records, week_offset=2)
    expected_counts = count_queries_by_route()

    add_rows_of_every_kind(records, week_offset=3)

    assert count_queries_by_route() == expected_counts
