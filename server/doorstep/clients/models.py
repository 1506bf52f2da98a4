from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from doorstep.accounts.models import MAX_NAME_LENGTH, Organisation
from doorstep.core.models import DomainModel
from doorstep.geo.coordinates import Coordinates

MAX_ADDRESS_LENGTH = 300
MAX_SUBURB_LENGTH = 120
MAX_CLIENT_NOTES_LENGTH = 2000
MAX_EXTERNAL_ID_LENGTH = 64
MIN_GEOFENCE_M = 50
MAX_GEOFENCE_M = 1000
DEFAULT_GEOFENCE_M = 150


class GeocodeStatus(models.TextChoices):
    PENDING = "pending"
    MATCHED = "matched"
    NEEDS_CONFIRMATION = "needs_confirmation"
    MANUAL = "manual"
    NOT_FOUND = "not_found"
    FAILED = "failed"
    UNAVAILABLE = "unavailable"


CONFIRMED_GEOCODE_STATUSES = (GeocodeStatus.MATCHED, GeocodeStatus.MANUAL)
LOCATED_GEOCODE_STATUSES = (*CONFIRMED_GEOCODE_STATUSES, GeocodeStatus.NEEDS_CONFIRMATION)


class Client(DomainModel):
    org = models.ForeignKey(Organisation, models.PROTECT, related_name="clients", db_index=False)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    address = models.CharField(max_length=MAX_ADDRESS_LENGTH)
    suburb = models.CharField(max_length=MAX_SUBURB_LENGTH, blank=True)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    geofence_m = models.PositiveSmallIntegerField(default=DEFAULT_GEOFENCE_M)
    access_notes = models.CharField(max_length=MAX_CLIENT_NOTES_LENGTH, blank=True)
    care_notes = models.CharField(max_length=MAX_CLIENT_NOTES_LENGTH, blank=True)
    archived = models.BooleanField(default=False)
    external_id = models.CharField(max_length=MAX_EXTERNAL_ID_LENGTH, blank=True)
    geocode_status = models.CharField(choices=GeocodeStatus, default=GeocodeStatus.PENDING)
    # Null unless `address` still needs a lookup. It outlives a task that the broker lost.
    next_geocode_at = models.DateTimeField(null=True)

    class Meta(DomainModel.Meta):
        constraints = [
            models.CheckConstraint(
                name="client_geofence_in_range",
                condition=Q(geofence_m__range=(MIN_GEOFENCE_M, MAX_GEOFENCE_M)),
            ),
            models.CheckConstraint(
                name="client_coordinates_match_status",
                condition=Q(
                    geocode_status__in=LOCATED_GEOCODE_STATUSES,
                    lat__isnull=False,
                    lng__isnull=False,
                )
                | Q(~Q(geocode_status__in=LOCATED_GEOCODE_STATUSES), lat=None, lng=None),
            ),
            models.UniqueConstraint(
                name="client_unique_external_id",
                fields=["org", "external_id"],
                condition=~Q(external_id=""),
            ),
        ]
        indexes = [
            models.Index("org", Lower("name"), "id", name="client_org_name"),
            models.Index(
                name="client_next_geocode",
                fields=["next_geocode_at"],
                condition=Q(next_geocode_at__isnull=False),
            ),
        ]

    @property
    def has_confirmed_location(self) -> bool:
        return self.geocode_status in CONFIRMED_GEOCODE_STATUSES

    @property
    def confirmed_location(self) -> Coordinates | None:
        """The coordinates, if they are exact enough to verify a visit against."""
        if self.lat is None or self.lng is None or not self.has_confirmed_location:
            return None
        return Coordinates(lat=self.lat, lng=self.lng)
