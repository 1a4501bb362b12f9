"""Distances as chords of the unit sphere. A chord's length rises strictly with the haversine distance."""

import math

EARTH_RADIUS_KM = 6371.0


def compute_unit_vector(lat: float, lng: float) -> list[float]:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    return [
        math.cos(lat_radians) * math.cos(lng_radians),
        math.cos(lat_radians) * math.sin(lng_radians),
        math.sin(lat_radians),
    ]


def convert_km_to_chord_length(distance_km: float) -> float:
    return 2 * math.sin(distance_km / (2 * EARTH_RADIUS_KM))


def convert_chord_length_to_km(chord_length: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.asin(chord_length / 2)
