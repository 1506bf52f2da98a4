from django.urls import path

from doorstep.attachments.views import AttachmentDetailView, PhotoListView, SignatureListView

urlpatterns = [
    path("photos", PhotoListView.as_view()),
    path("signatures", SignatureListView.as_view()),
    path("attachments/<uuid:id>", AttachmentDetailView.as_view()),
]
