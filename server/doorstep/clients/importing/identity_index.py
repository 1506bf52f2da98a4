import re
import unicodedata
from collections.abc import Mapping
from typing import Any, Generic, TypeVar

# Spreadsheets replace quotes and hyphens with the typographic ones in U+2010 to U+201F.
WORD_PATTERN = re.compile(r"""[^\s,.'"\u2010-\u201f-]+""")

Reference = TypeVar("Reference")


class IdentityIndex(Generic[Reference]):
    """Finds the entry that describes the same client as a set of field values.

    Two clients with an `external_id` each are compared by it, and others by name and address.
    """

    def __init__(self) -> None:
        self._by_external_id: dict[str, Reference] = {}
        self._by_name_and_address: dict[tuple[str, str], dict[str, Reference]] = {}

    def add_entry(self, values: Mapping[str, Any], reference: Reference) -> None:
        external_id = values.get("external_id", "")
        if external_id:
            self._by_external_id.setdefault(external_id, reference)
        entries = self._by_name_and_address.setdefault(_build_key(values), {})
        entries.setdefault(external_id, reference)

    def consume_match(self, values: Mapping[str, Any]) -> Reference | None:
        """Return the matching entry. One without an `external_id` matches only one such id."""
        entries = self._by_name_and_address.get(_build_key(values), {})
        external_id = values.get("external_id")
        if not external_id:
            return next(iter(entries.values()), None)
        if external_id in self._by_external_id:
            return self._by_external_id[external_id]
        return entries.pop("", None)


def _build_key(values: Mapping[str, Any]) -> tuple[str, str]:
    return _normalize_text(values["name"]), _normalize_text(values["address"])


def _normalize_text(text: str) -> str:
    return " ".join(WORD_PATTERN.findall(unicodedata.normalize("NFKC", text).casefold()))
