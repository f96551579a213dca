from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.resources import Resources


def bill_monthly_rent(resources: Resources) -> None:
    with resources.session_factory.begin() as session:
        generate_rent_dues(session)
