"""The geofence formula. The app has the same one, and `tests/rule_cases.json` tests both."""

MAX_ACCURACY_ALLOWANCE_M = 100
POOR_ACCURACY_THRESHOLD_M = 200


def is_within_fence(*, distance_m: float, geofence_m: int, accuracy_m: float | None) -> bool:
    return distance_m <= geofence_m + min(accuracy_m or 0, MAX_ACCURACY_ALLOWANCE_M)


def is_poor_accuracy(accuracy_m: float | None) -> bool:
    return accuracy_m is not None and accuracy_m > POOR_ACCURACY_THRESHOLD_M
