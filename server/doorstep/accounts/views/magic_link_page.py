from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views import View

from doorstep.accounts.codes import CODE_PATTERN


class MagicLinkPageView(View):
    """Passes a mailed code to the app. It reads no data, because mail scanners follow links."""

    def get(self, request: HttpRequest) -> HttpResponse:
        code = request.GET.get("code", "")
        context = {"code": code if CODE_PATTERN.fullmatch(code) else None}
        response = render(request, "accounts/magic_link_page.html", context)
        response["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
        return response
