from django.apps import AppConfig


class RosterConfig(AppConfig):
    name = "doorstep.roster"

    def ready(self) -> None:
        from doorstep.roster import receivers  # noqa: F401
