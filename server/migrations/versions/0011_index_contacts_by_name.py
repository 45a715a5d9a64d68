"""Index contacts by name"""

from alembic import op

revision = "5c2e91d7a4b3"
down_revision = "820e45cff098"


def upgrade() -> None:
    op.create_index(op.f("ix_contacts_org_id_name_id"), "contacts", ["org_id", "name", "id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_contacts_org_id_name_id"), table_name="contacts")
