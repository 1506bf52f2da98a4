import factory

from doorstep.accounts.models import Organisation, Profile, Role, Session, SignInMethod


class OrganisationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Organisation

    name = factory.Sequence(lambda index: f"Organisation {index}")


class WorkerFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Profile

    org = factory.SubFactory(OrganisationFactory)
    role = Role.WORKER
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Worker {index}")
    password = factory.django.Password(None)


class CoordinatorFactory(WorkerFactory):
    role = Role.COORDINATOR
    display_name = factory.Sequence(lambda index: f"Coordinator {index}")


class SessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Session

    profile = factory.SubFactory(WorkerFactory)
    sign_in_method = SignInMethod.PASSWORD
