-- Run as doorstep_owner, with `psql --single-transaction`, after every migration.
-- Triggers already refuse deletions and edits of the visit record, but a session can opt out of
-- them. It cannot opt out of privileges.

REVOKE ALL ON ALL TABLES IN SCHEMA public FROM doorstep_app;
GRANT SELECT, INSERT, UPDATE ON ALL TABLES IN SCHEMA public TO doorstep_app;
GRANT DELETE ON accounts_throttleentry TO doorstep_app;
REVOKE INSERT, UPDATE ON django_migrations FROM doorstep_app;

REVOKE UPDATE ON
    audit_auditentry,
    messaging_message,
    visits_attachment,
    visits_taskresult,
    visits_visitevent,
    visits_visitnote
FROM doorstep_app;
GRANT UPDATE (review, review_comment) ON visits_visitevent TO doorstep_app;
