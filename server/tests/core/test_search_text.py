import pytest

from fernfork.core.search_text import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Smørrebrød", "smorrebrod"),
        ("Łódź Pierogi", "lodz pierogi"),
        ("Bánh Mì Đà Nẵng", "banh mi da nang"),
        ("Kadıköy", "kadikoy"),
        ("Cœur de Bœuf", "coeur de boeuf"),
        ("\u202aGreen\u200b Table\u202c", "green table"),
        ("Stoke\u2011on\u2011Trent", "stoke on trent"),
    ],
)
def test_text_folds_to_what_a_uk_keyboard_types(text, expected):
    assert normalize_search_text(text) == expected
