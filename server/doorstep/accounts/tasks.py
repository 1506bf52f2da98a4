from celery import shared_task

from doorstep.accounts.services.mail import mail_due_links


@shared_task
def send_due_magic_links() -> None:
    mail_due_links()
