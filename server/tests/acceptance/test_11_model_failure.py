from tests.support.autofill import add_colleagues, get_previewed_assignees, preview_autofill


def test_model_error_gives_full_preview_with_engine_fallback(group, model_transport):
    add_colleagues(group, 3)
    model_transport.is_failing = True

    run = preview_autofill(group, "2027-03")

    assert (run["status"], run["engine"]) == ("proposed", "fallback")
    assert len(get_previewed_assignees(run)) == 31
