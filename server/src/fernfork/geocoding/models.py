from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Base


class Postcode(Base):
    __tablename__ = "postcode"

    # The "C" collation lets the primary key's index answer prefix queries.
    label: Mapped[str] = mapped_column(String(8, collation="C"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]


class Outcode(Base):
    """A postcode district, at the mean position of its postcodes."""

    __tablename__ = "outcode"

    label: Mapped[str] = mapped_column(String(4, collation="C"), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
