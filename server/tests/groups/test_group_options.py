import pytest

from evencall.domain.holidays import resolve_holiday_date
from evencall.domain.time_zones import TIME_ZONE_NAMES, format_time_zone


@pytest.fixture
def options(owner):
    return owner.fetch_json("GET", "/group-options")


def test_time_zone_list_starts_with_principal_us_zones(options):
    labels = [zone["label"] for zone in options["timeZones"][:2]]

    assert labels == ["Eastern Time (New York)", "Central Time (Chicago)"]


def test_every_listed_time_zone_is_valid_input(options):
    assert {zone["name"] for zone in options["timeZones"]} <= TIME_ZONE_NAMES


@pytest.mark.parametrize(
    ("name", "expected_label"),
    [
        ("US/Central", "Central Time"),
        ("America/Phoenix", "Mountain Standard Time"),
        ("America/Havana", "Havana time"),
        ("Etc/GMT+6", "UTC-06"),
        ("Asia/Shanghai", "Shanghai time"),
    ],
)
def test_format_time_zone_distinguishes_shared_abbreviations(name, expected_label):
    assert format_time_zone(name, 2027) == expected_label


def test_optional_holidays_resolve_to_their_2027_dates(options):
    date_by_key = {
        holiday["key"]: f"{resolve_holiday_date(holiday['rule'], 2027):%m-%d}"
        for holiday in options["optionalHolidays"]
    }

    assert date_by_key == {
        "mlk_day": "01-18",
        "presidents_day": "02-15",
        "easter": "03-28",
        "juneteenth": "06-19",
        "columbus_day": "10-11",
        "veterans_day": "11-11",
        "day_after_thanksgiving": "11-26",
        "christmas_eve": "12-24",
        "new_years_eve": "12-31",
    }
