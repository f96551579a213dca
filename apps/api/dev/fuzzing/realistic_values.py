"""Narrows the OpenAPI document to values that pass validation and name existing records.

A random UUID is a 404 and a random string is no amount, so neither reaches a service. Text,
numbers, enums and the choice of optional fields stay random.
"""

from collections.abc import Sequence
from copy import deepcopy
from dataclasses import dataclass
from datetime import timedelta
from random import Random
from typing import Any

from sqlalchemy import select

from roostdesk.core.clock import format_period, get_today
from roostdesk.core.fields import MAX_DATE, MIN_DATE
from roostdesk.core.money import MAX_AMOUNT
from roostdesk.models import Base, Bed, BedStatus, Membership, Property
from roostdesk.resources import Resources

PROPERTY_NAME = "Maple House"
MAX_IDS_PER_TABLE = 100
POSITIVE_AMOUNTS = ["500.00", "0.01", "₹9,000", str(MAX_AMOUNT)]
AMOUNTS = [*POSITIVE_AMOUNTS, "0"]
NON_NEGATIVE_AMOUNT_NAMES = {
    "advanceHeld",
    "deductions",
    "outstandingAmount",
    "refund",
    "rentWaiver",
}
METER_VALUES = ["1250.50", "1337.25", "0", "0.01", "99999999.99"]
PHONE_NUMBERS = ["9000000001", "+91 90000-00002"]
EMAILS = ["new@example.com", "staff@example.com", "owner@example.com"]
DAY_OFFSETS = [0, -1, 1, -45, 45]

# A field's name ends in one of these keys, followed by "Id" or "Ids".
TABLE_NAME_BY_NOUN = {
    "property": "properties",
    "room": "rooms",
    "bed": "vacant_beds",
    "booking": "bookings",
    "due": "dues",
    "asset": "assets",
    "ticket": "tickets",
    "series": "task_series",
    "photo": "photos",
    "reading": "meter_readings",
    "assignee": "users",
    "user": "users",
}


@dataclass(frozen=True)
class RecordIds:
    property_id: str
    ids_by_table_name: dict[str, list[str]]
    random: Random

    def shuffle_ids(self, table_name: str) -> list[str]:
        """Hypothesis favours an enum's first value, so each use gets its own order."""
        ids = self.ids_by_table_name[table_name]
        return self.random.sample(ids, len(ids))


def load_record_ids(resources: Resources, *, seed: int) -> RecordIds:
    """Return the ids of one demo property's newest records."""
    with resources.session_factory() as session:
        property_id = session.scalars(select(Property.id).filter_by(name=PROPERTY_NAME)).one()
        statements = {
            name: select(table.c.id)
            .where(table.c.property_id == property_id)
            .order_by(table.c.created_at.desc())
            .limit(MAX_IDS_PER_TABLE)
            for name, table in Base.metadata.tables.items()
            if "id" in table.c and "property_id" in table.c
        }
        statements["properties"] = select(Property.id).filter_by(id=property_id)
        statements["users"] = select(Membership.user_id).filter_by(property_id=property_id)
        statements["vacant_beds"] = statements["beds"].where(Bed.status == BedStatus.VACANT)
        ids_by_table_name = {
            name: [str(record_id) for record_id in session.scalars(statement) if record_id]
            for name, statement in statements.items()
        }
    return RecordIds(str(property_id), ids_by_table_name, Random(seed))


def build_realistic_document(document: dict[str, Any], record_ids: RecordIds) -> dict[str, Any]:
    document = deepcopy(document)
    for model in document["components"]["schemas"].values():
        for name, schema in model.get("properties", {}).items():
            _narrow_schema(schema, name, record_ids)
    for path, operations in document["paths"].items():
        table_name = path.split("/")[1].replace("-", "_")
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                if parameter["in"] == "path":
                    _restrict_values(parameter["schema"], record_ids.shuffle_ids(table_name))
                else:
                    _narrow_schema(parameter["schema"], parameter["name"], record_ids)
    return document


def _narrow_schema(schema: dict[str, Any], name: str, record_ids: RecordIds) -> None:
    for alternative in schema.get("anyOf", []):
        _narrow_schema(alternative, name, record_ids)
    if "items" in schema:
        _narrow_schema(schema["items"], name, record_ids)
    if schema.get("type") == "string":
        _restrict_values(schema, _list_values(schema, name, record_ids))


def _restrict_values(schema: dict[str, Any], values: Sequence[str]) -> None:
    if values:
        schema["enum"] = values


def _list_values(schema: dict[str, Any], name: str, record_ids: RecordIds) -> Sequence[str]:
    dates = [*(get_today() + timedelta(days=offset) for offset in DAY_OFFSETS), MIN_DATE, MAX_DATE]
    match schema:
        case {"format": "uuid"}:
            return _list_ids(name, record_ids)
        case {"format": "date"}:
            return [str(day) for day in dates]
        case {"format": "date-time"}:
            return [f"{day}T11:00:00+05:30" for day in dates]
        case {"examples": ["9000.00"]}:
            return AMOUNTS if name in NON_NEGATIVE_AMOUNT_NAMES else POSITIVE_AMOUNTS
        case {"examples": ["1250.50"]}:
            return METER_VALUES
    if name.lower().endswith(("month", "period")):
        return sorted({format_period(day) for day in dates})
    if name.endswith("Phone"):
        return PHONE_NUMBERS
    return EMAILS if name == "email" else []


def _list_ids(field_name: str, record_ids: RecordIds) -> Sequence[str]:
    for noun, table_name in TABLE_NAME_BY_NOUN.items():
        if field_name.lower().endswith((f"{noun}id", f"{noun}ids")):
            return record_ids.shuffle_ids(table_name)
    return []
