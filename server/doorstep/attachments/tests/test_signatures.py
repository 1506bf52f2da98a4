from doorstep.attachments.signatures import render_signature
from doorstep.attachments.tests.builders import decode_image

BLACK = 0
WHITE = 255


def test_signature_is_a_png_of_fixed_size():
    image = decode_image(render_signature([[{"x": 0.5, "y": 0.5}]]))

    assert (image.format, image.size) == ("PNG", (1000, 500))


def test_stroke_is_drawn_at_its_position_on_the_pad():
    image = decode_image(render_signature([[{"x": 0.1, "y": 0.2}, {"x": 0.9, "y": 0.2}]]))

    assert (image.getpixel((500, 100)), image.getpixel((500, 400))) == (BLACK, WHITE)


def test_single_point_is_a_dot():
    image = decode_image(render_signature([[{"x": 0.5, "y": 0.5}]]))

    assert image.getpixel((500, 250)) == BLACK


def test_separate_strokes_are_not_joined():
    image = decode_image(render_signature([[{"x": 0.1, "y": 0.5}], [{"x": 0.9, "y": 0.5}]]))

    assert image.getpixel((500, 250)) == WHITE
