from dataclasses import dataclass

import httpx

from dev.faults.client import RetryingClient
from dev.faults.write_log import WriteKind

INITIAL_ROOM_COUNT = 12
# Clients choose among the newest beds only, so that they compete however many there are.
CONTESTED_BED_COUNT = 24
ROOM_FIELDS = {"sharing": 2, "monthlyRent": "9000.00"}


@dataclass(frozen=True)
class SharedProperty:
    """A property that several clients write to at once."""

    id: str
    bed_ids: list[str]

    def choose_bed_id(self, client: RetryingClient) -> str:
        return client.random.choice(self.bed_ids[-CONTESTED_BED_COUNT:])


def create_properties(session: httpx.Client, *, count: int) -> list[SharedProperty]:
    return [_create_property(session, name=f"Property {index}") for index in range(count)]


def _create_property(session: httpx.Client, *, name: str) -> SharedProperty:
    fields = {"name": name, "type": "pg", "city": "Pune", "genderPolicy": "any"}
    property_id = session.post("/properties", json=fields).raise_for_status().json()["id"]
    bed_ids = []
    for index in range(INITIAL_ROOM_COUNT):
        # Floor 0 keeps these rooms out of the query of WriteKind.ROOM.
        body = {"propertyId": property_id, "number": f"G{index}", "floor": 0, **ROOM_FIELDS}
        room = session.post("/rooms", json=body).raise_for_status().json()
        bed_ids += [bed["id"] for bed in room["beds"]]
    return SharedProperty(property_id, bed_ids)


def add_room(client: RetryingClient, property_: SharedProperty) -> None:
    number = str(client.random.randrange(10**9, 10**10))
    body = {"propertyId": property_.id, "number": number, "floor": 1, **ROOM_FIELDS}
    room = client.post_write(WriteKind.ROOM, number, "/rooms", body)
    property_.bed_ids.extend([bed["id"] for bed in room["beds"]])


def block_bed(client: RetryingClient, property_: SharedProperty) -> None:
    key = client.generate_key()
    path = f"/beds/{property_.choose_bed_id(client)}/block"
    client.post_write(WriteKind.BED_BLOCK, key, path, {"reason": key})
