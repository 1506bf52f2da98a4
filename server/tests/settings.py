"""The production settings, with a database and Redis keys that are unique to this test run."""

import os
import secrets
import tempfile

RUN_ID = secrets.token_hex(4)

os.environ.setdefault("DATABASE_URL", "postgres:///doorstep")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    SECRET_KEY=secrets.token_urlsafe(50),
    PUBLIC_URL="https://testserver",
    REDIS_KEY_PREFIX=f"doorstep-test-{RUN_ID}",
    EMAIL_URL="memorymail://",
    DEFAULT_FROM_EMAIL="Doorstep <doorstep@example.com>",
    MEDIA_ROOT=f"{tempfile.gettempdir()}/doorstep-test-{RUN_ID}",
    S3_BUCKET="",
    NOMINATIM_URL="",
    OSRM_URL="",
)

from config.settings import *

DATABASES["default"]["TEST"] = {"NAME": f"doorstep_test_{RUN_ID}"}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
SECURE_SSL_REDIRECT = False
