from django.urls import path

from doorstep.visits.views import concerns, exceptions, writes

urlpatterns = [
    path("events", writes.EventListView.as_view()),
    path("task-results", writes.TaskResultListView.as_view()),
    path("notes", writes.NoteListView.as_view()),
    path("corrections", writes.CorrectionListView.as_view()),
    path("events/<uuid:id>/review", exceptions.EventReviewView.as_view()),
    path("exceptions", exceptions.ExceptionListView.as_view()),
    path("exceptions/counts", exceptions.ExceptionCountsView.as_view()),
    path("exceptions/accept", exceptions.ExceptionAcceptanceView.as_view()),
    path("concerns", concerns.ConcernListView.as_view()),
    path("concerns/<uuid:id>/resolve", concerns.ConcernResolutionView.as_view()),
]
