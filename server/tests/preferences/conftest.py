import pytest


@pytest.fixture
def physician(group):
    return group.add_signed_in_member("view_only")


@pytest.fixture
def preferences_path(group, physician):
    return f"{group.path}/members/{physician.id}/preferences"
