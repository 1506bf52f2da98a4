from django.urls import path

from doorstep.clients.views import ClientDetailView, ClientListView

urlpatterns = [
    path("clients", ClientListView.as_view()),
    path("clients/<uuid:client_id>", ClientDetailView.as_view()),
]
