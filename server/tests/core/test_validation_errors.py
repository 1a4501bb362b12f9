import pytest
from pydantic import Field, ValidationError

from fernfork.core.schemas import RequestSchema
from fernfork.core.validation_errors import convert_validation_errors


class ExampleRequest(RequestSchema):
    radius_km: float = Field(default=10, le=25)
    display_name: str = Field(default="Sam", min_length=1, max_length=5)


def get_refusal(values):
    with pytest.raises(ValidationError) as raised:
        ExampleRequest.model_validate(values)
    return convert_validation_errors(raised.value.errors())


def test_message_names_the_parameter_the_limit_and_the_value():
    assert get_refusal({"radiusKm": "40"}).message == "radiusKm must be at most 25, got 40"


def test_field_error_is_in_the_words_of_the_user():
    assert get_refusal({"displayName": "Samantha"}).field_errors == {"displayName": "Use 5 characters or fewer."}


def test_text_of_spaces_counts_as_missing():
    assert get_refusal({"displayName": "   "}).field_errors == {"displayName": "Fill this in."}


@pytest.mark.parametrize("text", ["a\x00b", "\ud83d"])
def test_text_that_postgresql_cannot_store_is_refused(text):
    assert list(get_refusal({"displayName": text}).field_errors) == ["displayName"]
