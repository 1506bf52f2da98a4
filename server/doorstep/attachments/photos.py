from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from doorstep.attachments.errors import ImageTooLargeError, InvalidImageError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
MAX_STORED_EDGE_PX = 2048
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")


def normalize_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG without metadata, scaled to MAX_STORED_EDGE_PX."""
    if len(content) > MAX_PHOTO_BYTES:
        raise ImageTooLargeError(f"Image has {len(content)} bytes; the limit is {MAX_PHOTO_BYTES}.")
    try:
        photo = _decode_image(content)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"Image has more than {MAX_PHOTO_PIXELS} pixels.") from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        # Pillow's parsers have no common exception type for damaged input.
        raise InvalidImageError(
            f"Content is not a complete image in one of: {', '.join(ACCEPTED_FORMATS)}."
        ) from error

    output = BytesIO()
    photo.save(output, format="JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # Image.open reads only the header, so this check precedes any pixel allocation.
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        image.thumbnail((MAX_STORED_EDGE_PX, MAX_STORED_EDGE_PX))
        pixels = image.convert("RGBA")
        orientation = image.getexif().get(ExifTags.Base.Orientation)

    # A new image inherits no metadata, and gives transparent pixels a white background.
    photo = Image.new("RGB", pixels.size, "white")
    photo.paste(pixels, mask=pixels)
    # On the original, exif_transpose would re-encode every EXIF tag and raise on a damaged one.
    photo.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(photo)
