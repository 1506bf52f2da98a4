from django.urls import path

from doorstep.roster.views.reassignments import ReassignmentCandidateListView, ReassignmentListView
from doorstep.roster.views.series import (
    FollowingJobsCancellationView,
    FollowingJobsView,
    SeriesConflictDismissalView,
    SeriesConflictListView,
    SeriesDetailView,
    SeriesListView,
)

urlpatterns = [
    path("series", SeriesListView.as_view()),
    path("series/<uuid:id>", SeriesDetailView.as_view()),
    path("jobs/<uuid:id>/following", FollowingJobsView.as_view()),
    path("jobs/<uuid:id>/following/cancel", FollowingJobsCancellationView.as_view()),
    path("series-conflicts", SeriesConflictListView.as_view()),
    path("series-conflicts/<uuid:id>/dismiss", SeriesConflictDismissalView.as_view()),
    path("reassignment-candidates", ReassignmentCandidateListView.as_view()),
    path("reassignments", ReassignmentListView.as_view()),
]
