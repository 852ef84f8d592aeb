import pytest

from evencall.features.events.recipients import list_recipient_session_ids


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (90, 0)])
def test_login_session_receives_events_until_it_expires(
    runtime, clock, schedule_event, age_days, expected_count
):
    clock.advance_time(days=age_days)

    [session_ids] = list_recipient_session_ids(runtime, [schedule_event])

    assert len(session_ids) == expected_count
