from typing import Any

from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from doorstep.accounts.models import MAX_NAME_LENGTH, MAX_PHONE_LENGTH, Role
from doorstep.core.fields import OptionalTextField

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_TOKEN_LENGTH = 1024


class LowerCaseEmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **kwargs)

    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class LoginSerializer(serializers.Serializer[Any]):
    email = LowerCaseEmailField()
    password = PasswordField()


class TokenPairSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()
    refresh = serializers.CharField()


class AccessTokenSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class MagicLinkSerializer(serializers.Serializer[Any]):
    email = LowerCaseEmailField()


class MagicLinkCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=MAX_TOKEN_LENGTH)


class PasswordChangeSerializer(serializers.Serializer[Any]):
    new_password = PasswordField(min_length=MIN_PASSWORD_LENGTH)
    current_password = PasswordField(required=False, allow_blank=True)


class ContactSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    phone = OptionalTextField(max_length=MAX_PHONE_LENGTH)

    def validate_phone(self, phone: str | None) -> str | None:
        if phone and not any(character.isdigit() for character in phone):
            raise serializers.ValidationError("`phone` must contain a digit.")
        return phone


class ProfileSerializer(ContactSerializer):
    org_id = serializers.UUIDField(read_only=True)
    organisation_name = serializers.CharField(source="org.name", read_only=True)
    email = serializers.CharField(read_only=True)
    role = serializers.ChoiceField(Role.choices, read_only=True)
    active = serializers.BooleanField(read_only=True)
    large_ui = serializers.BooleanField()
    app_lock = serializers.BooleanField()
    has_password = serializers.BooleanField(source="has_usable_password", read_only=True)


class WorkerSerializer(ContactSerializer):
    # No `email` format: the app's validator is stricter than Django's, and one stored address that
    # it rejects would fail the whole list.
    email = serializers.CharField()
    role = serializers.ChoiceField(Role.choices, required=False)
    active = serializers.BooleanField(required=False)
    invitation_pending = serializers.BooleanField(read_only=True)


@extend_schema_serializer(component_name="Worker")
class WorkerWriteSerializer(WorkerSerializer):
    email = LowerCaseEmailField()


class WorkerQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=MAX_EMAIL_LENGTH, required=False, allow_blank=True)
    active = serializers.BooleanField(required=False)
    role = serializers.ChoiceField(Role.choices, required=False)


class NewOrganisationSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    email = LowerCaseEmailField()
    display_name = serializers.CharField(max_length=MAX_NAME_LENGTH)
