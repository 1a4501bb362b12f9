import struct
import zlib
from io import BytesIO

import blurhash
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from fernfork.core.errors import ApiError
from fernfork.media.encoding import encode_photo
from fernfork.media.errors import PhotoTooLargeError, UnsupportedPhotoError
from fernfork.media.variants import PhotoVariant
from tests.factories.photos import create_jpeg, encode_image

RED = pytest.approx((255, 0, 0), abs=8)
BLUE = pytest.approx((0, 0, 255), abs=8)
WHITE = pytest.approx((255, 255, 255), abs=8)


def open_variant(content, variant=PhotoVariant.ORIGINAL):
    return Image.open(BytesIO(encode_photo(content).files[variant]))


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "Private camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (51.0, 30.0, 3.0)}
    return exif


def create_png_declaring(width, height):
    """Return a one-pixel PNG whose header declares another size, so that decoding it would fail."""
    content = encode_image(Image.new("RGB", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


def test_4032_by_3024_jpeg_with_orientation_6_becomes_1200_by_1600_upright():
    image = Image.new("RGB", (4032, 3024), "blue")
    image.paste("red", (0, 0, 2016, 3024))

    original = open_variant(encode_image(image, exif=create_exif(orientation=6)))

    assert original.size == (1200, 1600)
    assert original.getpixel((600, 100)) == RED
    assert original.getpixel((600, 1500)) == BLUE


@pytest.mark.parametrize(
    ("variant", "expected_format", "expected_size"),
    [
        (PhotoVariant.ORIGINAL, "JPEG", (1600, 1200)),
        (PhotoVariant.CARD, "WEBP", (960, 720)),
        (PhotoVariant.THUMBNAIL, "WEBP", (480, 360)),
    ],
)
def test_variant_has_its_format_and_size(variant, expected_format, expected_size):
    image = open_variant(create_jpeg((2000, 1500)), variant)

    assert (image.format, image.size) == (expected_format, expected_size)


@pytest.mark.parametrize("variant", [PhotoVariant.ORIGINAL, PhotoVariant.CARD])
def test_800_px_jpeg_is_not_enlarged(variant):
    assert open_variant(create_jpeg((800, 600)), variant).size == (800, 600)


@pytest.mark.parametrize("variant", PhotoVariant)
def test_no_variant_keeps_gps_tags_or_other_metadata(variant):
    content = create_jpeg((800, 600), exif=create_exif(), comment="Private comment", xmp=b"<x>Private</x>")

    stored_content = encode_photo(content).files[variant]

    assert not Image.open(BytesIO(stored_content)).getexif()
    assert b"Private" not in stored_content


@pytest.mark.parametrize(
    "image",
    [Image.new("RGBA", (8, 8), (0, 0, 0, 0)), Image.new("LA", (8, 8), (0, 0))],
    ids=["colour", "greyscale"],
)
def test_transparent_png_gets_a_white_background(image):
    assert open_variant(encode_image(image, "PNG")).getpixel((4, 4)) == WHITE


def test_transparent_palette_png_gets_a_white_background():
    content = encode_image(Image.new("P", (8, 8)), "PNG", transparency=0)

    assert open_variant(content).getpixel((4, 4)) == WHITE


def test_16_bit_png_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert open_variant(content).getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=4)


def test_cmyk_jpeg_keeps_its_colours():
    content = encode_image(Image.new("CMYK", (8, 8), (0, 255, 255, 0)))

    assert open_variant(content).getpixel((4, 4)) == RED


def test_multi_picture_jpeg_gives_its_first_picture():
    second_picture = Image.new("RGB", (8, 8), "blue")
    content = encode_image(Image.new("RGB", (8, 8), "red"), "MPO", save_all=True, append_images=[second_picture])

    assert open_variant(content).getpixel((4, 4)) == RED


def test_embedded_colour_profile_is_applied():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    red_blue_swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    original = open_variant(create_jpeg(color="red", icc_profile=red_blue_swapped_profile))

    assert original.getpixel((4, 4)) == BLUE


def test_damaged_colour_profile_is_ignored():
    assert open_variant(create_jpeg(color="red", icc_profile=b"not a profile")).getpixel((4, 4)) == RED


def test_image_one_pixel_high_is_accepted():
    assert open_variant(create_jpeg((5000, 1))).size == (1600, 1)


def test_blurhash_decodes_to_the_colour_of_the_photo():
    placeholder = blurhash.decode(encode_photo(create_jpeg(color=(200, 60, 20))).blurhash, 8, 8)

    assert placeholder.getpixel((4, 4)) == pytest.approx((200, 60, 20), abs=16)


def test_heic_is_refused_by_name():
    with pytest.raises(UnsupportedPhotoError, match="HEIC"):
        encode_photo(b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>", encode_image(Image.new("P", (8, 8)), "GIF")],
    ids=["empty", "svg", "gif"],
)
def test_other_formats_are_refused(content):
    with pytest.raises(UnsupportedPhotoError, match="JPEG, PNG or WebP"):
        encode_photo(content)


def test_truncated_jpeg_is_refused():
    content = create_jpeg((800, 600))

    with pytest.raises(UnsupportedPhotoError, match="damaged"):
        encode_photo(content[: len(content) // 2])


@pytest.mark.parametrize("size", [(5001, 5000), (60_000, 60_000)])
def test_more_than_25_megapixels_is_refused_before_decoding(size):
    with pytest.raises(PhotoTooLargeError, match="25 megapixels"):
        encode_photo(create_png_declaring(*size))


def test_exactly_25_megapixels_is_accepted():
    assert open_variant(create_jpeg((5000, 5000))).size == (1600, 1600)


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(max_examples=150, deadline=None, derandomize=True)
@given(replacements=st.dictionaries(st.integers(0, 250), st.integers(0, 255), min_size=1, max_size=4))
def test_corrupted_image_is_encoded_or_refused(image_format, replacements):
    content = bytearray(encode_image(Image.new("RGB", (16, 16)), image_format, exif=create_exif(orientation=6)))
    for index, value in replacements.items():
        content[index % len(content)] = value

    try:
        outcome = set(encode_photo(bytes(content)).files)
    except ApiError as error:
        outcome = error.code

    assert outcome in (set(PhotoVariant), "unsupported_photo", "photo_too_large")
