"""OpenAPI component names for choice sets. An unlisted set is named after its field."""

ENUM_NAME_OVERRIDES = {
    "AttachmentKind": "doorstep.visits.choices.AttachmentKind",
    "AttendanceStatus": "doorstep.visits.choices.AttendanceStatus",
    "AuditAction": "doorstep.audit.models.AuditAction",
    "Concern": "doorstep.visits.choices.Concern",
    "CorrectionReason": "doorstep.visits.choices.CorrectionReason",
    "ErrorCode": "doorstep.core.errors.ErrorCode",
    "EventKind": "doorstep.visits.choices.EventKind",
    "ExceptionReason": "doorstep.visits.choices.ExceptionReason",
    "JobHistoryField": "doorstep.jobs.selectors.history.JobHistoryField",
    "JobStatus": "doorstep.jobs.models.JobStatus",
    "Review": "doorstep.visits.choices.Review",
    "ReviewDecision": "doorstep.visits.choices.ReviewDecision",
    "ReviewFlag": "doorstep.visits.choices.ReviewFlag",
    "Role": "doorstep.accounts.models.Role",
    "TaskOutcome": "doorstep.jobs.models.TaskOutcome",
    "VisitState": "doorstep.visits.choices.VisitState",
}
