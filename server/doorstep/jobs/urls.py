from django.urls import path

from doorstep.jobs.views.jobs import JobCancellationView, JobDetailView, JobHistoryView, JobListView
from doorstep.jobs.views.route import JobRouteView
from doorstep.jobs.views.summaries import JobSummaryListView
from doorstep.jobs.views.unfinished import UnfinishedJobsCancellationView, UnfinishedJobsView

urlpatterns = [
    path("jobs", JobListView.as_view()),
    path("jobs/<uuid:id>", JobDetailView.as_view()),
    path("jobs/<uuid:id>/cancel", JobCancellationView.as_view()),
    path("jobs/<uuid:id>/history", JobHistoryView.as_view()),
    path("jobs/<uuid:id>/route", JobRouteView.as_view()),
    path("job-summaries", JobSummaryListView.as_view()),
    path("unfinished-jobs", UnfinishedJobsView.as_view()),
    path("unfinished-jobs/cancel", UnfinishedJobsCancellationView.as_view()),
]
