"""Add the places table"""

import sqlalchemy as sa
from alembic import op

revision = "ea56209740c2"
down_revision = "9390725eb9c7"


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city_name", sa.Text(), nullable=True),
        sa.Column("region_name", sa.Text(), nullable=True),
        sa.Column("country_name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("radius_km", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("lat", "lng", name=op.f("pk_places")),
        info={"is_reference_data": True},
    )
    op.drop_index(op.f("ix_comments_spot_id_created_at_id"), table_name="comments")
    op.drop_table("comments")
    op.create_index(
        "ix_spots_cell_1",
        "spots",
        [sa.literal_column('"left"(geohash, 1)'), "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        "ix_spots_cell_2",
        "spots",
        [sa.literal_column('"left"(geohash, 2)'), "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        "ix_spots_cell_3",
        "spots",
        [sa.literal_column('"left"(geohash, 3)'), "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        "ix_spots_cell_4",
        "spots",
        [sa.literal_column('"left"(geohash, 4)'), "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        "ix_spots_cell_5",
        "spots",
        [sa.literal_column('"left"(geohash, 5)'), "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        "ix_spots_cell_6",
        "spots",
        [sa.literal_column('"left"(geohash, 6)'), "created_at", "id", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
