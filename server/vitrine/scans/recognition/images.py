"""Image arrays and the conversions that recognition needs."""

import cv2
import numpy as np
from numpy.typing import NDArray

# Height x width x 3 in RGB order, or height x width for a grayscale image.
Pixels = NDArray[np.uint8]


def resize_long_side(image: Pixels, long_side: int) -> Pixels:
    """Scale `image` so that its longer side measures `long_side` pixels."""
    height, width = image.shape[:2]
    scale = long_side / max(height, width)
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, size, interpolation=interpolation), np.uint8)


def convert_to_grayscale(image: Pixels) -> Pixels:
    return np.asarray(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), np.uint8)


def encode_jpeg(image: Pixels, quality: int) -> bytes:
    bgr_image = cv2.cvtColor(image, cv2.COLOR_RGB2BGR)
    return cv2.imencode(".jpg", bgr_image, [cv2.IMWRITE_JPEG_QUALITY, quality])[1].tobytes()


def decode_image(content: bytes) -> Pixels:
    """Decode trusted `content`. Uploads are validated and re-encoded before they get here."""
    image = cv2.imdecode(np.frombuffer(content, np.uint8), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise ValueError(f"content ({len(content)} bytes) is not a decodable image")
    return np.asarray(image, np.uint8)
