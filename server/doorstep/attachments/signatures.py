from io import BytesIO
from typing import TypedDict

from PIL import Image, ImageDraw

SIGNATURE_WIDTH_PX = 1000
SIGNATURE_HEIGHT_PX = 500
STROKE_WIDTH_PX = 6
# ImageDraw does not anti-alias, so strokes are drawn at a larger scale and then reduced.
SUPERSAMPLING_FACTOR = 3


class Point(TypedDict):
    """A position on the signature pad, as fractions (0 to 1) of its width and height."""

    x: float
    y: float


def render_signature(strokes: list[list[Point]]) -> bytes:
    """Return a PNG of `strokes` in black on white. A stroke with one point is a dot."""
    width_px = SIGNATURE_WIDTH_PX * SUPERSAMPLING_FACTOR
    height_px = SIGNATURE_HEIGHT_PX * SUPERSAMPLING_FACTOR
    stroke_width_px = STROKE_WIDTH_PX * SUPERSAMPLING_FACTOR
    image = Image.new("L", (width_px, height_px), "white")
    canvas = ImageDraw.Draw(image)
    for stroke in strokes:
        pixels = [(point["x"] * width_px, point["y"] * height_px) for point in stroke]
        canvas.line(pixels, fill="black", width=stroke_width_px)
        # A disc at each vertex gives round joins and caps.
        for pixel in pixels:
            canvas.circle(pixel, radius=stroke_width_px / 2, fill="black")
    output = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, format="PNG")
    return output.getvalue()
