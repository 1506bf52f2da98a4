from uuid import UUID

from doorstep.accounts.models import Profile
from doorstep.core.errors import NotFoundError
from doorstep.jobs.selectors.scope import get_visible_jobs
from doorstep.visits.models import Attachment


def get_attachment(*, profile: Profile, attachment_id: UUID) -> Attachment:
    try:
        return Attachment.objects.get(id=attachment_id, job__in=get_visible_jobs(profile))
    except Attachment.DoesNotExist as error:
        raise NotFoundError(f"Attachment {attachment_id} does not exist.") from error
