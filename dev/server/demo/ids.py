from uuid import NAMESPACE_URL, UUID, uuid5


def derive_id(*key_parts: object) -> UUID:
    """Return the same id for the same `key_parts`, so that a later run finds its own rows."""
    return uuid5(NAMESPACE_URL, "/".join(["doorstep://demo", *map(str, key_parts)]))
