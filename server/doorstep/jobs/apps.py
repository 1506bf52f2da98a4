from django.apps import AppConfig


class JobsConfig(AppConfig):
    name = "doorstep.jobs"

    def ready(self) -> None:
        from doorstep.jobs import receivers  # noqa: F401
