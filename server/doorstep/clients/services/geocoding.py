import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doorstep.clients.models import MAX_SUBURB_LENGTH, Client, GeocodeStatus
from doorstep.clients.services.changes import save_client_changes
from doorstep.geo.geocoder import GeocoderError, get_geocoder

logger = logging.getLogger(__name__)

# A sweep starts every minute. These limits end it in time to leave the Celery worker free for
# mail, and keep it from flooding a geocoder that is down or rate-limiting.
MAX_SWEEP_DURATION = timedelta(seconds=30)
MAX_SWEEP_FAILURE_COUNT = 3


def resolve_due_addresses() -> None:
    """Look up imported addresses, failed ones and those whose task was lost, oldest first."""
    started_at = timezone.now()
    due_clients = Client.objects.filter(next_geocode_at__lte=started_at)
    if get_geocoder() is None:
        due_clients = due_clients.exclude(geocode_status=GeocodeStatus.UNAVAILABLE)
    failure_count = 0
    for client_id in due_clients.order_by("next_geocode_at").values_list("id", flat=True):
        if resolve_client_address(client_id) == GeocodeStatus.FAILED:
            failure_count += 1
        is_expired = timezone.now() - started_at >= MAX_SWEEP_DURATION
        if is_expired or failure_count >= MAX_SWEEP_FAILURE_COUNT:
            return


def resolve_client_address(client_id: UUID) -> GeocodeStatus | None:
    """Look up and store the client's location. Return its status, or None if none was needed."""
    unresolved_clients = Client.objects.filter(id=client_id, next_geocode_at__isnull=False)
    address_values = unresolved_clients.values("address", "suburb").first()
    if address_values is None:
        return None
    # An address that keeps failing moves to the end of the sweep, so it starves no other.
    unresolved_clients.update(next_geocode_at=timezone.now())

    values = _look_up_location(_build_full_address(**address_values))

    with transaction.atomic():
        # The result is stale if a pin was set or the address or suburb changed meanwhile.
        client = unresolved_clients.filter(**address_values).select_for_update(no_key=True).first()
        if client is None:
            return None
        if client.suburb:
            values.pop("suburb", None)
        save_client_changes(client, values, author=None)
    return GeocodeStatus(client.geocode_status)


def _build_full_address(*, address: str, suburb: str) -> str:
    """A spreadsheet often has the street and the suburb in separate columns."""
    return address if suburb.casefold() in address.casefold() else f"{address}, {suburb}"


def _look_up_location(address: str) -> dict[str, Any]:
    geocoder = get_geocoder()
    if geocoder is None:
        return {"geocode_status": GeocodeStatus.UNAVAILABLE}
    try:
        result = geocoder.geocode_address(address)
    except GeocoderError as error:
        # The log formatter hides the text of an exception argument. This one holds no address.
        logger.warning("Geocoding failed: %s", str(error))
        return {"geocode_status": GeocodeStatus.FAILED}
    if result is None:
        return {"geocode_status": GeocodeStatus.NOT_FOUND}
    return {
        "lat": result.coordinates.lat,
        "lng": result.coordinates.lng,
        "suburb": result.suburb[:MAX_SUBURB_LENGTH],
        "geocode_status": (
            GeocodeStatus.MATCHED if result.is_building_match else GeocodeStatus.NEEDS_CONFIRMATION
        ),
    }
