"""OpenAPI component names for choice sets. An unlisted set is named after its field."""

ENUM_NAME_OVERRIDES = {
    "AuditAction": "doorstep.audit.models.AuditAction",
    "ErrorCode": "doorstep.core.errors.ErrorCode",
    "Role": "doorstep.accounts.models.Role",
}
