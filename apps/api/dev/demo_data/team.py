from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import DEMO_MEMBERS, LAKEVIEW_HOSTEL, MAPLE_HOUSE
from roostdesk.models import Membership, MembershipStatus, Role, User


def load_users(context: DemoContext) -> None:
    with context.set_clock(context.get_date(-210)):
        context.session.add_all(
            User(email=member.email, name=member.name) for member in DEMO_MEMBERS
        )


def load_memberships(context: DemoContext) -> None:
    # Creating a property has already made the owner's membership.
    invited_members = [member for member in DEMO_MEMBERS if member.role is not Role.OWNER]
    for index, member in enumerate(invited_members):
        with context.set_clock(context.get_date(index - 195)):
            for property_name in member.property_names:
                membership = Membership(
                    property_id=context.get_property(property_name).id,
                    user_id=context.get_actor(member.email).user_id,
                    invite_email=member.email,
                    role=member.role,
                    status=MembershipStatus.ACTIVE,
                )
                context.session.add(membership)

    with context.set_clock(context.get_date(-2)):
        context.session.add_all(
            Membership(
                property_id=context.get_property(property_name).id,
                invite_email="farah.khan@example.com",
                role=Role.MANAGER,
                status=MembershipStatus.INVITED,
            )
            for property_name in (MAPLE_HOUSE, LAKEVIEW_HOSTEL)
        )
