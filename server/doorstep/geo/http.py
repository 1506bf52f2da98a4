from collections.abc import Mapping

import httpx


def fetch_response(
    url: str, params: Mapping[str, str | int], *, timeout_s: float, error_class: type[Exception]
) -> httpx.Response:
    """Return the successful reply to a GET request, or raise `error_class`."""
    try:
        response = httpx.get(
            url, params=params, headers={"User-Agent": "Doorstep"}, timeout=timeout_s
        )
    except httpx.RequestError as error:
        # `from None` keeps the URL, which holds an address or a position, out of tracebacks.
        raise error_class(f"The request raised {type(error).__name__}.") from None
    if not response.is_success:
        raise error_class(f"The service returned HTTP {response.status_code}.")
    return response
