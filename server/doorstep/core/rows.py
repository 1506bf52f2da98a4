"""Types for the rows of a `values()` queryset."""

from collections.abc import Mapping
from typing import Any

Row = dict[str, Any]
ReadOnlyRow = Mapping[str, Any]
