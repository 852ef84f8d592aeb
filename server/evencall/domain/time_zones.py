"""Time zones under the names that users know. Hermes cannot list them, so the server does."""

from datetime import datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from evencall.domain.schemas import ApiModel

# Keyed by the abbreviation and UTC offset of standard time: CST also stands for China and Cuba.
REGION_BY_STANDARD_TIME = {
    "NST-0330": "Newfoundland",
    "AST-0400": "Atlantic",
    "EST-0500": "Eastern",
    "CST-0600": "Central",
    "MST-0700": "Mountain",
    "PST-0800": "Pacific",
    "AKST-0900": "Alaska",
    "HST-1000": "Hawaii–Aleutian",
}
PRINCIPAL_US_ZONE_NAMES = [
    "America/New_York",
    "America/Chicago",
    "America/Denver",
    "America/Phoenix",
    "America/Los_Angeles",
    "America/Anchorage",
    "Pacific/Honolulu",
]


class TimeZoneResponse(ApiModel):
    # The IANA name.
    name: str
    label: str
    country: str


def _read_tzdata_table(path: str) -> list[list[str]]:
    lines = files("tzdata").joinpath(path).read_text("utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


# Includes aliases such as Asia/Calcutta, which phones report.
TIME_ZONE_NAMES = frozenset(name for (name,) in _read_tzdata_table("zones"))


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name")
    return name


def _get_city(name: str) -> str:
    return name.rpartition("/")[2].replace("_", " ")


def _find_regional_name(name: str, year: int) -> str | None:
    winter, summer = (datetime(year, month, 1, tzinfo=ZoneInfo(name)) for month in (1, 7))
    region = REGION_BY_STANDARD_TIME.get(f"{winter:%Z%z}")
    if region is None:
        return None
    return f"{region} Time" if summer.dst() else f"{region} Standard Time"


@cache
def format_time_zone(name: str, year: int) -> str:
    """Return "Central Time", or "London time" for a zone outside North America."""
    if name.startswith("Etc/"):
        # The sign in such a name is the opposite of its UTC offset.
        return f"UTC{datetime(year, 1, 1, tzinfo=ZoneInfo(name)):%z}".removesuffix("00")
    return _find_regional_name(name, year) or f"{_get_city(name)} time"


@cache
def list_time_zones(year: int) -> list[TimeZoneResponse]:
    """Return the principal U.S. zones, then the others by country and label."""
    country_by_code = dict(_read_tzdata_table("zoneinfo/iso3166.tab"))
    zone_by_name = {}
    for country_code, _coordinates, name, *_comment in _read_tzdata_table("zoneinfo/zone.tab"):
        city, regional_name = _get_city(name), _find_regional_name(name, year)
        zone_by_name[name] = TimeZoneResponse(
            name=name,
            label=f"{regional_name} ({city})" if regional_name else city,
            country=country_by_code[country_code],
        )
    principal_zones = [zone_by_name.pop(name) for name in PRINCIPAL_US_ZONE_NAMES]
    other_zones = sorted(zone_by_name.values(), key=lambda zone: (zone.country, zone.label))
    return principal_zones + other_zones
