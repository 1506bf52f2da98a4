from django.urls import path

from doorstep.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
