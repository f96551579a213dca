"""A client that retries as the app and the marketplace do: the same request, until answered."""

import json
import time
from collections.abc import Iterator
from contextlib import contextmanager
from random import Random
from typing import Any
from uuid import uuid4

import httpx

from dev.faults.cluster import Cluster
from dev.faults.write_log import WriteKind, WriteLog

OWNER_EMAIL = "owner@example.com"
REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.1
LOST_RESPONSE_PROBABILITY = 0.05
# Clients compete for beds. Any other refusal, and any 500, fails the run.
BED_CONFLICT_CODES = ("bed_not_available", "bed_not_vacant")


class WriteLimitError(Exception):
    """The client has made all of its writes."""


class BedConflictError(Exception):
    """Another client holds the bed."""


@contextmanager
def open_owner_session(cluster: Cluster) -> Iterator[httpx.Client]:
    with httpx.Client(
        base_url=cluster.api_base_urls[0],
        timeout=REQUEST_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_keepalive_connections=0),
        # Proxy variables must not route a request away from loopback.
        trust_env=False,
    ) as session:
        session.post("/auth/code", json={"email": OWNER_EMAIL}).raise_for_status()
        code = cluster.environment.mail_server.get_sign_in_code(OWNER_EMAIL)
        response = session.post("/auth/verify", json={"email": OWNER_EMAIL, "code": code})
        access_token = response.raise_for_status().json()["accessToken"]
        session.headers["Authorization"] = f"Bearer {access_token}"
        yield session


class RetryingClient:
    def __init__(
        self,
        session: httpx.Client,
        cluster: Cluster,
        write_log: WriteLog,
        *,
        name: str,
        write_limit: int,
    ) -> None:
        """`name` seeds the client's choices, and prefixes its keys."""
        self.random = Random(name)
        # The retry count depends on timing, so retries must not advance `random`.
        self._routing_random = Random(name)
        self._session = session
        self._cluster = cluster
        self._write_log = write_log
        self._name = name
        self._remaining_write_count = write_limit

    def generate_key(self) -> str:
        """Return a text that identifies the next write in the database."""
        return f"{self._name}-{self._remaining_write_count}"

    def get_json(self, path: str) -> Any:
        return self._send_until_answered("GET", path).raise_for_status().json()

    def post_write(self, kind: WriteKind, key: str, path: str, body: object = None) -> Any:
        """POST `body`, and log that the query of `kind` must now return `key`."""
        if self._remaining_write_count == 0:
            raise WriteLimitError
        self._remaining_write_count -= 1

        request = ("POST", path, json.dumps(body), str(uuid4()))
        is_response_lost = self.random.random() < LOST_RESPONSE_PROBABILITY
        response = self._send_until_answered(*request)
        if is_response_lost:
            self._write_log.record_retry()
            response = self._send_until_answered(*request)

        if response.status_code == 422 and response.json()["code"] in BED_CONFLICT_CODES:
            self._write_log.record_refusal()
            raise BedConflictError
        if not response.is_success:
            raise RuntimeError(f"POST {path} returned {response.status_code}: {response.text}")
        self._write_log.record_acknowledgement(kind, key)
        return response.json()

    def _send_until_answered(
        self, method: str, path: str, content: str = "", idempotency_key: str = ""
    ) -> httpx.Response:
        while True:
            url = self._routing_random.choice(self._cluster.api_base_urls) + path
            headers = self._build_headers(path, content, idempotency_key)
            try:
                response = self._session.request(method, url, content=content, headers=headers)
                if response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
                    return response
            except httpx.TransportError:
                pass
            self._write_log.record_retry()
            time.sleep(RETRY_DELAY_SECONDS)

    def _build_headers(self, path: str, content: str, idempotency_key: str) -> dict[str, str]:
        if path.startswith("/marketplace/"):
            return self._cluster.environment.marketplace.sender.build_headers(content)
        return {"Content-Type": "application/json", "Idempotency-Key": idempotency_key}
