def test_page_links_to_app_with_token(client, token):
    assert f'href="evencall://invites/{token}"' in client.get(f"/invites/{token}").text


def test_page_omits_invited_address(client, invitee, token):
    assert invitee.email not in client.get(f"/invites/{token}").text


def test_page_of_expired_invite_omits_group_name(client, token, clock):
    clock.advance_time(days=7)

    page = client.get(f"/invites/{token}").text

    assert "This invite has expired" in page
    assert "Cardiology" not in page


def test_page_reports_used_invite(client, invitee, token):
    invitee.fetch_json("POST", f"/invites/{token}/accept")

    assert "This invite has already been used" in client.get(f"/invites/{token}").text


def test_page_reports_unknown_token(client):
    assert "Invite not found" in client.get("/invites/unknown").text


def test_page_links_to_configured_store_only(client, settings, token):
    settings.play_store_url = "https://store.example/evencall"

    page = client.get(f"/invites/{token}").text

    assert 'href="https://store.example/evencall">Get it for Android' in page
    assert "iPhone" not in page
