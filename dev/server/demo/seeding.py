from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from dev.server.demo.accounts import DEMO_ORG_ID, seed_accounts
from dev.server.demo.clients import seed_clients
from dev.server.demo.current_scenarios import seed_current_scenarios
from dev.server.demo.messages import seed_messages
from dev.server.demo.past_scenarios import seed_past_scenarios
from dev.server.demo.routine_jobs import seed_routine_jobs
from dev.server.demo.series import seed_series
from doorstep.accounts.selectors import lock_organisation
from doorstep.audit.models import AuditAction, AuditEntry
from doorstep.live.publishing import batch_changes

# The current scenarios span about eight hours, and two sets of them must not overlap.
MIN_SCENARIO_INTERVAL = timedelta(hours=9)


@transaction.atomic
@batch_changes()
def seed_demo_data() -> None:
    """Add what the demo organisation lacks, around the current time in the active time zone."""
    seed_accounts()
    # The lock makes a concurrent run wait, and then find this run's rows.
    lock_organisation(DEMO_ORG_ID)
    # An audit entry on the organisation records each run that added current scenarios.
    last_run = AuditEntry.objects.filter(subject_id=DEMO_ORG_ID).order_by("created_at").last()

    if last_run is None:
        seed_clients()
    seed_routine_jobs()
    if last_run is None:
        seed_past_scenarios()
        seed_series()
        seed_messages()
    if last_run is None or _are_scenarios_outdated(last_run):
        seed_current_scenarios()
        AuditEntry.objects.create(
            org_id=DEMO_ORG_ID, subject_id=DEMO_ORG_ID, action=AuditAction.UPDATED
        )


def _are_scenarios_outdated(last_run: AuditEntry) -> bool:
    is_later_day = timezone.localdate() > timezone.localdate(last_run.created_at)
    return is_later_day and timezone.now() - last_run.created_at > MIN_SCENARIO_INTERVAL
