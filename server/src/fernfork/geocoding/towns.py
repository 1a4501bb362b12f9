"""Town search, in memory, over the bundled GeoNames extract (CC BY 4.0)."""

import csv
import gzip
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from fernfork.core.search_text import normalize_search_text

TOWNS_PATH = Path(__file__).parent / "data" / "towns.csv.gz"
NATION_NAMES = {"ENG": "England", "NIR": "Northern Ireland", "SCT": "Scotland", "WLS": "Wales"}
NATION_SUFFIX_PATTERN = r"( (england|northern ireland|scotland|wales|uk|united kingdom))+$"
ALIASES_BY_NAME = {
    "Bridgend": ["Pen-y-bont ar Ogwr"],
    "Brighton": ["Brighton and Hove"],
    "Cardiff": ["Caerdydd"],
    "Carmarthen": ["Caerfyrddin"],
    "City of Westminster": ["Westminster"],
    "Derry": ["Londonderry", "Doire"],
    "Edinburgh": ["Dùn Èideann"],
    "Glasgow": ["Glaschu"],
    "Kingston upon Hull": ["Hull"],
    "Newcastle upon Tyne": ["Newcastle on Tyne"],
    "Royal Leamington Spa": ["Leamington Spa"],
    "Royal Tunbridge Wells": ["Tunbridge Wells"],
    "Stratford-upon-Avon": ["Stratford on Avon"],
    "Swansea": ["Abertawe"],
    "Wrexham": ["Wrecsam"],
}


@dataclass(frozen=True, slots=True)
class Town:
    name: str
    county: str
    lat: float
    lng: float
    normalized_names: tuple[str, ...]
    search_keys: tuple[str, ...]
    """The name and each alias, followed by the county and a space: "hull city of kingston upon hull "."""


def normalize_town_text(text: str) -> str:
    return re.sub(r"\bsaint\b", "st", normalize_search_text(text))


def parse_town(row: dict[str, str]) -> Town:
    county = row["county"] or NATION_NAMES[row["nation"]]
    names = tuple(normalize_town_text(name) for name in [row["name"], *ALIASES_BY_NAME.get(row["name"], [])])
    search_keys = tuple(f"{name} {normalize_town_text(county)} " for name in names)
    return Town(row["name"], county, float(row["lat"]), float(row["lng"]), names, search_keys)


@cache
def load_towns() -> list[Town]:
    """Return every town, largest population first."""
    with gzip.open(TOWNS_PATH, "rt", encoding="utf-8", newline="") as file:
        rows = sorted(csv.DictReader(file), key=lambda row: int(row["population"]), reverse=True)
    return [parse_town(row) for row in rows]


def search_towns(query: str) -> list[Town]:
    """Return the towns that start with `query`, or else those that one line of an address in `query` names."""
    return list_towns_by_prefix(normalize_town_text(query)) or list_towns_in_address(query)


def list_towns_in_address(address: str) -> list[Town]:
    """Postal counties often differ from the bundled ones: "Reading, Berkshire" is in the county of Reading."""
    for line in address.split(","):
        name = re.sub(NATION_SUFFIX_PATTERN, "", normalize_town_text(line))
        if matches := [town for town in load_towns() if name in town.normalized_names]:
            return matches
    return []


def list_towns_by_prefix(prefix: str) -> list[Town]:
    """Return matches of whole words first, then by population."""
    if not prefix:
        return []
    matches = [town for town in load_towns() if has_key_prefix(town, prefix)]
    return sorted(matches, key=lambda town: not has_key_prefix(town, f"{prefix} "))


def has_key_prefix(town: Town, prefix: str) -> bool:
    return any(key.startswith(prefix) for key in town.search_keys)
