import re
from collections.abc import Iterable
from decimal import Decimal

ZERO_AMOUNT = Decimal("0.00")
MAX_AMOUNT = Decimal("10000000.00")


def add_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, ZERO_AMOUNT)


def format_rupees(amount: Decimal) -> str:
    """Format `amount` with Indian digit grouping: ₹1,25,000 or ₹1,250.30."""
    rupees, paise = f"{amount:.2f}".split(".")
    grouped_rupees = re.sub(r"(\d)(?=(\d\d)*\d{3}$)", r"\1,", rupees)
    return f"₹{grouped_rupees}" if paise == "00" else f"₹{grouped_rupees}.{paise}"
