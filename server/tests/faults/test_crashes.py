from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from doorstep.attachments.tests.builders import decode_image, encode_image
from tests.faults.outbox import Outbox
from tests.faults.payloads import build_check_in, build_visit_writes
from tests.polling import wait_until

SENDER_COUNT = 8

pytestmark = pytest.mark.parametrize(
    ("service_name", "failure_status"), [("daphne", None), ("postgres", 503)]
)


def test_uncommitted_check_in_is_stored_by_its_retry(
    deployment, worker_client, create_job, service_name, failure_status
):
    service, job, outbox = getattr(deployment, service_name), create_job(), Outbox(worker_client)
    check_in = build_check_in(job)
    # The check-in blocks on this lock after it has inserted its event.
    lock_holder = psycopg.connect(deployment.database_url)
    lock_holder.execute("LOCK TABLE audit_auditentry")
    with ThreadPoolExecutor() as executor:
        executor.submit(outbox.send_write, "/events", check_in)
        wait_until(
            lambda: lock_holder.execute("SELECT 1 FROM pg_locks WHERE NOT granted").fetchone(),
            "the check-in is blocked",
        )
        service.kill_process()
    lock_holder.close()

    service.start_process()
    outbox.send_writes([("/events", check_in)])

    stored_job = worker_client.get(f"/jobs/{job['id']}").json()
    assert set(outbox.failure_statuses) == {failure_status}
    assert outbox.acknowledged_statuses == [201]
    assert stored_job["status"] == "in_progress"
    assert get_times_by_id(stored_job["events"]) == get_times_by_id([check_in])


def test_no_acknowledged_write_is_lost(
    deployment, worker_client, create_job, service_name, failure_status
):
    service, outbox = getattr(deployment, service_name), Outbox(worker_client)
    jobs = [create_job() for _ in range(SENDER_COUNT)]
    visits = [build_visit_writes(job) for job in jobs]

    with ThreadPoolExecutor(SENDER_COUNT) as executor:
        results = executor.map(outbox.send_writes, visits)
        wait_until(lambda: len(outbox.acknowledged_statuses) >= SENDER_COUNT, "writes succeed")
        service.kill_process()
        wait_until(lambda: outbox.failure_statuses, "a write fails")
        service.start_process()
        list(results)

    assert set(outbox.failure_statuses) == {failure_status}
    for job, writes in zip(jobs, visits, strict=True):
        assert_visit_is_stored(worker_client, job, writes)


def assert_visit_is_stored(client, job, writes):
    stored_job = client.get(f"/jobs/{job['id']}").json()
    stored_records = stored_job["events"] + stored_job["notes"] + stored_job["attachments"]
    sent_records = [payload for path, payload in writes if path != "/task-results"]
    assert get_times_by_id(stored_records) == get_times_by_id(sent_records)
    assert (stored_job["status"], stored_job["tasks"][0]["result"]) == ("completed", "done")

    photo = client.get(f"/attachments/{stored_job['attachments'][0]['id']}").content
    assert decode_image(photo).convert("RGB").size == decode_image(encode_image()).size

    period = {"from": job["scheduled_start"], "to": job["scheduled_end"]}
    timesheet = client.get(f"/timesheets/{job['worker_id']}", params=period).json()
    assert [visit["minutes"] for visit in timesheet["results"]] == [60]


def get_times_by_id(records):
    return {record["id"]: record["occurred_at"] for record in records}
