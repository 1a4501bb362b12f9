"""Draws the kind of record that a venue photographs as evidence: a sheet of monthly figures."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

MONTHS = ("July", "August", "September", "October", "November", "December")
MAX_BAR_WIDTH = 380


@dataclass(frozen=True)
class EvidenceSheet:
    title: str
    unit: str
    monthly_values: tuple[int, ...]
    color: str


def draw_evidence_sheet(sheet: EvidenceSheet) -> bytes:
    image = Image.new("RGB", (900, 900), "#b99a73")
    draw = ImageDraw.Draw(image)
    draw.rectangle((60, 50, 840, 850), fill="#fbfaf5")
    draw.text((110, 100), sheet.title, fill="#222222", font=ImageFont.load_default(54))
    font = ImageFont.load_default(30)
    draw.text((110, 175), sheet.unit, fill="#555555", font=font)
    for index, (month, value) in enumerate(zip(MONTHS, sheet.monthly_values, strict=True)):
        top = 280 + index * 90
        bar_right = 300 + MAX_BAR_WIDTH * value // max(sheet.monthly_values)
        draw.text((110, top + 8), month, fill="#222222", font=font)
        draw.rectangle((300, top, bar_right, top + 52), fill=sheet.color)
        draw.text((bar_right + 16, top + 8), str(value), fill="#222222", font=font)
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=85)
    return buffer.getvalue()
