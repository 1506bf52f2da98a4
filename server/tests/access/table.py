"""The expected status of each HTTP route for each kind of caller."""

from typing import NamedTuple


class Statuses(NamedTuple):
    assigned_worker: int
    other_worker: int
    coordinator: int
    foreign_coordinator: int
    signed_out: int = 401
    disabled: int = 403


class AccessRule(NamedTuple):
    method: str
    url_template: str
    body_name: str | None
    statuses: Statuses

    def build_url(self, records):
        return self.url_template.format(**vars(records))

    def list_authorised_callers(self):
        if self.statuses.signed_out != 401:
            return ["signed_out"]
        callers = ["assigned_worker", "coordinator"]
        return [caller for caller in callers if getattr(self.statuses, caller) not in (400, 403)]


def build_uniform_statuses(status):
    return Statuses(*[status] * len(Statuses._fields))


# These ignore the bearer token. Without credentials of their own, they refuse every caller alike.
PUBLIC_ROWS = [
    ("GET", "/health", None, build_uniform_statuses(204)),
    ("GET", "/magic-link", None, build_uniform_statuses(200)),
    ("POST", "/auth/login", None, build_uniform_statuses(400)),
    ("POST", "/auth/refresh", None, build_uniform_statuses(400)),
    ("POST", "/auth/logout", None, build_uniform_statuses(400)),
    ("POST", "/auth/magic-link", "worker", build_uniform_statuses(202)),
    ("POST", "/auth/magic-link/verify", None, build_uniform_statuses(400)),
    ("GET", "/exports/visits.csv?token=invalid", None, build_uniform_statuses(410)),
]

ANY_ROLE = Statuses(200, 200, 200, 200)
WORKER_OR_COORDINATOR = Statuses(200, 404, 200, 404)
ASSIGNEE_WRITE = Statuses(201, 400, 400, 400)
ANY_COORDINATOR = Statuses(403, 403, 200, 200)
OWN_COORDINATOR = Statuses(403, 403, 200, 404)

AUTHENTICATED_ROWS = [
    ("GET", "/me", None, ANY_ROLE),
    ("PATCH", "/me", "name", ANY_ROLE),
    ("POST", "/me/password", "password", ANY_ROLE),
    ("GET", "/workers", None, ANY_COORDINATOR),
    ("POST", "/workers", "worker", Statuses(403, 403, 201, 201)),
    ("GET", "/workers/{worker.id}", None, OWN_COORDINATOR),
    ("PATCH", "/workers/{worker.id}", "name", OWN_COORDINATOR),
    ("POST", "/workers/{worker.id}/invitation", None, Statuses(403, 403, 202, 404)),
    ("GET", "/clients", None, ANY_COORDINATOR),
    ("GET", "/clients?ids={client.id}", None, ANY_COORDINATOR),
    ("POST", "/clients", "client", Statuses(403, 403, 201, 201)),
    ("GET", "/clients/{client.id}", None, OWN_COORDINATOR),
    ("PATCH", "/clients/{client.id}", "client", OWN_COORDINATOR),
    ("GET", "/jobs?{range}", None, ANY_ROLE),
    ("GET", "/jobs?ids={job.id}", None, ANY_ROLE),
    ("POST", "/jobs", "job", Statuses(403, 403, 201, 400)),
    ("GET", "/jobs/{job.id}", None, WORKER_OR_COORDINATOR),
    ("PATCH", "/jobs/{job.id}", "job_edit", OWN_COORDINATOR),
    ("DELETE", "/jobs/{job.id}", None, Statuses(403, 403, 204, 404)),
    ("POST", "/jobs/{job.id}/cancel", "cancellation", OWN_COORDINATOR),
    ("GET", "/jobs/{job.id}/history", None, OWN_COORDINATOR),
    # No router is configured, so an authorised caller gets 409 `route_unavailable`.
    ("POST", "/jobs/{job.id}/route", "position", Statuses(409, 404, 409, 404)),
    ("GET", "/job-summaries?{range}&include_open=true", None, ANY_COORDINATOR),
    ("GET", "/job-summaries?ids={job.id}", None, ANY_COORDINATOR),
    ("GET", "/unfinished-jobs?worker_id={worker.id}", None, Statuses(403, 403, 200, 400)),
    ("GET", "/unfinished-jobs?client_id={client.id}", None, Statuses(403, 403, 200, 400)),
    ("POST", "/unfinished-jobs/cancel", "worker_cancellation", Statuses(403, 403, 200, 400)),
    ("POST", "/events", "event", ASSIGNEE_WRITE),
    ("POST", "/task-results", "task_result", ASSIGNEE_WRITE),
    ("POST", "/notes", "note", Statuses(201, 400, 201, 400)),
    ("POST", "/corrections", "correction", Statuses(403, 403, 201, 400)),
    ("POST", "/events/{event.id}/review", "review", OWN_COORDINATOR),
    ("GET", "/exceptions?review=pending", None, ANY_COORDINATOR),
    ("GET", "/exceptions/counts", None, ANY_COORDINATOR),
    ("POST", "/exceptions/accept", "event_ids", Statuses(403, 403, 200, 400)),
    ("GET", "/concerns", None, ANY_COORDINATOR),
    ("POST", "/concerns/{concern.id}/resolve", "resolution", Statuses(403, 403, 201, 404)),
    ("POST", "/photos", "photo", ASSIGNEE_WRITE),
    ("POST", "/signatures", "signature", ASSIGNEE_WRITE),
    ("GET", "/attachments/{attachment.id}", None, WORKER_OR_COORDINATOR),
    ("GET", "/messages?thread_worker_id={worker.id}", None, WORKER_OR_COORDINATOR),
    ("GET", "/messages?ids={message.id}", None, ANY_ROLE),
    ("POST", "/messages", "message", Statuses(201, 400, 201, 400)),
    ("GET", "/threads", None, ANY_ROLE),
    ("GET", "/threads/unread", None, ANY_ROLE),
    ("POST", "/threads/{worker.id}/read", "read_marker", Statuses(204, 404, 204, 404)),
    ("GET", "/timesheets?{range}", None, ANY_ROLE),
    ("GET", "/timesheets/{worker.id}?{range}", None, WORKER_OR_COORDINATOR),
    ("POST", "/exports", "export", Statuses(403, 403, 201, 201)),
    ("POST", "/series", "series", Statuses(403, 403, 201, 400)),
    ("GET", "/series/{series.id}", None, OWN_COORDINATOR),
    ("POST", "/jobs/{job.id}/following", "series", OWN_COORDINATOR),
    ("POST", "/jobs/{job.id}/following/cancel", "cancellation", OWN_COORDINATOR),
    ("GET", "/series-conflicts", None, ANY_COORDINATOR),
    ("POST", "/series-conflicts/{conflict.id}/dismiss", None, Statuses(403, 403, 204, 404)),
    ("GET", "/reassignment-candidates?ids={job.id}", None, Statuses(403, 403, 200, 400)),
    ("POST", "/reassignments", "reassignment", Statuses(403, 403, 200, 400)),
]

ACCESS_RULES = [AccessRule(*row) for row in PUBLIC_ROWS + AUTHENTICATED_ROWS]

# For the socket: its close code, or whether a change to the assigned worker's job reaches it.
SOCKET_CLOSE_CODES = {"signed_out": 4401, "disabled": 4403}
SOCKET_RECEIVES_JOB_CHANGE = {
    "assigned_worker": True,
    "other_worker": False,
    "coordinator": True,
    "foreign_coordinator": False,
}
