from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

from doorstep.core.models import DomainModel

MAX_NAME_LENGTH = 120
MAX_PHONE_LENGTH = 30


class Role(models.TextChoices):
    WORKER = "worker"
    COORDINATOR = "coordinator"


class SignInMethod(models.TextChoices):
    PASSWORD = "password"
    MAGIC_LINK = "magic_link"


class Organisation(DomainModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)


class Profile(DomainModel, AbstractBaseUser):
    """A user. `email` is stored in lower case."""

    org = models.ForeignKey(Organisation, models.PROTECT, related_name="profiles")
    email = models.EmailField(unique=True)
    role = models.CharField(max_length=20, choices=Role.choices)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=MAX_PHONE_LENGTH, null=True)
    active = models.BooleanField(default=True)
    large_ui = models.BooleanField(default=False)
    app_lock = models.BooleanField(default=False)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    @property
    def is_coordinator(self) -> bool:
        return self.role == Role.COORDINATOR

    @property
    def invitation_pending(self) -> bool:
        return self.last_login is None and not self.has_usable_password()


class Session(DomainModel):
    """One sign-in on one device. Its tokens are valid until `revoked_at` is set."""

    profile = models.ForeignKey(Profile, models.PROTECT, related_name="sessions")
    sign_in_method = models.CharField(max_length=20, choices=SignInMethod.choices)
    created_at = models.DateTimeField(default=timezone.now)
    revoked_at = models.DateTimeField(null=True)
    # Incrementing this revokes the refresh tokens issued so far, and keeps the session.
    refresh_version = models.PositiveIntegerField(default=0)


class MagicLink(DomainModel):
    """A one-time sign-in link. `next_send_at` is null once its mail has been sent."""

    profile = models.ForeignKey(Profile, models.PROTECT, related_name="magic_links")
    is_invitation = models.BooleanField()
    code_hash = models.CharField(max_length=64, null=True, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)
    send_attempt_count = models.PositiveIntegerField(default=0)
    next_send_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)


class ThrottleEntry(models.Model):
    """One counted request. Kept in PostgreSQL, so that limits hold during a Redis outage."""

    key_hash = models.CharField(max_length=64, db_index=True)
    expires_at = models.DateTimeField(db_index=True)
