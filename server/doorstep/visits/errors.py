from doorstep.core.errors import ConflictError, ErrorCode, FieldValidationError


class CorrectionRequiredError(ConflictError):
    code = ErrorCode.CORRECTION_REQUIRED


class UnassignedJobError(FieldValidationError):
    """The same for an unknown id as for another worker's, so that it reveals neither."""

    def __init__(self, field_name: str) -> None:
        super().__init__(field_name, "No job of the sender matches this id.", "does_not_exist")
