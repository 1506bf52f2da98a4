import pytest
from PIL import ExifTags, Image

from doorstep.attachments.errors import ImageTooLargeError, InvalidImageError
from doorstep.attachments.photos import MAX_PHOTO_BYTES, normalize_photo
from doorstep.attachments.tests.builders import decode_image, encode_image

ROTATE_90_CLOCKWISE = 6


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("JPEG", "L"),
        ("PNG", "P"),
        ("PNG", "1"),
        ("PNG", "I;16"),
        ("WEBP", "RGBA"),
    ],
)
def test_accepted_formats_become_rgb_jpeg(image_format, mode):
    photo = decode_image(normalize_photo(encode_image(Image.new(mode, (40, 30)), image_format)))

    assert (photo.format, photo.mode, photo.size) == ("JPEG", "RGB", (40, 30))


def test_large_photo_is_scaled_down():
    content = encode_image(Image.new("RGB", (4000, 3000)))

    assert decode_image(normalize_photo(content)).size == (2048, 1536)


def test_orientation_is_applied_to_the_pixels():
    image = Image.new("L", (40, 20), "black")
    image.paste("white", (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    photo = decode_image(normalize_photo(encode_image(image, exif=exif))).convert("L")

    assert photo.size == (20, 40)
    assert photo.getpixel((10, 5)) > 250
    assert photo.getpixel((10, 35)) < 5


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (33.0, 51.0, 36.0)}
    content = encode_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")

    stored_content = normalize_photo(content)

    assert b"private" not in stored_content
    assert not decode_image(stored_content).getexif()


def test_photo_with_a_damaged_exif_tag_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Artist] = "not a number"
    damaged_exif = exif.tobytes().replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    assert decode_image(normalize_photo(encode_image(exif=damaged_exif))).size == (30, 40)


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_image(normalize_photo(content)).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(image_format="TIFF"), id="tiff"),
        pytest.param(encode_image(Image.effect_noise((200, 200), 50))[:2000], id="truncated jpeg"),
        pytest.param(
            encode_image(Image.effect_noise((200, 200), 50), "PNG")[:2000], id="truncated png"
        ),
    ],
)
def test_other_content_is_rejected(content):
    with pytest.raises(InvalidImageError):
        normalize_photo(content)


def test_content_over_the_byte_limit_is_rejected():
    with pytest.raises(ImageTooLargeError):
        normalize_photo(encode_image().ljust(MAX_PHOTO_BYTES + 1))


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_image_over_the_pixel_limit_is_rejected(size):
    with pytest.raises(ImageTooLargeError):
        normalize_photo(encode_image(Image.new("1", size), "PNG"))
