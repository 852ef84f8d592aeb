"""Requests to the feed and export routes."""

from icalendar import Calendar


def create_feed_url(user, group=None):
    """Return the link to the schedule of `group`, or else to the own calls of `user`."""
    path = f"{group.path}/feed" if group else "/me/feed"
    return user.fetch_json("PUT", path)["link"]["httpsUrl"]


def fetch_calendar(client, url):
    response = client.get(url)
    assert response.status_code == 200, response.text
    return Calendar.from_ical(response.content)


def list_event_values(client, url, property_name):
    return [event[property_name] for event in fetch_calendar(client, url).events]


def list_event_dates(client, url):
    return [event.start.date().isoformat() for event in fetch_calendar(client, url).events]


def send_export(group, file_name, **query):
    return group.owner.send("GET", f"{group.path}/exports/{file_name}", params=query)


def fetch_export(group, file_name, **query):
    response = send_export(group, file_name, **query)
    assert response.status_code == 200, response.text
    return response.content
