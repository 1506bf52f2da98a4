from django.urls import include, path

urlpatterns = [
    path("", include("doorstep.core.urls")),
    path("", include("doorstep.accounts.urls")),
    path("", include("doorstep.clients.urls")),
    path("", include("doorstep.jobs.urls")),
    path("", include("doorstep.visits.urls")),
    path("", include("doorstep.attachments.urls")),
    path("", include("doorstep.messaging.urls")),
    path("", include("doorstep.reports.urls")),
    path("", include("doorstep.roster.urls")),
]

handler400 = "doorstep.core.error_handlers.handle_bad_request"
handler404 = "doorstep.core.error_handlers.handle_not_found"
handler500 = "doorstep.core.error_handlers.handle_server_error"
