"""Production settings. docs/deployment.md describes each environment variable."""

from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit

import environ

from config.openapi_enums import ENUM_NAME_OVERRIDES

env = environ.Env()

SECRET_KEY: str = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
MAGIC_LINK_URL: str = env.str("MAGIC_LINK_URL", default=f"{PUBLIC_URL}/magic-link")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "drf_spectacular",
    "pgtrigger",
    "doorstep.core",
    "doorstep.accounts",
    "doorstep.audit",
    "doorstep.live",
    "doorstep.geo",
    "doorstep.clients",
    "doorstep.jobs",
    "doorstep.visits",
    "doorstep.attachments",
    "doorstep.messaging",
    "doorstep.reports",
    "doorstep.roster",
]
MIDDLEWARE = [
    "doorstep.core.middleware.add_privacy_headers",
    "django.middleware.security.SecurityMiddleware",
]
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

# Transport security

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_REFERRER_POLICY = "no-referrer"
SILENCED_SYSTEM_CHECKS = [
    "security.W002",  # add_privacy_headers sets X-Frame-Options.
    "security.W003",  # CSRF needs cookie authentication, and the server sets no cookie.
]
# The upper bound for `ApiView.max_body_bytes`: a 10 MiB photo in base64, with its JSON envelope.
DATA_UPLOAD_MAX_MEMORY_SIZE = 15 * 1024 * 1024

# PostgreSQL

DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
    # Caps the pool's exponential backoff, so that it recovers promptly from a long outage.
    "reconnect_timeout": 5,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis. Short timeouts bound the delay that an outage adds to a request.

REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="doorstep")
REDIS_TIMEOUT_S = 1

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "prefix": f"{REDIS_KEY_PREFIX}:live",
            # All sockets of one process share a queue, and `group_send` drops what overflows it.
            "capacity": 10_000,
            # Removes a crashed process's subscriptions. Must exceed ACCESS_TOKEN_LIFETIME.
            "group_expiry": 30 * 60,
            "hosts": [
                {
                    "address": REDIS_URL,
                    "max_connections": 2_000,
                    "socket_connect_timeout": 5,
                    # A timeout would interrupt the layer's blocking read, and on Python 3.11 it
                    # makes redis-py swallow the cancellation of a closed socket's reader.
                    # Publishing applies REDIS_TIMEOUT_S itself.
                    "socket_timeout": None,
                    "socket_keepalive": True,
                }
            ],
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": REDIS_TIMEOUT_S,
    "socket_timeout": 2 * REDIS_TIMEOUT_S,
    "max_retries": 0,
    # With emulated acknowledgements, a worker that holds a task exits when Redis stops (kombu 5.7).
    # No task needs redelivery: pending work is stored in PostgreSQL, and beat's tasks resume it.
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# Mail, files and location services

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

STORAGES: dict[str, dict[str, Any]]
if env.str("S3_BUCKET", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": env.str("S3_BUCKET"),
                "endpoint_url": env.str("S3_ENDPOINT_URL"),
                "access_key": env.str("S3_ACCESS_KEY_ID"),
                "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
                "region_name": env.str("S3_REGION", default=None),
                "file_overwrite": False,
            },
        }
    }
else:
    STORAGES = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
    MEDIA_ROOT: str = env.str("MEDIA_ROOT")
    FILE_UPLOAD_PERMISSIONS = 0o600
    FILE_UPLOAD_DIRECTORY_PERMISSIONS = 0o700

NOMINATIM_URL: str = env.str("NOMINATIM_URL", default="")
OSRM_URL: str = env.str("OSRM_URL", default="")
GEOCODER_CLASS = "doorstep.geo.nominatim.NominatimGeocoder" if NOMINATIM_URL else None
ROUTER_CLASS = "doorstep.geo.osrm.OsrmRouter" if OSRM_URL else None

# Authentication

AUTH_USER_MODEL = "accounts.Profile"
# This backend returns disabled users too, so that sign-in can answer `account_disabled`.
AUTHENTICATION_BACKENDS = ["django.contrib.auth.backends.AllowAllUsersModelBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "display_name"]},
    },
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=60),
}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["doorstep.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["doorstep.core.parsers.BoundedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["doorstep.core.renderers.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "doorstep.core.renderers.JsonOnlyNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "doorstep.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "doorstep.core.error_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Doorstep API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": ENUM_NAME_OVERRIDES,
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "doorstep.core.log_formatters.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}
