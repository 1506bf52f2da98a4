"""Magic link codes. A code has 256 random bits, so an unsalted hash cannot be reversed."""

import hashlib
import re
import secrets

CODE_PATTERN = re.compile(r"[0-9a-f]{64}")


def generate_code() -> str:
    # Hexadecimal, because mail clients drop a trailing "-" or "_" when they detect a link.
    return secrets.token_hex(32)


def hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
