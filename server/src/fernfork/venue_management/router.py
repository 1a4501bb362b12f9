from fastapi import APIRouter

router = APIRouter(tags=["venue_management"])
