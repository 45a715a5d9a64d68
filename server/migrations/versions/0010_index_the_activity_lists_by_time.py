"""Index the activity lists by time"""

from alembic import op

revision = "820e45cff098"
down_revision = "1bd648dd4595"


def upgrade() -> None:
    op.create_index(op.f("ix_notes_org_id_created_at"), "notes", ["org_id", "created_at"])
    op.create_index(
        op.f("ix_objective_executions_org_id_executed_at"),
        "objective_executions",
        ["org_id", "executed_at"],
    )
    op.create_index(
        op.f("ix_survey_responses_org_id_submitted_at"),
        "survey_responses",
        ["org_id", "submitted_at"],
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_survey_responses_org_id_submitted_at"), table_name="survey_responses")
    op.drop_index(
        op.f("ix_objective_executions_org_id_executed_at"), table_name="objective_executions"
    )
    op.drop_index(op.f("ix_notes_org_id_created_at"), table_name="notes")
