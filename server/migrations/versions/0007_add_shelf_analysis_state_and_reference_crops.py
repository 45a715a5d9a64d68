"""Add shelf analysis state and reference crops."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "1d7bd0b202f7"
down_revision = "d5f96cb01292"


def upgrade() -> None:
    op.add_column(
        "detections",
        sa.Column("is_confirmed", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "detections",
        sa.Column(
            "facing_boxes",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
    )
    op.add_column("detections", sa.Column("look_alike_group", sa.SmallInteger(), nullable=True))
    op.add_column(
        "product_references", sa.Column("brand", sa.Text(), server_default="", nullable=False)
    )
    op.add_column("product_references", sa.Column("detection_id", sa.Uuid(), nullable=True))
    op.add_column("product_references", sa.Column("embedding_version", sa.Text(), nullable=True))
    op.alter_column("product_references", "product_id", existing_type=sa.UUID(), nullable=True)
    op.create_index(
        op.f("ix_product_references_detection_id"),
        "product_references",
        ["detection_id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_product_references_detection_id"),
        "product_references",
        "detections",
        ["detection_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column(
        "shelf_photos", sa.Column("width", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "shelf_photos", sa.Column("height", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column("shelf_photos", sa.Column("queued_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "shelf_photos",
        sa.Column("attempt_count", sa.SmallInteger(), server_default="0", nullable=False),
    )
    op.create_index(
        op.f("ix_shelf_photos_queued_at"),
        "shelf_photos",
        ["queued_at"],
        unique=False,
        postgresql_where=sa.text("status = 'analysing'"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_shelf_photos_queued_at"),
        table_name="shelf_photos",
        postgresql_where=sa.text("status = 'analysing'"),
    )
    op.drop_column("shelf_photos", "attempt_count")
    op.drop_column("shelf_photos", "queued_at")
    op.drop_column("shelf_photos", "height")
    op.drop_column("shelf_photos", "width")
    op.drop_constraint(
        op.f("fk_product_references_detection_id"), "product_references", type_="foreignkey"
    )
    op.drop_index(op.f("ix_product_references_detection_id"), table_name="product_references")
    op.alter_column("product_references", "product_id", existing_type=sa.UUID(), nullable=False)
    op.drop_column("product_references", "embedding_version")
    op.drop_column("product_references", "detection_id")
    op.drop_column("product_references", "brand")
    op.drop_column("detections", "look_alike_group")
    op.drop_column("detections", "facing_boxes")
    op.drop_column("detections", "is_confirmed")
