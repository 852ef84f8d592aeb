from enum import StrEnum, auto


class Rule(StrEnum):
    """In strict order: a later rule's lower cost never offsets an earlier rule's higher cost."""

    # Overlap, rest hours and the consecutive limit. A valid schedule has a cost of 0.
    CONSTRAINT = auto()
    COVERAGE = auto()
    WHOLE_BLOCKS = auto()
    ADJOINING_BLOCKS = auto()
    BLOCK_CONTINUATION = auto()
    LIMITS = auto()
    DAYS_BETWEEN_CALLS = auto()
    MONTH_CEILING = auto()
    MONTH_BALANCE = auto()
    HOLIDAY_CAP = auto()
    HOLIDAY_PAIRS = auto()
    HOLIDAY_ROTATION = auto()
    HOLIDAY_BALANCE = auto()
    WEEKEND_BALANCE = auto()
    YEAR_BALANCE = auto()
    CONSECUTIVE_WEEKENDS = auto()
    WISHES = auto()
    WISH_DAYS = auto()
    POSITION_MIX = auto()
    MONTH_SPREAD = auto()
    TIME_OFF_EVE = auto()
    FRIDAYS = auto()
    WEEKDAY_RANK = auto()
    SPACING = auto()


RULES = tuple(Rule)

# The total cost of each of RULES. Tuples compare lexicographically, and lower is better.
Score = tuple[float, ...]
