from base64 import b64encode
from io import BytesIO
from uuid import uuid4

from django.utils import timezone
from PIL import Image


def encode_image(image=None, image_format="JPEG", **save_options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "green")).save(output, image_format, **save_options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_photo_payload(job, content=None, **fields):
    return {
        "id": uuid4(),
        "job_id": job.id,
        "occurred_at": timezone.now(),
        "content_base64": b64encode(content or encode_image()).decode(),
        **fields,
    }


def build_signature_payload(job, **fields):
    return {
        "id": uuid4(),
        "job_id": job.id,
        "occurred_at": timezone.now(),
        "signer_name": "Margaret Chen",
        "strokes": [[{"x": 0.1, "y": 0.5}, {"x": 0.9, "y": 0.5}]],
        **fields,
    }
