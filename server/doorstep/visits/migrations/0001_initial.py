import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
import pgtrigger.compiler
import pgtrigger.migrations
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("clients", "0001_initial"),
        ("jobs", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Attachment",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "kind",
                    models.CharField(choices=[("photo", "Photo"), ("signature", "Signature")]),
                ),
                ("file", models.FileField(max_length=255, upload_to="")),
                ("signer_name", models.CharField(blank=True, max_length=120)),
                ("occurred_at", models.DateTimeField()),
                ("recorded_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "author",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="attachments",
                        to="jobs.job",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="TaskResult",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "result",
                    models.CharField(
                        choices=[("pending", "Pending"), ("done", "Done"), ("not_done", "Not Done")]
                    ),
                ),
                ("not_done_reason", models.CharField(max_length=500, null=True)),
                ("occurred_at", models.DateTimeField()),
                ("recorded_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "author",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="jobs.job",
                    ),
                ),
                (
                    "task",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="results",
                        to="jobs.task",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Visit",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "attendance_status",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("checked_in", "Checked In"),
                            ("checked_out", "Checked Out"),
                        ]
                    ),
                ),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("verified", "Verified"),
                            ("open", "Open"),
                            ("pending", "Pending"),
                            ("queried", "Queried"),
                            ("voided", "Voided"),
                        ]
                    ),
                ),
                ("started_at", models.DateTimeField(null=True)),
                ("ended_at", models.DateTimeField(null=True)),
                ("minutes", models.PositiveIntegerField()),
                ("is_corrected", models.BooleanField()),
                (
                    "job",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="jobs.job",
                    ),
                ),
                (
                    "org",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
                (
                    "worker",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="VisitEvent",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[("check_in", "Check In"), ("check_out", "Check Out")]
                    ),
                ),
                ("occurred_at", models.DateTimeField()),
                ("recorded_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("device_sent_at", models.DateTimeField(null=True)),
                ("lat", models.FloatField(null=True)),
                ("lng", models.FloatField(null=True)),
                ("accuracy_m", models.FloatField(null=True)),
                ("is_mock_location", models.BooleanField(default=False)),
                ("auto", models.BooleanField(default=False)),
                (
                    "exception_reason",
                    models.CharField(
                        choices=[
                            ("wrong_address", "Wrong Address"),
                            ("client_elsewhere", "Client Elsewhere"),
                            ("gps_poor", "Gps Poor"),
                            ("no_permission", "No Permission"),
                            ("other", "Other"),
                        ],
                        null=True,
                    ),
                ),
                ("exception_text", models.CharField(max_length=500, null=True)),
                ("client_address", models.TextField()),
                ("client_lat", models.FloatField(null=True)),
                ("client_lng", models.FloatField(null=True)),
                ("client_geofence_m", models.PositiveSmallIntegerField()),
                ("distance_m", models.FloatField(null=True)),
                ("within_fence", models.BooleanField(default=False)),
                (
                    "review_flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("outside_fence", "Outside Fence"),
                                ("no_fix", "No Fix"),
                                ("poor_accuracy", "Poor Accuracy"),
                                ("client_not_geocoded", "Client Not Geocoded"),
                                ("mock_location", "Mock Location"),
                                ("clock_skew", "Clock Skew"),
                                ("outside_time_window", "Outside Time Window"),
                                ("job_status_final", "Job Status Final"),
                                ("job_reassigned", "Job Reassigned"),
                                ("out_of_sequence", "Out Of Sequence"),
                            ]
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "review",
                    models.CharField(
                        choices=[
                            ("none", "None"),
                            ("pending", "Pending"),
                            ("accepted", "Accepted"),
                            ("queried", "Queried"),
                        ],
                        default="none",
                    ),
                ),
                ("review_comment", models.CharField(max_length=1000, null=True)),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="events",
                        to="jobs.job",
                    ),
                ),
                (
                    "org",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
                (
                    "worker",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="VisitNote",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("body", models.CharField(max_length=2000)),
                ("occurred_at", models.DateTimeField()),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "concern",
                    models.CharField(
                        choices=[("general", "General"), ("no_answer", "No Answer")], null=True
                    ),
                ),
                ("corrected_start", models.DateTimeField(null=True)),
                ("corrected_end", models.DateTimeField(null=True)),
                (
                    "correction_reason",
                    models.CharField(
                        choices=[
                            ("forgot_check_in", "Forgot Check In"),
                            ("forgot_check_out", "Forgot Check Out"),
                            ("device_problem", "Device Problem"),
                            ("wrong_time", "Wrong Time"),
                            ("other", "Other"),
                            ("visit_did_not_happen", "Visit Did Not Happen"),
                        ],
                        null=True,
                    ),
                ),
                (
                    "author",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "client",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="clients.client",
                    ),
                ),
                (
                    "corrected_worker",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="notes",
                        to="jobs.job",
                    ),
                ),
                (
                    "org",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
                (
                    "resolves_note",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="resolutions",
                        to="visits.visitnote",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="attachment",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_delete",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot delete rows from % table', TG_TABLE_NAME;",
                    hash="c165d1dbc6bdb00878cbbe7d426a602f75371953",
                    operation="DELETE",
                    pgid="pgtrigger_protect_delete_42717",
                    table="visits_attachment",
                    when="BEFORE",
                ),
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="attachment",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_update",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot update rows from % table', TG_TABLE_NAME;",
                    hash="99acfbd7a2658400674e822b4d560775cb36bbb9",
                    operation="UPDATE",
                    pgid="pgtrigger_protect_update_bddd1",
                    table="visits_attachment",
                    when="BEFORE",
                ),
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="taskresult",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_delete",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot delete rows from % table', TG_TABLE_NAME;",
                    hash="a287169d8b9cbc5b67d10450511fdc1319b750b8",
                    operation="DELETE",
                    pgid="pgtrigger_protect_delete_ef083",
                    table="visits_taskresult",
                    when="BEFORE",
                ),
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="taskresult",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_update",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot update rows from % table', TG_TABLE_NAME;",
                    hash="29e2a33a84357c581b595f7f4f9cea425c95d867",
                    operation="UPDATE",
                    pgid="pgtrigger_protect_update_f2090",
                    table="visits_taskresult",
                    when="BEFORE",
                ),
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                condition=models.Q(("attendance_status", "checked_in")),
                fields=["org", "worker"],
                name="visit_open",
            ),
        ),
        migrations.AddConstraint(
            model_name="visit",
            constraint=models.UniqueConstraint(
                fields=("job", "worker"), name="visit_unique_job_worker"
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="visit",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_delete",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot delete rows from % table', TG_TABLE_NAME;",
                    hash="103d7c331083f5128c3389718169e779d3be0569",
                    operation="DELETE",
                    pgid="pgtrigger_protect_delete_5a8be",
                    table="visits_visit",
                    when="BEFORE",
                ),
            ),
        ),
        migrations.AddIndex(
            model_name="visitevent",
            index=models.Index(
                condition=models.Q(("review", "none"), _negated=True),
                fields=["org", "review", "-occurred_at"],
                name="event_flagged",
            ),
        ),
        migrations.AddIndex(
            model_name="visitevent",
            index=models.Index(
                condition=models.Q(("review__in", ("pending", "queried"))),
                fields=["job"],
                name="event_unresolved",
            ),
        ),
        migrations.AddConstraint(
            model_name="visitevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("lat", None), ("lng", None)),
                    models.Q(("lat__isnull", False), ("lng__isnull", False)),
                    _connector="OR",
                ),
                name="event_fix_complete",
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="visitevent",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_delete",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot delete rows from % table', TG_TABLE_NAME;",
                    hash="a140566998a22866021b1afa5c3bf5434613849f",
                    operation="DELETE",
                    pgid="pgtrigger_protect_delete_18824",
                    table="visits_visitevent",
                    when="BEFORE",
                ),
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="visitevent",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_update",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    condition='WHEN (OLD."id" IS DISTINCT FROM (NEW."id") OR OLD."org_id" IS DISTINCT FROM (NEW."org_id") OR OLD."job_id" IS DISTINCT FROM (NEW."job_id") OR OLD."worker_id" IS DISTINCT FROM (NEW."worker_id") OR OLD."kind" IS DISTINCT FROM (NEW."kind") OR OLD."occurred_at" IS DISTINCT FROM (NEW."occurred_at") OR OLD."recorded_at" IS DISTINCT FROM (NEW."recorded_at") OR OLD."device_sent_at" IS DISTINCT FROM (NEW."device_sent_at") OR OLD."lat" IS DISTINCT FROM (NEW."lat") OR OLD."lng" IS DISTINCT FROM (NEW."lng") OR OLD."accuracy_m" IS DISTINCT FROM (NEW."accuracy_m") OR OLD."is_mock_location" IS DISTINCT FROM (NEW."is_mock_location") OR OLD."auto" IS DISTINCT FROM (NEW."auto") OR OLD."exception_reason" IS DISTINCT FROM (NEW."exception_reason") OR OLD."exception_text" IS DISTINCT FROM (NEW."exception_text") OR OLD."client_address" IS DISTINCT FROM (NEW."client_address") OR OLD."client_lat" IS DISTINCT FROM (NEW."client_lat") OR OLD."client_lng" IS DISTINCT FROM (NEW."client_lng") OR OLD."client_geofence_m" IS DISTINCT FROM (NEW."client_geofence_m") OR OLD."distance_m" IS DISTINCT FROM (NEW."distance_m") OR OLD."within_fence" IS DISTINCT FROM (NEW."within_fence") OR OLD."review_flags" IS DISTINCT FROM (NEW."review_flags"))',
                    func="RAISE EXCEPTION 'pgtrigger: Cannot update rows from % table', TG_TABLE_NAME;",
                    hash="836ff404748929a7fc7677a7db4c753c79e41276",
                    operation="UPDATE",
                    pgid="pgtrigger_protect_update_2bbd6",
                    table="visits_visitevent",
                    when="BEFORE",
                ),
            ),
        ),
        migrations.AddIndex(
            model_name="visitnote",
            index=models.Index(fields=["client", "-occurred_at"], name="note_client_occurred"),
        ),
        migrations.AddIndex(
            model_name="visitnote",
            index=models.Index(
                condition=models.Q(("concern__isnull", False)),
                fields=["org", "-occurred_at"],
                name="note_concern",
            ),
        ),
        migrations.AddConstraint(
            model_name="visitnote",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("corrected_worker", None), ("correction_reason", None)),
                    models.Q(
                        ("corrected_worker__isnull", False), ("correction_reason__isnull", False)
                    ),
                    _connector="OR",
                ),
                name="note_correction_has_worker",
            ),
        ),
        migrations.AddConstraint(
            model_name="visitnote",
            constraint=models.CheckConstraint(
                condition=models.Q(("corrected_end__gt", models.F("corrected_start"))),
                name="note_correction_ordered",
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="visitnote",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_delete",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot delete rows from % table', TG_TABLE_NAME;",
                    hash="061d5abb45c87cc20be78473f09db8a79fe7d432",
                    operation="DELETE",
                    pgid="pgtrigger_protect_delete_5f88e",
                    table="visits_visitnote",
                    when="BEFORE",
                ),
            ),
        ),
        pgtrigger.migrations.AddTrigger(
            model_name="visitnote",
            trigger=pgtrigger.compiler.Trigger(
                name="protect_update",
                sql=pgtrigger.compiler.UpsertTriggerSql(
                    func="RAISE EXCEPTION 'pgtrigger: Cannot update rows from % table', TG_TABLE_NAME;",
                    hash="d31a82fc37e6918b187a219b1a9775b679fad330",
                    operation="UPDATE",
                    pgid="pgtrigger_protect_update_ccc79",
                    table="visits_visitnote",
                    when="BEFORE",
                ),
            ),
        ),
    ]
