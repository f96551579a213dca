"""Verifies an upload by decoding it. Only its pixels are encoded again, so no metadata is kept."""

import math
from concurrent.futures import ProcessPoolExecutor
from io import BytesIO
from multiprocessing import get_context
from threading import Lock

from PIL import Image, ImageOps, UnidentifiedImageError

from roostdesk.modules.photos import errors

MAX_MEGABYTES = 10
MAX_PHOTO_BYTES = MAX_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 50
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

# A decoded image takes up to 4 bytes a pixel, so a process decodes only one at a time.
_decoder_lock = Lock()


def convert_to_jpeg(content: bytes) -> bytes:
    """Return `content` as an upright JPEG that fits MAX_STORED_SIZE."""
    size_error = errors.PhotoTooLargeError(megabytes=MAX_MEGABYTES, megapixels=MAX_MEGAPIXELS)
    if len(content) > MAX_PHOTO_BYTES:
        raise size_error
    try:
        with _decoder_lock, Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise size_error
            if image.width * image.height > math.prod(MAX_STORED_SIZE):
                return _encode_in_child_process(content)
            return _encode_pixels(content)
    except Image.DecompressionBombError:
        raise size_error from None
    except UnidentifiedImageError:
        raise errors.UnsupportedPhotoFormatError from None
    # Pillow raises SyntaxError for a malformed PNG chunk or EXIF header.
    except (OSError, SyntaxError, ValueError):
        raise errors.CorruptPhotoError from None


def _encode_in_child_process(content: bytes) -> bytes:
    """Decoding MAX_MEGAPIXELS takes hundreds of megabytes, which a child releases when it exits."""
    with ProcessPoolExecutor(1, mp_context=get_context("spawn")) as executor:
        return executor.submit(_encode_pixels, content).result()


def _encode_pixels(content: bytes) -> bytes:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # With reducing_gap=1, the JPEG decoder scales a large image down while reading it.
        image.thumbnail(MAX_STORED_SIZE, reducing_gap=1)
        ImageOps.exif_transpose(image, in_place=True)
        upright_image = image.convert("RGB")
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
