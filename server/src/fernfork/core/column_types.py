from sqlalchemy.dialects.postgresql.base import ischema_names
from sqlalchemy.types import UserDefinedType


class Cube(UserDefinedType[object]):
    """The type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return "cube"


# Lets Alembic reflect the type when it compares the database with the models.
ischema_names["cube"] = Cube
