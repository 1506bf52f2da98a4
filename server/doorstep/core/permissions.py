from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView


class IsCoordinator(BasePermission):
    message = "This operation requires the coordinator role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.user.is_authenticated and request.user.is_coordinator


class IsCoordinatorOrReadOnly(IsCoordinator):
    def has_permission(self, request: Request, view: APIView) -> bool:
        if request.method in ("GET", "HEAD"):
            return request.user.is_authenticated
        return super().has_permission(request, view)
