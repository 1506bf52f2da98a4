import factory

from doorstep.accounts.tests.factories import OrganisationFactory
from doorstep.clients.models import Client, GeocodeStatus


class ClientFactory(factory.django.DjangoModelFactory):
    """A client with a confirmed location, or a pending one with `lat=None, lng=None`."""

    class Meta:
        model = Client

    org = factory.SubFactory(OrganisationFactory)
    name = factory.Sequence(lambda index: f"Client {index}")
    address = factory.Sequence(lambda index: f"{index + 1} Wattle Grove, Northcote")
    suburb = "Northcote"
    lat = -37.7712
    lng = 144.9998
    geocode_status = factory.LazyAttribute(
        lambda client: GeocodeStatus.PENDING if client.lat is None else GeocodeStatus.MATCHED
    )
