from tests.support.public_page import get_public_url


def test_old_link_shows_schedule_not_found(client, group):
    old_url = get_public_url(group)
    assert client.get(old_url).status_code == 200

    group.owner.fetch_json("POST", f"{group.path}/public-link/regenerate")

    response = client.get(old_url)
    assert response.status_code == 404
    assert "<h1>Schedule not found</h1>" in response.text


def test_new_link_shows_schedule(client, group):
    link = group.owner.fetch_json("POST", f"{group.path}/public-link/regenerate")

    assert "<h1>Cardiology</h1>" in client.get(link["url"]).text
