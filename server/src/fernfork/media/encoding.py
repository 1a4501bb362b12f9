"""Checks an uploaded image and re-encodes it, so that no byte of the upload is ever served."""

from dataclasses import dataclass
from io import BytesIO

import blurhash
from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from fernfork.media.errors import PhotoTooLargeError, UnsupportedPhotoError
from fernfork.media.variants import PhotoVariant

MAX_MEGAPIXELS = 25
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
HEIF_BRANDS = {b"heic", b"heix", b"hevc", b"heim", b"heis", b"mif1", b"msf1"}

# Bounding boxes in pixels. A card is about 360 points wide.
ORIGINAL_BOX = (1600, 1600)
CARD_BOX = (960, 960)
THUMBNAIL_BOX = (480, 480)
BLURHASH_BOX = (32, 32)

JPEG_QUALITY = 82
WEBP_QUALITY = 70
WEBP_EFFORT = 4

# ImageOps.exif_transpose also rewrites the EXIF block, and fails when any tag in it is malformed.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedPhoto:
    files: dict[PhotoVariant, bytes]
    blurhash: str


def encode_photo(content: bytes) -> EncodedPhoto:
    """Build every variant of `content`. This is CPU-bound: call it in a thread."""
    original = decode_image(content)
    card = shrink_image(original, CARD_BOX)
    thumbnail = shrink_image(card, THUMBNAIL_BOX)
    files = {
        PhotoVariant.ORIGINAL: save_image(original, "JPEG", quality=JPEG_QUALITY),
        PhotoVariant.CARD: save_image(card, "WEBP", quality=WEBP_QUALITY, method=WEBP_EFFORT),
        PhotoVariant.THUMBNAIL: save_image(thumbnail, "WEBP", quality=WEBP_QUALITY, method=WEBP_EFFORT),
    }
    return EncodedPhoto(files, blurhash.encode(shrink_image(thumbnail, BLURHASH_BOX), x_components=4, y_components=3))


def decode_image(content: bytes) -> Image.Image:
    """Return an upright sRGB image within ORIGINAL_BOX, without metadata."""
    if content[4:8] == b"ftyp" and content[8:12] in HEIF_BRANDS:
        raise UnsupportedPhotoError("HEIC photos can’t be uploaded as they are. Save it as a JPEG first.")
    too_large_error = PhotoTooLargeError(f"That photo is too large. The limit is {MAX_MEGAPIXELS} megapixels.")
    try:
        source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise too_large_error
        # A large JPEG then decodes at a reduced scale, in a fraction of the memory.
        source.draft(None, ORIGINAL_BOX)
        image = shrink_image(remove_transparency(source), ORIGINAL_BOX)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except UnidentifiedImageError as error:
        raise UnsupportedPhotoError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedPhotoError("That photo is damaged or incomplete. Choose another.") from error
    image = convert_to_srgb(image, source.info.get("icc_profile"))
    image.info = {}
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(read_orientation(source))
    return image if transposition is None else image.transpose(transposition)


def read_orientation(image: Image.Image) -> int:
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, 1))
    except Exception:
        # Pillow raises arbitrary types for a damaged EXIF block, which says nothing about the pixels.
        return 1


def remove_transparency(image: Image.Image) -> Image.Image:
    """Return `image` in mode RGB, CMYK or L, with white behind its transparent pixels."""
    if image.mode == "I;16":
        # Pillow clips 16-bit values on conversion instead of scaling them.
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in {"RGB", "CMYK", "L"} else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        source_profile = ImageCms.ImageCmsProfile(BytesIO(icc_profile))
        transform = ImageCms.buildTransform(source_profile, ImageCms.createProfile("sRGB"), image.mode, "RGB")
    except (ImageCms.PyCMSError, OSError):
        # Viewers also ignore a profile that is damaged or does not match the image's mode.
        return image.convert("RGB")
    return transform.apply(image)


def shrink_image(image: Image.Image, box: tuple[int, int]) -> Image.Image:
    """Return a copy that fits `box`. A smaller image keeps its size."""
    scale = min(1, box[0] / image.width, box[1] / image.height)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, Image.Resampling.BICUBIC, reducing_gap=3)


def save_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
