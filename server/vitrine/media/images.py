"""Decodes untrusted images and encodes clean JPEG files, without EXIF or GPS data."""

from io import BytesIO
from math import ceil

from PIL import Image, ImageOps

from vitrine.core.errors import InvalidInputError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
JPEG_QUALITY = 84
DRAFT_OVERSAMPLING = 2


def decode_image(content: bytes, max_side: int) -> Image.Image:
    """Return the upright RGB image, reduced to fit in `max_side` pixels."""
    too_large_error = TooLargeError(
        "image_too_large", f"an image is limited to {MAX_MEGAPIXELS} megapixels"
    )
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise too_large_error
        # A large JPEG decodes at a fraction of its size. `thumbnail` alone goes by the short side.
        scale = DRAFT_OVERSAMPLING * max_side / max(image.size)
        image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
        image.thumbnail((max_side, max_side))
        image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        detail = f"the file is not a valid {', '.join(ACCEPTED_FORMATS)} image"
        raise InvalidInputError("invalid_image", detail) from error
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    return opaque_image


def encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_side, max_side))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
