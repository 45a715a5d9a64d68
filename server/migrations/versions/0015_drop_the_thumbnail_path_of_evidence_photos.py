"""Drop the thumbnail path of evidence photos, which follows from the image path"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.drop_column("evidence_photos", "thumbnail_path")


def downgrade() -> None:
    op.add_column(
        "evidence_photos", sa.Column("thumbnail_path", sa.Text(), server_default="", nullable=False)
    )
