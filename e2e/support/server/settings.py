"""The development settings with a password hasher that is fast enough to run in every test."""

from dev.server.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
