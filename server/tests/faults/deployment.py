import secrets
import subprocess
import sys
from pathlib import Path

import httpx

from tests.faults.postgres import create_cluster
from tests.faults.service import Service, is_listening
from tests.polling import TIMEOUT_S, wait_until
from tests.ports import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]


class Deployment:
    """Every process of a deployment but the TLS proxy, with the production settings."""

    def __init__(self, *, data_directory, cluster_directory, nominatim_url):
        redis_port, daphne_port = find_free_port(), find_free_port()
        self.url = f"http://127.0.0.1:{daphne_port}"
        self.password = secrets.token_hex()
        self.postgres, self.database_url = create_cluster(cluster_directory)
        # No variable is inherited, so no process can reach the developer's own services.
        environment = {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secrets.token_hex(),
            "PUBLIC_URL": self.url,
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "NOMINATIM_URL": nominatim_url,
            "EMAIL_URL": f"filemail:///{data_directory}/mail",
            "DEFAULT_FROM_EMAIL": "doorstep@example.com",
            "MEDIA_ROOT": f"{data_directory}/media",
            "TMPDIR": str(data_directory),
        }
        self.mail_directory = data_directory / "mail"
        self.popen_options = {"cwd": SERVER_DIRECTORY, "env": environment}
        # Without persistence, a restart loses every queued task and subscription.
        self.redis = Service(
            ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            is_ready=lambda: is_listening(redis_port),
            cwd=data_directory,
        )
        self.daphne = Service(
            [SERVER_DIRECTORY.parent / "deploy" / "start-daphne.sh", daphne_port],
            is_ready=lambda: is_listening(daphne_port),
            **self.popen_options,
        )
        celery = [sys.executable, "-m", "celery", "--app=tests.faults.celery_app"]
        celery_worker = Service([*celery, "worker", "--concurrency=1"], **self.popen_options)
        beat = Service([*celery, "beat", f"--schedule={data_directory}/beat"], **self.popen_options)
        self.services = [self.postgres, self.redis, self.daphne, celery_worker, beat]

    def prepare_database(self):
        self.postgres.start_process()
        command = [sys.executable, "-m", "tests.faults.prepare_database"]
        subprocess.run(command, input=self.password, text=True, check=True, **self.popen_options)

    def start_services(self):
        for service in self.services:
            service.spawn_process()
        for service in self.services:
            service.start_process()
        with self.create_client() as client:
            wait_until(lambda: client.get("/health").is_success, "the server is healthy")

    def kill_services(self):
        for service in reversed(self.services):
            service.kill_process()

    def create_client(self):
        headers = {"X-Forwarded-Proto": "https"}
        return httpx.Client(base_url=self.url, headers=headers, timeout=TIMEOUT_S, trust_env=False)

    def post_login(self, role):
        credentials = {"email": f"{role}@example.com", "password": self.password}
        with self.create_client() as client:
            return client.post("/auth/login", json=credentials)
