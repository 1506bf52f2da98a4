from time import monotonic, sleep

import pytest

POLL_INTERVAL_S = 0.05
# Only a failing test waits this long. A loaded CI machine starts processes slowly.
TIMEOUT_S = 120


def wait_until(predicate, description):
    """Return the first truthy result of `predicate`."""
    deadline = monotonic() + TIMEOUT_S
    while not (result := predicate()):
        if monotonic() > deadline:
            pytest.fail(f"Timed out after {TIMEOUT_S} s waiting until {description}.")
        sleep(POLL_INTERVAL_S)
    return result
