import pytest

from fernfork.core.codes import normalize_code


@pytest.mark.parametrize("typed_code", ["A01-1BC", "a01 1bc", " AOI–LBC\n", "aoilbc"])
def test_typed_code_matches_the_printed_code(typed_code):
    assert normalize_code(typed_code) == "A011BC"


def test_invisible_marks_in_a_pasted_code_are_ignored():
    assert normalize_code("\u202aAB1\u200b0CD\u202c") == "AB10CD"
