from uuid import UUID

from doorstep.accounts.models import Profile
from doorstep.core.lookups import get_by_id
from doorstep.jobs.selectors.scope import get_visible_jobs
from doorstep.visits.models import Attachment


def get_attachment(*, profile: Profile, attachment_id: UUID) -> Attachment:
    return get_by_id(Attachment.objects.filter(job__in=get_visible_jobs(profile)), attachment_id)
