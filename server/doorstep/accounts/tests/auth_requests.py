from django.core import mail
from rest_framework.test import APIClient

from doorstep.accounts.codes import CODE_PATTERN
from doorstep.accounts.tasks import send_due_magic_links


def post_login(email, password, **kwargs):
    return APIClient().post("/auth/login", {"email": email, "password": password}, **kwargs)


def post_refresh(token_pair):
    return APIClient().post("/auth/refresh", {"refresh": token_pair["refresh"]})


def post_logout(token_pair):
    return APIClient().post("/auth/logout", {"refresh": token_pair["refresh"]})


def post_magic_link(email):
    return APIClient().post("/auth/magic-link", {"email": email})


def post_code(code):
    return APIClient().post("/auth/magic-link/verify", {"code": code})


def deliver_mail():
    send_due_magic_links()
    return mail.outbox


def receive_code():
    return CODE_PATTERN.search(deliver_mail()[-1].body).group()


def request_code(profile):
    post_magic_link(profile.email)
    return receive_code()
