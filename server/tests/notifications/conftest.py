import pytest

from tests.support.notices import add_member_with_device


@pytest.fixture
def member(group):
    return add_member_with_device(group)
