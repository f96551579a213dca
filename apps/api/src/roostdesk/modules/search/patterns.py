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
    """Return whether `query` has a word that is long enough for an index to find anywhere."""
    return any(len(word) >= TRIGRAM_LENGTH for word in query.split())


def build_word_patterns(query: str) -> list[str]:
    return [_build_substring_pattern(word) for word in _split_words(query)]


def build_index_patterns(query: str) -> list[str]:
    """Return alternative patterns for the longest word, each of which a trigram index can find."""
    word = max(_split_words(query), key=len)
    if has_trigram(word):
        return [_build_substring_pattern(word)]
    if not word[:1].isalnum():
        return []
    # pg_trgm pads the start of each word with spaces, which gives a short prefix its trigrams.
    return [f"{_escape_text(word)}%", f"% {_escape_text(word)}%"]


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


def _split_words(query: str) -> list[str]:
    return re.split(r"\s+", query)


def _build_substring_pattern(text: str) -> str:
    return f"%{_escape_text(text)}%"


def _escape_text(text: str) -> str:
    return LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", text)
