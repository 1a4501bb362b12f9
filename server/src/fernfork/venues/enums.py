from enum import StrEnum


class VenueType(StrEnum):
    RESTAURANT = "restaurant"
    CAFE = "cafe"
    BAR = "bar"
    TAKEAWAY = "takeaway"
    OTHER = "other"


class VenueStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    HIDDEN = "hidden"


class VerificationState(StrEnum):
    NONE = "none"
    SUBMITTED = "submitted"
    UNDER_REVIEW = "under_review"
    VERIFIED = "verified"
    REJECTED = "rejected"
    EXPIRED = "expired"


class MemberRole(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


class SustainabilityCategory(StrEnum):
    SOURCING = "sourcing"
    WASTE = "waste"
    ENERGY = "energy"
    PACKAGING = "packaging"
    PLANT_BASED = "plant_based"


class VenueFeature(StrEnum):
    """Concrete claims that a venue can state, grouped in the order of `SustainabilityCategory`."""

    LOCAL_SUPPLIERS = "local_suppliers"
    SEASONAL_MENU = "seasonal_menu"
    CERTIFIED_ORGANIC = "certified_organic"
    CERTIFIED_SEAFOOD = "certified_seafood"

    FOOD_WASTE_MEASURED = "food_waste_measured"
    SURPLUS_DONATED = "surplus_donated"
    FOOD_WASTE_COMPOSTED = "food_waste_composted"

    RENEWABLE_ELECTRICITY = "renewable_electricity"
    INDUCTION_KITCHEN = "induction_kitchen"
    ENERGY_MONITORED = "energy_monitored"

    REUSABLE_CUPS = "reusable_cups"
    RETURNABLE_CONTAINERS = "returnable_containers"
    NO_SINGLE_USE_PLASTIC = "no_single_use_plastic"
    FREE_WATER_REFILLS = "free_water_refills"

    FULLY_VEGAN = "fully_vegan"
    HALF_MENU_MEAT_FREE = "half_menu_meat_free"
    PLANT_MILK_NO_SURCHARGE = "plant_milk_no_surcharge"
