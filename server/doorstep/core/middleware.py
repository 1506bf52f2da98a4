from collections.abc import Awaitable, Callable

from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import async_only_middleware

Handler = Callable[[HttpRequest], Awaitable[HttpResponseBase]]


# Under ASGI, synchronous middleware costs two thread switches per request.
@async_only_middleware
def add_privacy_headers(get_response: Handler) -> Handler:
    async def handle_request(request: HttpRequest) -> HttpResponseBase:
        response = await get_response(request)
        # A phone's HTTP cache is not encrypted and outlives sign-out.
        response["Cache-Control"] = "no-store"
        response["X-Frame-Options"] = "DENY"
        return response

    return handle_request
