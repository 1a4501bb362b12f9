import pytest

from fernfork.geocoding.errors import AddressNotFoundError
from fernfork.geocoding.postcodes import normalize_postcode
from fernfork.geocoding.service import get_postcode


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("sw1a1aa", "SW1A 1AA"),
        (" SW1A  1AA ", "SW1A 1AA"),
        ("m11ae", "M1 1AE"),
        ("SW1A\u00a01AA.", "SW1A 1AA"),
        ("sw1a-1aa", "SW1A 1AA"),
        ("\u202aSW1A 1AA\u202c", "SW1A 1AA"),
        ("W1A OAX", "W1A 0AX"),
    ],
)
def test_typed_postcode_is_normalized(text, expected):
    assert normalize_postcode(text) == expected


@pytest.mark.parametrize("text", ["", "SW1A", "SW1A 1A", "1AA SW1A", "London", "SW1A 1AA\x00", "SW1A 1AAA"])
def test_text_without_postcode_syntax_is_not_normalized(text):
    assert normalize_postcode(text) is None


async def test_get_postcode_returns_the_position(session, postcodes):
    postcode = await get_postcode(session, "sw1a1aa")

    assert (postcode.label, postcode.lat, postcode.lng) == ("SW1A 1AA", 51.501009, -0.141588)


@pytest.mark.parametrize("text", ["ZZ9 9ZZ", "SW1A 1AB", "SW1A", "nonsense"])
async def test_get_postcode_refuses_an_unknown_address_on_the_named_field(session, postcodes, text):
    with pytest.raises(AddressNotFoundError) as refusal:
        await get_postcode(session, text, field="homePostcode")

    assert refusal.value.field_errors == {"homePostcode": "Address not found"}
