from itertools import chain

from roostdesk.models import GenderPolicy

# fmt: off
MALE_NAMES = [
    "Aarav", "Rohan", "Vikram", "Imran", "Sahil", "Joseph", "Manav", "Dev", "Tarun", "Nikhil",
    "Yash", "Kabir", "Arjun", "Pranav", "Karthik", "Aditya", "Harsh", "Sameer", "Naveen", "Rahul",
    "Varun", "Abhishek", "Gautam", "Tejas", "Mohit", "Ishaan", "Deepak", "Ankit", "Suraj",
]
FEMALE_NAMES = [
    "Ananya", "Priya", "Kavya", "Neha", "Sana", "Tanvi", "Divya", "Riya", "Shreya", "Pooja",
    "Aditi", "Sneha", "Isha", "Lakshmi", "Nisha", "Anjali", "Simran", "Gauri", "Mitali", "Swati",
    "Bhavna", "Radhika", "Trisha",
]
SURNAMES = [
    "Sharma", "Gupta", "Reddy", "Khan", "Verma", "Thomas", "Joshi", "Patel", "Nair", "Rao",
    "Agarwal", "Singh", "Pillai", "Hegde", "Iyer", "Bose", "Mehta", "Sheikh", "Gowda", "Das",
    "Kapoor", "Mishra", "Banerjee", "Patil", "Jain", "Malhotra", "Shetty", "Tiwari", "Pawar",
    "Krishnan", "Chauhan",
]
# fmt: on

FIRST_NAMES_BY_GENDER_POLICY = {
    GenderPolicy.MALE: MALE_NAMES,
    GenderPolicy.FEMALE: FEMALE_NAMES,
    GenderPolicy.ANY: list(chain(*zip(FEMALE_NAMES[::-1], MALE_NAMES[::-1], strict=False))),
}


def get_full_name(gender_policy: GenderPolicy, index: int) -> str:
    """The list lengths are coprime, so no name repeats within a property."""
    first_names = FIRST_NAMES_BY_GENDER_POLICY[gender_policy]
    return f"{first_names[index % len(first_names)]} {SURNAMES[index % len(SURNAMES)]}"
