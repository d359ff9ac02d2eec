"""Re-encodes an uploaded image as upright JPEG files that hold pixels and nothing else."""

from http import HTTPStatus
from io import BytesIO
from math import ceil
from typing import BinaryIO, NamedTuple

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from PIL.JpegImagePlugin import JpegImageFile

from tuvalle.errors import ApiError
from tuvalle.photos.storage import PhotoVariant

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIDE_PX = 2048
THUMBNAIL_SIDE_PX = 480
JPEG_QUALITY = 85
# A baseline JPEG is scaled down as it is decoded. Any other image is decoded at its full size.
MAX_BASELINE_JPEG_PIXELS = 52_000_000
MAX_OTHER_PIXELS = 13_000_000
# The WebP decoder holds several copies of the pixels.
MAX_WEBP_PIXELS = 5_000_000
# Lets a camera's 4000 px JPEG be decoded at half size, in a quarter of the memory. The 2% that is
# then missing from 2048 px is interpolated.
MIN_DRAFT_RATIO = 0.97


class EncodedPhoto(NamedTuple):
    width: int
    height: int
    jpegs: dict[PhotoVariant, bytes]


def get_max_pixels(image: Image.Image) -> int:
    if isinstance(image, JpegImageFile) and not image.info.get("progressive"):
        return MAX_BASELINE_JPEG_PIXELS
    return MAX_WEBP_PIXELS if image.format == "WEBP" else MAX_OTHER_PIXELS


def require_decodable_size(image: Image.Image) -> None:
    max_pixels = get_max_pixels(image)
    if image.width * image.height > max_pixels:
        raise Image.DecompressionBombError(
            f"{image.width}x{image.height} exceeds the limit of {max_pixels} pixels"
        )


def decode_upright(image: Image.Image) -> Image.Image:
    """Return a new RGB image within `MAX_SIDE_PX`, with white behind any transparency."""
    scale = min(1, MAX_SIDE_PX / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    image.draft(None, (ceil(size[0] * MIN_DRAFT_RATIO), ceil(size[1] * MIN_DRAFT_RATIO)))
    image.load()
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)

    if image.mode == "I;16":
        # Converting 16-bit grey clips its values instead of scaling them.
        image = image.point(lambda value: value / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    resized = (image if image.mode == mode else image.convert(mode)).resize(size)
    image.close()

    # Only pixels are pasted, so no EXIF, XMP, ICC profile or comment carries over.
    canvas = Image.new("RGB", size, "white")
    canvas.paste(resized, mask=resized if mode == "RGBA" else None)
    resized.close()
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(canvas, in_place=True)
    return canvas


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def encode_photo(file: BinaryIO) -> EncodedPhoto:
    """Raise a 413, 415 or 422 that says why `file` is not a usable image."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            require_decodable_size(image)
            upright = decode_upright(image)
    except UnidentifiedImageError:
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            "photo_unsupported",
            "file is not a JPEG, PNG or WebP image",
        ) from None
    except Image.DecompressionBombError as error:
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "photo_too_large", str(error)) from None
    # Pillow's decoders report malformed data with each of these.
    except (OSError, SyntaxError, ValueError):
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "photo_damaged", "file is truncated or corrupt"
        ) from None

    width, height = upright.size
    full_jpeg = encode_jpeg(upright)
    upright.thumbnail((THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX))
    jpegs = {PhotoVariant.FULL: full_jpeg, PhotoVariant.THUMBNAIL: encode_jpeg(upright)}
    return EncodedPhoto(width, height, jpegs)
