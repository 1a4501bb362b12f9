import pytest


async def list_locations(client, query):
    response = await client.get("/v1/locations", params={"query": query})
    assert response.status_code == 200
    return response.json()["items"]


async def list_labels(client, query):
    return [location["label"] for location in await list_locations(client, query)]


@pytest.mark.parametrize("query", ["sw1a1aa", " SW1A  1AA ", "Buckingham Palace, London SW1A 1AA, UK"])
async def test_full_postcode_matches_only_itself(client, postcodes, query):
    assert await list_locations(client, query) == [
        {"kind": "postcode", "label": "SW1A 1AA", "county": None, "lat": 51.501009, "lng": -0.141588}
    ]


@pytest.mark.parametrize("query", ["ZZ9 9ZZ", "SW1A 1AB", "", "%", "_", "-", ",", "Atlantis", "Oxford Street"])
async def test_unknown_address_matches_nothing(client, postcodes, query):
    assert await list_locations(client, query) == []


async def test_outcode_comes_before_its_postcodes(client, postcodes):
    locations = await list_locations(client, "e4")

    assert [(location["kind"], location["label"]) for location in locations] == [
        ("outcode", "E4"),
        ("postcode", "E4 6AA"),
        ("postcode", "E4 6AB"),
    ]


@pytest.mark.parametrize(
    ("query", "expected_labels"),
    [
        ("m11", ["M11", "M11 1AA", "M1 1AE"]),
        ("m1 1", ["M1 1AE"]),
        ("sw1", ["SW1A"]),
        ("sw1a2", ["SW1A 2AA"]),
        ("sw1a 1a", ["SW1A 1AA"]),
    ],
)
async def test_incomplete_postcode_lists_its_completions(client, postcodes, query, expected_labels):
    assert await list_labels(client, query) == expected_labels


async def test_towns_of_one_name_are_listed_with_counties_largest_first(client):
    locations = await list_locations(client, "Newport")

    counties = [location["county"] for location in locations if location["label"] == "Newport"]
    assert counties[:3] == ["Newport", "Isle of Wight", "Telford and Wrekin"]


async def test_county_narrows_a_town_name(client):
    locations = await list_locations(client, "Newport, Isle of Wight")

    assert [location["county"] for location in locations] == ["Isle of Wight"]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("King’s Lynn", "King's Lynn"),
        ("kings lynn", "King's Lynn"),
        ("Hull", "Kingston upon Hull"),
        ("Newcastle", "Newcastle upon Tyne"),
        ("Caerdydd", "Cardiff"),
        ("St. Andrews", "Saint Andrews"),
        ("stoke on trent", "Stoke-on-Trent"),
        ("edinb", "Edinburgh"),
        ("Bourne", "Bourne"),
        ("Bath, Somerset", "Bath"),
        ("Reading, Berkshire", "Reading"),
        ("London, UK", "London"),
        ("Cardiff Wales", "Cardiff"),
        ("10 High Street, Hull", "Kingston upon Hull"),
    ],
)
async def test_best_town_comes_first(client, query, expected_label):
    assert (await list_labels(client, query))[0] == expected_label


@pytest.mark.parametrize("query", ["a" * 101, "Lon\x00don"])
async def test_invalid_query_is_refused(client, query):
    response = await client.get("/v1/locations", params={"query": query})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
