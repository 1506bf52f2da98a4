from base64 import b64encode
from uuid import uuid4

from doorstep.attachments.tests.builders import encode_image

CLIENT_FIELDS = {"name": "Ana Silva", "address": "1 High Street"}
CLIENT_POSITION = {"lat": -33.86, "lng": 151.2}


def build_record(job, occurred_at, **fields):
    return {"id": str(uuid4()), "job_id": job["id"], "occurred_at": occurred_at, **fields}


def build_check_in(job):
    return build_record(job, job["scheduled_start"], kind="check_in", **CLIENT_POSITION)


def build_visit_writes(job):
    """Return the path and payload of each write of one complete visit, in outbox order."""
    end = job["scheduled_end"]
    return [
        ("/events", build_check_in(job)),
        ("/task-results", build_record(job, end, task_id=job["tasks"][0]["id"], result="done")),
        ("/photos", build_record(job, end, content_base64=b64encode(encode_image()).decode())),
        ("/notes", build_record(job, end, body="Ate well.")),
        ("/events", build_record(job, end, kind="check_out", **CLIENT_POSITION)),
    ]
