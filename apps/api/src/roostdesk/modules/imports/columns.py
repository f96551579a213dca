"""The columns of a register, and the header names that identify them."""

import re
from enum import StrEnum


class Column(StrEnum):
    """Each value is the header in the template."""

    ROOM = "Room"
    FLOOR = "Floor"
    BED = "Bed"
    TENANT_NAME = "Tenant name"
    PHONE = "Phone"
    CHECK_IN_DATE = "Check-in date"
    RENT = "Rent"
    ADVANCE_HELD = "Advance held"
    OUTSTANDING = "Outstanding"


REQUIRED_COLUMNS = (
    Column.ROOM,
    Column.TENANT_NAME,
    Column.PHONE,
    Column.CHECK_IN_DATE,
    Column.RENT,
)

ALIASES_BY_COLUMN = {
    Column.ROOM: "room name, flat, कमरा",
    Column.FLOOR: "level, मंजिल",
    Column.BED: "bed name, bed label, cot, बेड",
    Column.TENANT_NAME: "name, full name, tenant, guest, resident, student, नाम",
    Column.PHONE: "mobile, mobile phone, mob, ph, contact, फोन, मोबाइल",
    Column.CHECK_IN_DATE: (
        "check-in, date of check-in, joining date, date of joining, join date, joined, joined on,"
        " doj, move-in date, admission date, date of admission"
    ),
    Column.RENT: "monthly rent, rent per month, किराया",
    Column.ADVANCE_HELD: (
        "advance, advance paid, deposit, deposit paid, security, security deposit, एडवांस"
    ),
    Column.OUTSTANDING: (
        "outstanding balance, pending, pending dues, pending rent, due, dues, balance,"
        " balance due, arrears, बकाया"
    ),
}

# Words that do not change a header's meaning, as in "Room No." and "Rent amount (in Rs)".
FILLER_WORDS = frozenset(
    {"no", "num", "number", "नंबर", "amount", "amt", "rs", "inr", "in", "of", "the", "s"}
)
PERSON_WORDS = frozenset({"tenant", "guest", "resident", "student"})
# The second alternative splits camelCase.
WORD_BOUNDARY_PATTERN = re.compile(r"[^A-Za-z0-9\u0900-\u097f]+|(?<=[a-z])(?=[A-Z][a-z])")


def normalize_header(header: str) -> str:
    all_words = [word.lower() for word in WORD_BOUNDARY_PATTERN.split(header) if word]
    words = [word for word in all_words if word not in FILLER_WORDS]
    # "Tenant's mobile" is "mobile", but "Tenant" alone is kept.
    key_words = [word for word in words if word not in PERSON_WORDS] or words
    return "".join(key_words).replace("checkin", "check")


COLUMN_BY_HEADER = {
    normalize_header(header): column
    for column, aliases in ALIASES_BY_COLUMN.items()
    for header in [column.value, *aliases.split(",")]
}


def find_column(header: str) -> Column | None:
    return COLUMN_BY_HEADER.get(normalize_header(header))
