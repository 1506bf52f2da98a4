import math
from io import BytesIO

from PIL import Image, ImageDraw

from dev.server.demo.job_script import JobScript
from doorstep.attachments.services import record_photo, record_signature
from doorstep.attachments.signatures import Point

PHOTO_WIDTH = 1600
PHOTO_HEIGHT = 1200
SHADOW_COLOUR = "#96693f"
LID_COLOURS = ["#e57f73", "#f0a95c", "#ecd05f", "#7fc383", "#6db5d9", "#8b93dc", "#c18bd0"]


def attach_photos_and_signature(script: JobScript, minute: int) -> None:
    with script.set_clock(minute):
        for image in (draw_breakfast(), draw_pill_organiser()):
            content = BytesIO()
            # Halving the size smooths the edges, which ImageDraw does not anti-alias.
            image.reduce(2).save(content, "JPEG", quality=92)
            record_photo(content=content.getvalue(), **script.build_write_arguments(minute))
        record_signature(
            signer_name=script.job.client.name,
            strokes=build_signature_strokes(),
            **script.build_write_arguments(minute),
        )


def draw_breakfast() -> Image.Image:
    image, draw = _draw_table()
    draw.circle((675, 645), 430, SHADOW_COLOUR)
    draw.circle((660, 620), 430, "#fbfaf6", outline="#5b86b5", width=14)
    draw.circle((660, 620), 340, "#f1efe8")
    draw.rounded_rectangle((400, 400, 730, 740), 70, "#e9c183", outline="#a96a2c", width=20)
    draw.ellipse((450, 450, 710, 680), "#ffffff")
    draw.circle((585, 560), 58, "#f6b21b")
    for centre in ((830, 520), (860, 660)):
        draw.circle(centre, 66, "#ee7059", outline="#cf3b2b", width=14)
    for x, y in ((560, 790), (650, 815), (700, 760)):
        draw.ellipse((x, y, x + 140, y + 80), "#5a9e4b", outline="#3f7d37", width=6)
    draw.circle((1322, 358), 190, SHADOW_COLOUR)
    draw.circle((1310, 340), 190, "#fbfaf6", outline="#5b86b5", width=10)
    draw.rounded_rectangle((1400, 315, 1530, 365), 25, "#e4e1d8")
    draw.circle((1310, 340), 125, "#7a4a26", outline="#e4e1d8", width=20)
    draw.rounded_rectangle((1180, 620, 1220, 1080), 20, "#d5d9dd")
    return image


def draw_pill_organiser() -> Image.Image:
    image, draw = _draw_table()
    draw.rounded_rectangle((105, 425, 1525, 825), 50, SHADOW_COLOUR)
    draw.rounded_rectangle((90, 400, 1510, 800), 50, "#f4f6f8")
    for index, (initial, colour) in enumerate(zip("MTWTFSS", LID_COLOURS, strict=True)):
        left = 118 + index * 197
        draw.rounded_rectangle((left, 430, left + 182, 770), 28, colour)
        draw.text((left + 91, 530), initial, "#ffffff", anchor="mm", font_size=120)
        draw.circle((left + 58, 680), 26, "#ffffff")
        draw.rounded_rectangle((left + 104, 640, left + 144, 730), 20, "#fff1c9")
    return image


def build_signature_strokes() -> list[list[Point]]:
    loops = []
    for step in range(200):
        progress = step / 200
        angle = progress * 15 * math.pi
        height = (0.07 + 0.2 * math.cos(progress * 1.9 * math.pi) ** 6) * math.cos(angle)
        x = 0.14 + 0.7 * progress + 0.03 * math.sin(angle) - 0.12 * height
        loops.append(Point(x=x, y=0.48 + height))
    return [loops, [Point(x=0.2, y=0.84), Point(x=0.55, y=0.79), Point(x=0.88, y=0.78)]]


def _draw_table() -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGB", (PHOTO_WIDTH, PHOTO_HEIGHT), "#bd8b5a")
    draw = ImageDraw.Draw(image)
    for y in range(140, PHOTO_HEIGHT, 230):
        draw.line((0, y, PHOTO_WIDTH, y), "#a87848", width=6)
    return image, draw
