from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from tests.support.content import encode_image
from tuvalle.errors import ApiError
from tuvalle.photos.encoding import encode_photo

RED, WHITE = (255, 0, 0), (255, 255, 255)


def reencode(content, variant="full"):
    return Image.open(BytesIO(encode_photo(BytesIO(content)).jpegs[variant]))


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (62.0, 57.0, 14.8)}
    return exif


def build_marked_image(size):
    """Return a white image whose top left quarter is red."""
    image = Image.new("RGB", size, WHITE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


def test_4000x3000_with_orientation_6_comes_back_upright_at_1536x2048():
    image = reencode(encode_image(build_marked_image((4000, 3000)), exif=build_exif(6)))

    assert image.size == (1536, 2048)
    assert image.getpixel((1400, 100)) == pytest.approx(RED, abs=5)
    assert image.getpixel((100, 100)) == pytest.approx(WHITE, abs=5)


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_no_metadata_is_kept(image_format, variant):
    content = encode_image(
        image_format=image_format,
        exif=build_exif(6),
        comment="home address",
        xmp=b"<x:xmpmeta/>",
        icc_profile=ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(),
    )

    assert [marker for marker, _segment in reencode(content, variant).applist] == ["APP0"]


def test_small_image_is_not_enlarged():
    assert reencode(encode_image()).size == (64, 48)


def test_one_pixel_high_image_keeps_a_row():
    assert reencode(encode_image(Image.new("RGB", (9000, 1)))).size == (2048, 1)


def test_transparency_becomes_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert reencode(content).getpixel((4, 4)) == WHITE


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [("L", 128, "JPEG"), ("CMYK", (0, 0, 0, 127), "JPEG"), ("I;16", 32768, "PNG")],
)
def test_mid_grey_stays_mid_grey_in_any_mode(mode, color, image_format):
    image = reencode(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert image.getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=3)


@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    changes=st.dictionaries(st.integers(0, 199), st.integers(0, 255), min_size=1, max_size=6),
)
@pytest.mark.filterwarnings("ignore::UserWarning")
def test_corrupt_file_is_either_encoded_or_refused_with_a_4xx(image_format, changes):
    content = bytearray(encode_image(image_format=image_format, exif=build_exif(6)))
    for index, value in changes.items():
        content[index % len(content)] = value

    try:
        outcome = reencode(bytes(content)).format
    except ApiError as error:
        outcome = error.status_code

    assert outcome in ("JPEG", 413, 415, 422)
