"""Converts search text to LIKE patterns."""

import re

from roostdesk.core.fields import PHONE_SEPARATOR_PATTERN

# Fewer digits are more likely a room number, and would match most phone numbers.
MIN_PHONE_DIGIT_COUNT = 4
TRIGRAM_LENGTH = 3

DIALING_PREFIX_PATTERN = re.compile(r"^(?:0091|91)?0?")
ROOM_PREFIX_PATTERN = re.compile(r"^(?:room|कमरा)\s*", re.IGNORECASE)
LIKE_METACHARACTER_PATTERN = re.compile(r"[\\%_]")


def has_trigram(query: str) -> bool:
    """Return whether `query` has a word that is long enough for a trigram index to find."""
    return any(len(word) >= TRIGRAM_LENGTH for word in query.split())


def build_word_patterns(query: str) -> list[str]:
    """Return one substring pattern per word, longest first."""
    words = sorted(re.split(r"\s+", query), key=len, reverse=True)
    return [_build_substring_pattern(word) for word in words]


def build_room_pattern(query: str) -> str:
    return _build_substring_pattern(ROOM_PREFIX_PATTERN.sub("", query))


def build_phone_patterns(query: str) -> list[str]:
    """Match the digits anywhere in a number, or at its start once a dialing prefix is removed."""
    text = PHONE_SEPARATOR_PATTERN.sub("", query).removeprefix("+")
    if not text.isdecimal() or len(text) < MIN_PHONE_DIGIT_COUNT:
        return []
    # int() also converts the digits of Indian scripts.
    digits = "".join(str(int(digit)) for digit in text)
    national_digits = DIALING_PREFIX_PATTERN.sub("", digits)
    if national_digits == digits or len(national_digits) < MIN_PHONE_DIGIT_COUNT:
        return [f"%{digits}%"]
    return [f"%{digits}%", f"{national_digits}%"]


def _build_substring_pattern(text: str) -> str:
    escaped_text = LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", text)
    return f"%{escaped_text}%"
