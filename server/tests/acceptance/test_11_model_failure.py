from tests.support.autofill import add_colleagues, preview_autofill


def test_model_error_gives_full_preview_with_engine_fallback(group, model_transport):
    add_colleagues(group, 3)
    model_transport.is_failing = True

    run = preview_autofill(group, "2027-03")

    days = run["proposal"]["months"][0]["positions"][0]["days"]
    assert (run["status"], run["engine"]) == ("proposed", "fallback")
    assert sum(day["memberId"] is not None for day in days) == 31
