from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod
from threading import Barrier

from roostdesk.modules.access.tokens import create_access_token


class UserClient:
    """Sends requests as `user`. Each gets a new token, so a test can move the clock freely."""

    def __init__(self, http_client, *, user, settings):
        self.user = user
        self._http_client = http_client
        self._secret = settings.jwt_secret

    def create_token(self):
        return create_access_token(user_id=self.user.id, role=None, secret=self._secret)

    def request(self, method, path, *, headers=None, **options):
        headers = build_auth_headers(self.create_token()) | (headers or {})
        return self._http_client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def parse_response(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def get_json(client, path, **params):
    return parse_response(client.get(path, params=params))


def list_items(client, path, **params):
    """Return the items of every page."""
    page = get_json(client, path, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = get_json(client, path, **params, cursor=page["nextCursor"])
        items += page["items"]
    return items


def assert_error(response, code, *, status=422, field_name=None):
    error = parse_response(response, status)
    assert error["code"] == code, error
    if field_name is not None:
        assert error["fieldName"] == field_name, error


def assert_fields(record, **expected):
    actual = {name: record[name] for name in expected}
    assert actual == expected


def call_concurrently(functions):
    """Start all `functions` at once, each in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
