from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from evencall.domain.call_shares import DatedShare, apply_leaves, get_share_percent, split_leaves
from evencall.domain.dates import DateRange

JANUARY = DateRange(date(2027, 1, 1), date(2027, 1, 31))
FULL_SHARE = DatedShare(date.min, 100)


def test_previous_share_resumes_on_day_after_leave():
    assert apply_leaves([FULL_SHARE], [JANUARY])[-1] == (date(2027, 2, 1), 100)


def test_share_that_starts_during_leave_applies_from_return():
    shares = [FULL_SHARE, DatedShare(date(2027, 1, 15), 50)]

    assert apply_leaves(shares, [JANUARY]) == [
        FULL_SHARE,
        (JANUARY.start, 0),
        (date(2027, 2, 1), 50),
    ]


@given(
    st.dictionaries(st.dates(JANUARY.start, JANUARY.end), st.sampled_from([0, 50, 100]), min_size=1)
)
def test_splitting_and_applying_leaves_changes_no_day(percent_by_date):
    shares = sorted(DatedShare(*item) for item in percent_by_date.items())

    combined = apply_leaves(*split_leaves(shares))

    assert all(
        get_share_percent(combined, day) == get_share_percent(shares, day) for day in JANUARY
    )
