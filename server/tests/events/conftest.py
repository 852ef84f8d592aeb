import pytest

from evencall.infrastructure.events import Event, EventType


@pytest.fixture
def schedule_event(group):
    return Event(type=EventType.SCHEDULE_CHANGED, group_id=group.id)
