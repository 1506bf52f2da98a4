from django.urls import path

from doorstep.reports.views.exports import ExportFileView, ExportListView
from doorstep.reports.views.timesheets import TimesheetListView, TimesheetVisitListView

urlpatterns = [
    path("timesheets", TimesheetListView.as_view()),
    path("timesheets/<uuid:worker_id>", TimesheetVisitListView.as_view()),
    path("exports", ExportListView.as_view()),
    path("exports/visits.csv", ExportFileView.as_view(), name="export-file"),
]
