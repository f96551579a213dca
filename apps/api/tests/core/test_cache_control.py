import pytest


@pytest.mark.usefixtures("booking")
@pytest.mark.parametrize("path", ["/bookings", "/exports/tenants", "/unknown"])
def test_response_forbids_caching(owner_client, path):
    assert owner_client.get(path).headers["cache-control"] == "no-store"
