import pytest
from sqlalchemy import select

from fernfork.geocoding.importer import import_postcodes
from fernfork.geocoding.models import Outcode, Postcode

# About 11 metres of latitude.
TOLERANCE_DEGREES = 0.0001


@pytest.mark.parametrize(
    ("label", "expected_position"), [("W1A 1AA", (51.518561, -0.143799)), ("BT1 5GS", (54.596639, -5.930077))]
)
async def test_british_and_irish_grid_references_become_coordinates(session, label, expected_position):
    await import_postcodes(session, outcodes={label.split()[0]})

    postcode = await session.get(Postcode, label)
    assert (postcode.lat, postcode.lng) == pytest.approx(expected_position, abs=TOLERANCE_DEGREES)


async def test_northern_ireland_can_be_left_out(session):
    await import_postcodes(session, outcodes={"BT1", "B1"}, include_northern_ireland=False)

    assert list(await session.scalars(select(Outcode.label))) == ["B1"]


async def test_outcode_lies_at_the_centre_of_its_postcodes(session):
    await import_postcodes(session, outcodes={"ZE1"})

    outcode = await session.get(Outcode, "ZE1")
    assert (outcode.lat, outcode.lng) == pytest.approx((60.15, -1.16), abs=0.02)


async def test_interrupted_import_leaves_the_previous_rows(session, postcodes):
    await import_postcodes(session, outcodes={"ZE1"})
    await session.rollback()

    assert set(await session.scalars(select(Postcode.label))) == set(postcodes)
