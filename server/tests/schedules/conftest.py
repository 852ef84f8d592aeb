import pytest


@pytest.fixture
def editor(group):
    return group.add_signed_in_member("schedule_editor")


@pytest.fixture
def weekend_blocks(group):
    group.set_block("fri", "sat", "sun")
