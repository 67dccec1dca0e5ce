"""The base model and text types of the API."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def _reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain the NUL character")
    return value


# Text that PostgreSQL can store. Add the length limit where it is used:
# `Annotated[Text, Field(max_length=280)]`. Lengths count code points. Pydantic refuses lone
# surrogates in any constrained string.
Text = Annotated[str, StringConstraints(min_length=0), AfterValidator(_reject_nul)]

# Text without surrounding whitespace, and not empty.
TrimmedText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1), AfterValidator(_reject_nul)
]
