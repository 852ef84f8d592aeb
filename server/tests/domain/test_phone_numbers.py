import pytest

from evencall.domain.phone_numbers import build_phone_uri, format_phone_number


@pytest.mark.parametrize(
    ("text", "expected_text", "expected_uri"),
    [
        ("555\u2011010\u20130142", "555-010-0142", "tel:5550100142"),
        ("555\u2212010\u20140142", "555-010-0142", "tel:5550100142"),
        ("\u202a+1\u00a0(555) 010\u200b-0142\u202c", "+1 (555) 010-0142", "tel:+15550100142"),
        ("555-010-0142,204", "555-010-0142 ext. 204", "tel:5550100142,204"),
        ("555-010-0142 x204", "555-010-0142 ext. 204", "tel:5550100142,204"),
        ("555.010.0142, Extension 204", "555.010.0142 ext. 204", "tel:5550100142,204"),
        ("+44 (0)20 7946 0000", "+44 (0)20 7946 0000", "tel:+442079460000"),
    ],
)
def test_pasted_number_is_normalized(text, expected_text, expected_uri):
    stored_text = format_phone_number(text)

    assert (stored_text, build_phone_uri(stored_text)) == (expected_text, expected_uri)


def test_invisible_text_is_no_number():
    assert format_phone_number(" \u200b") == ""
