"""The production settings with local defaults, plain HTTP, CORS for the preview, and fakes."""

import os
from pathlib import Path

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / ".output"
DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "django-insecure-doorstep-development-only-signing-key",
    "PUBLIC_URL": "http://localhost:8000",
    "MAGIC_LINK_URL": "http://localhost:5173/magic-link",
    # Phones and emulators reach this machine under addresses of their own.
    "ALLOWED_HOSTS": "*",
    "PROXY_COUNT": "0",
    "DATABASE_URL": "postgres:///doorstep",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REDIS_KEY_PREFIX": "doorstep-dev",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Doorstep <doorstep@example.com>",
    "MEDIA_ROOT": str(OUTPUT_DIRECTORY / "media"),
}
for name, value in DEFAULT_ENVIRONMENT.items():
    os.environ.setdefault(name, value)

from config.settings import *

# "daphne" makes `manage.py runserver` serve ASGI, with reloading.
INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev.server"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
SECURE_SSL_REDIRECT = False

GEOCODER_CLASS = GEOCODER_CLASS or "dev.server.fake_geocoder.FakeGeocoder"
ROUTER_CLASS = ROUTER_CLASS or "dev.server.fake_router.FakeRouter"

if os.environ["EMAIL_URL"] == DEFAULT_ENVIRONMENT["EMAIL_URL"]:
    EMAIL_BACKEND = "dev.server.console_mail.TextOnlyEmailBackend"
# Redirected output passes through the log formatter, which removes the code from a printed link.
CELERY_WORKER_REDIRECT_STDOUTS = False
