from django.urls import path

from doorstep.accounts.views import auth, magic_link_page, me, workers

urlpatterns = [
    path("auth/login", auth.LoginView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("auth/magic-link", auth.MagicLinkView.as_view()),
    path("auth/magic-link/verify", auth.MagicLinkVerifyView.as_view()),
    path("magic-link", magic_link_page.MagicLinkPageView.as_view()),
    path("me", me.MeView.as_view()),
    path("me/password", me.PasswordView.as_view()),
    path("workers", workers.WorkerListView.as_view()),
    path("workers/<uuid:worker_id>", workers.WorkerDetailView.as_view()),
    path("workers/<uuid:worker_id>/invitation", workers.InvitationView.as_view()),
]
