from django.db import models


class EventKind(models.TextChoices):
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"


class ExceptionReason(models.TextChoices):
    WRONG_ADDRESS = "wrong_address"
    CLIENT_ELSEWHERE = "client_elsewhere"
    GPS_POOR = "gps_poor"
    NO_PERMISSION = "no_permission"
    OTHER = "other"


class Review(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    ACCEPTED = "accepted"
    QUERIED = "queried"


UNRESOLVED_REVIEWS = (Review.PENDING, Review.QUERIED)


class ReviewDecision(models.TextChoices):
    """The values of `Review` that a coordinator can set."""

    ACCEPTED = "accepted"
    QUERIED = "queried"


class ReviewFlag(models.TextChoices):
    OUTSIDE_FENCE = "outside_fence"
    NO_FIX = "no_fix"
    POOR_ACCURACY = "poor_accuracy"
    CLIENT_NOT_GEOCODED = "client_not_geocoded"
    MOCK_LOCATION = "mock_location"
    CLOCK_SKEW = "clock_skew"
    OUTSIDE_TIME_WINDOW = "outside_time_window"
    JOB_STATUS_FINAL = "job_status_final"
    JOB_REASSIGNED = "job_reassigned"
    OUT_OF_SEQUENCE = "out_of_sequence"


class AttendanceStatus(models.TextChoices):
    NONE = "none"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"


class VisitState(models.TextChoices):
    VERIFIED = "verified"
    OPEN = "open"
    PENDING = "pending"
    QUERIED = "queried"
    VOIDED = "voided"


class Concern(models.TextChoices):
    GENERAL = "general"
    NO_ANSWER = "no_answer"


class CorrectionReason(models.TextChoices):
    FORGOT_CHECK_IN = "forgot_check_in"
    FORGOT_CHECK_OUT = "forgot_check_out"
    DEVICE_PROBLEM = "device_problem"
    WRONG_TIME = "wrong_time"
    OTHER = "other"
    VISIT_DID_NOT_HAPPEN = "visit_did_not_happen"


class AttachmentKind(models.TextChoices):
    PHOTO = "photo"
    SIGNATURE = "signature"
