from decimal import Decimal

from dateutil.relativedelta import relativedelta

from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import DEMO_PROPERTIES
from roostdesk.models import ExpenseCategory
from roostdesk.modules.expenses.schemas import ExpenseCreate
from roostdesk.modules.expenses.service import create_expense

MONTH_COUNT = 6
# The day of the month, the category, the description and the typical rupees per bed.
MONTHLY_EXPENSES = [
    (1, ExpenseCategory.BUILDING_RENT, None, 2200),
    (2, ExpenseCategory.SALARIES, "Cook and housekeeping", 950),
    (4, ExpenseCategory.FOOD, "Rice, dal and vegetables", 720),
    (6, ExpenseCategory.INTERNET, "Broadband", 70),
    (8, ExpenseCategory.REPAIRS, "Plumber, second floor", 45),
    (12, ExpenseCategory.ELECTRICITY, "Common areas", 310),
    (18, ExpenseCategory.WATER, "Tankers", 120),
    (24, ExpenseCategory.SUPPLIES, "Cleaning supplies", 60),
]


def load_expenses(context: DemoContext) -> None:
    for demo_property in DEMO_PROPERTIES:
        actor = context.get_actor(demo_property.operator_email)
        property_id = context.get_property(demo_property.name).id
        bed_count = len(demo_property.list_bed_statuses())
        for month_age in range(MONTH_COUNT):
            for day, category, description, amount_per_bed in MONTHLY_EXPENSES:
                payload = ExpenseCreate(
                    property_id=property_id,
                    category=category,
                    amount=Decimal((amount_per_bed - 5 * month_age) * bed_count),
                    spent_on=context.today + relativedelta(months=-month_age, day=day),
                    description=description,
                )
                if payload.spent_on <= context.today:
                    with context.set_clock(payload.spent_on):
                        create_expense(context.session, actor=actor, payload=payload)
