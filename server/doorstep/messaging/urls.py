from django.urls import path

from doorstep.messaging import views

urlpatterns = [
    path("messages", views.MessageListView.as_view()),
    path("threads", views.ThreadListView.as_view()),
    path("threads/unread", views.UnreadCountView.as_view()),
    path("threads/<uuid:worker_id>/read", views.ReadMarkerView.as_view()),
]
