import pytest

from fernfork.users.emails import normalize_email


@pytest.mark.parametrize(
    ("typed_email", "expected"),
    [
        ("\u202asam@example.org\u202c", "sam@example.org"),
        ("mailto:sam@example.org", "sam@example.org"),
        ("sam@example.org. ", "sam@example.org"),
        ("O’Brien@example.org", "o'brien@example.org"),
        ("sam@bücher.example.org", "sam@xn--bcher-kva.example.org"),
    ],
)
def test_a_pasted_or_autocorrected_address_is_normalized(typed_email, expected):
    assert normalize_email(typed_email) == expected
