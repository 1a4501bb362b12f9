from collections.abc import Mapping

from fernfork.venues.enums import SustainabilityCategory

MIN_SCORE = 0
MAX_SCORE = 5
WEAKEST_CATEGORY_COUNT = 2


def compute_rating(scores: Mapping[str, int]) -> float:
    return round(sum(scores[category] for category in SustainabilityCategory) / len(SustainabilityCategory), 1)


def list_weakest_categories(scores: Mapping[str, int]) -> list[SustainabilityCategory]:
    """Return the two lowest of the scored categories. A tie keeps the order of the form."""
    scored_categories = [category for category in SustainabilityCategory if category in scores]
    return sorted(scored_categories, key=scores.__getitem__)[:WEAKEST_CATEGORY_COUNT]
