"""The people, properties and rooms that the loaders refer to."""

from dataclasses import dataclass

from roostdesk.models import BedStatus, GenderPolicy, PropertyType, Role

OWNER_EMAIL = "owner@example.com"
HEAD_EMAIL = "head@example.com"
MANAGER_EMAIL = "manager@example.com"
STAFF_EMAIL = "staff@example.com"
SECOND_STAFF_EMAIL = "staff2@example.com"

MAPLE_HOUSE = "Maple House"
LAKEVIEW_HOSTEL = "Lakeview Hostel"
THE_COURTYARD = "The Courtyard"

BED_STATUS_BY_INITIAL = {status.name[0]: status for status in BedStatus}


@dataclass(frozen=True)
class DemoMember:
    email: str
    name: str
    role: Role
    property_names: list[str]


@dataclass(frozen=True)
class DemoProperty:
    name: str
    type: PropertyType
    city: str
    gender_policy: GenderPolicy
    rent_due_day: int
    upi_id: str
    operator_email: str
    """The member who enters the bookings and payments."""
    rent_by_sharing: dict[int, int]
    floors: list[str]
    """From floor 1: a word per room, and in it the initial of each bed's BedStatus."""

    def list_bed_statuses(self) -> list[BedStatus]:
        initials = "".join(self.floors).replace(" ", "")
        return [BED_STATUS_BY_INITIAL[initial] for initial in initials]


DEMO_MEMBERS = [
    DemoMember(
        OWNER_EMAIL, "Asha Kulkarni", Role.OWNER, [MAPLE_HOUSE, LAKEVIEW_HOSTEL, THE_COURTYARD]
    ),
    DemoMember(HEAD_EMAIL, "Vivek Deshpande", Role.HEAD, [MAPLE_HOUSE, LAKEVIEW_HOSTEL]),
    DemoMember(MANAGER_EMAIL, "Meera Shah", Role.MANAGER, [MAPLE_HOUSE]),
    DemoMember(STAFF_EMAIL, "Sunita Devi", Role.STAFF, [MAPLE_HOUSE]),
    DemoMember(SECOND_STAFF_EMAIL, "Ramesh Yadav", Role.STAFF, [MAPLE_HOUSE]),
]

DEMO_PROPERTIES = [
    DemoProperty(
        name=MAPLE_HOUSE,
        type=PropertyType.PG,
        city="Bengaluru",
        gender_policy=GenderPolicy.MALE,
        rent_due_day=5,
        upi_id="maplehouse@example",
        operator_email=MANAGER_EMAIL,
        rent_by_sharing={1: 13500, 2: 9000, 3: 8000, 4: 7500},
        floors=[
            "OV OR OOVB OOOV",
            "OO VO RO OV OOOV OOOO",
            "OO OO OVO OOR OOOV OOOO",
            "O O OO OO OO OOV OOO OOOO",
        ],
    ),
    DemoProperty(
        name=LAKEVIEW_HOSTEL,
        type=PropertyType.HOSTEL,
        city="Pune",
        gender_policy=GenderPolicy.FEMALE,
        rent_due_day=1,
        upi_id="lakeviewhostel@example",
        operator_email=HEAD_EMAIL,
        rent_by_sharing={2: 8000, 4: 6500, 6: 5500},
        floors=["OO OOOV OOOOOR", "OO OOOO OOOOVO"],
    ),
    DemoProperty(
        name=THE_COURTYARD,
        type=PropertyType.COLIVING,
        city="Hyderabad",
        gender_policy=GenderPolicy.ANY,
        rent_due_day=7,
        upi_id="thecourtyard@example",
        operator_email=OWNER_EMAIL,
        rent_by_sharing={1: 18000, 2: 12500},
        floors=["O V OO OV OO", "O B OO VV RO"],
    ),
]
