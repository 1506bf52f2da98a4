import os
import pwd
import secrets
import shutil
import subprocess
from glob import glob

import psycopg

from tests.faults.service import PostgresService
from tests.ports import find_free_port


def create_cluster(cluster_directory):
    """Initialise a cluster in the empty `cluster_directory`, and return its service and URL."""
    port, password = find_free_port(), secrets.token_hex()
    password_path, data_directory = cluster_directory / "password", cluster_directory / "data"
    password_path.write_text(password)
    popen_options = {"cwd": cluster_directory, "env": {"LC_ALL": "C"}}
    if os.geteuid() == 0:
        # PostgreSQL refuses to run as root.
        account = pwd.getpwnam("nobody")
        popen_options |= {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}
        for path in (cluster_directory, password_path):
            os.chown(path, account.pw_uid, account.pw_gid)

    initdb_command = [find_program("initdb"), data_directory, "--no-sync", "--encoding=UTF8"]
    initdb_command += ["--username=doorstep", "--auth=scram-sha-256", f"--pwfile={password_path}"]
    subprocess.run(initdb_command, check=True, **popen_options)

    url = f"postgres://doorstep:{password}@127.0.0.1:{port}/postgres"
    command = [find_program("postgres"), "-D", data_directory, "-h", "127.0.0.1", "-p", port]
    command += ["--unix_socket_directories="]
    return PostgresService(command, is_ready=lambda: accepts_connections(url), **popen_options), url


def find_program(name):
    # Debian keeps the server's programs out of PATH.
    directories = [*os.get_exec_path(), *sorted(glob("/usr/lib/postgresql/*/bin"), reverse=True)]
    path = shutil.which(name, path=os.pathsep.join(directories))
    assert path, f"PostgreSQL's `{name}` is not on PATH."
    return path


def accepts_connections(url):
    try:
        psycopg.connect(url).close()
    except psycopg.OperationalError:
        return False
    return True
