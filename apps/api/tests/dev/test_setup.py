import os
import socket
import subprocess
import sys
from urllib.parse import quote

import psycopg
import pytest

from dev.config import API_DIRECTORY, DevSettings, load_or_create_secrets
from dev.databases import (
    add_database_suffix,
    create_database_if_missing,
    create_temporary_database,
    open_connection,
    open_maintenance_connection,
    require_schema_privilege,
)
from dev.errors import SetupError
from dev.ports import find_free_port, require_free_ports

BASE_URL = DevSettings().database_url


def use_unprivileged_role(database_url):
    with open_maintenance_connection(database_url) as connection:
        if connection.info.parameter_status("is_superuser") != "on":
            pytest.skip("Switching to the pg_monitor role needs a superuser in DATABASE_URL")
    separator = "&" if "?" in database_url else "?"
    return f"{database_url}{separator}options={quote('-c role=pg_monitor')}"


def test_unreachable_database_exits_with_one_line():
    result = subprocess.run(
        [sys.executable, "-m", "dev", "--temporary"],
        cwd=API_DIRECTORY,
        env=os.environ | {"DATABASE_URL": f"postgresql://asha@127.0.0.1:{find_free_port()}/app"},
        capture_output=True,
        text=True,
    )

    [line] = (result.stdout + result.stderr).splitlines()
    assert "start it, or correct DATABASE_URL" in line
    assert result.returncode == 1


def test_wrong_password_error_names_role(monkeypatch):
    def reject_password(*_arguments, **_options):
        raise psycopg.OperationalError(
            'connection failed: connection to server at "127.0.0.1", port 5432 failed: '
            'FATAL:  password authentication failed for user "asha"'
        )

    monkeypatch.setattr(psycopg, "connect", reject_password)

    with pytest.raises(SetupError, match='password of role "asha": correct DATABASE_URL'):
        create_database_if_missing("postgresql://asha:wrong@127.0.0.1:5432/app")


def test_malformed_database_url_error_shows_format():
    with pytest.raises(SetupError, match="write it as postgresql://"):
        create_database_if_missing("roostdesk")


def test_missing_createdb_error_names_statement():
    database_url = use_unprivileged_role(add_database_suffix(BASE_URL, "forbidden"))

    with pytest.raises(SetupError, match=r"run ALTER ROLE .+ CREATEDB;"):
        create_database_if_missing(database_url)


def test_missing_schema_privilege_error_names_statement():
    with (
        create_temporary_database(BASE_URL, purpose="test") as database_url,
        pytest.raises(SetupError, match=r"run ALTER DATABASE .+ OWNER TO"),
    ):
        require_schema_privilege(use_unprivileged_role(database_url))


def test_busy_port_error_names_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        with pytest.raises(SetupError, match=f"Port {port} is in use.+PORT_BASE"):
            require_free_ports([port])


def test_temporary_database_is_dropped_at_exit():
    with create_temporary_database(BASE_URL, purpose="test") as database_url:
        open_connection(database_url).close()

    with pytest.raises(SetupError, match="does not exist"):
        open_connection(database_url)


def test_secrets_persist_between_runs(tmp_path):
    first_secrets = load_or_create_secrets(tmp_path)

    assert load_or_create_secrets(tmp_path) == first_secrets
