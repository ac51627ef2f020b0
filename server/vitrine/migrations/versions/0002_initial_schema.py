"""Initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "catalog_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("catalog_words_pkey")),
    )
    op.create_index(
        op.f("catalog_words_word_index"),
        "catalog_words",
        ["word"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"word": "gin_trgm_ops"},
    )
    op.create_table(
        "consoles",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("short_name", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("manufacturer", sa.Text(), server_default="", nullable=False),
        sa.Column("release_year", sa.Integer(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "console", "mixed", "computer", name="consolekind", native_enum=False, length=40
            ),
            server_default="console",
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), server_default="0", nullable=False),
        sa.Column("public_game_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("consoles_pkey")),
    )
    op.create_table(
        "index_versions",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("cell_bits", sa.Integer(), nullable=False),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("index_versions_pkey")),
    )
    op.create_table(
        "job_claims",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("run_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("job_claims_pkey")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "muted_mail_categories",
            postgresql.ARRAY(sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("user", "moderator", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "webhook_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("webhook_events_pkey")),
    )
    op.create_index(
        op.f("webhook_events_received_at_index"), "webhook_events", ["received_at"], unique=False
    )
    op.create_table(
        "badges",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "first_game",
                "games_10",
                "games_100",
                "games_1000",
                "first_scan",
                "scans_50",
                "consoles_5",
                "all_regions",
                "japanese_10",
                "complete_25",
                "first_sealed",
                "retro_5",
                "photos_10",
                "first_sale",
                "sales_10",
                "first_series",
                "series_5",
                "full_set",
                name="badgecode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("earned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("badges_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("owner_id", "code", name=op.f("badges_pkey")),
    )
    op.create_table(
        "cached_summaries",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("checkpoint", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("summary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("cached_summaries_owner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("cached_summaries_pkey")),
    )
    op.create_table(
        "collection_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "preview", "confirmed", "undone", name="importstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("copy_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("wish_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("kept_copy_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("collection_imports_owner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("collection_imports_pkey")),
    )
    op.create_index(
        op.f("collection_imports_expires_at_index"),
        "collection_imports",
        ["expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("collection_imports_owner_id_created_at_index"),
        "collection_imports",
        ["owner_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "collection_snapshots",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("total_value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("collection_snapshots_owner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", "date", name=op.f("collection_snapshots_pkey")),
    )
    op.create_index(
        op.f("collection_snapshots_date_index"), "collection_snapshots", ["date"], unique=False
    )
    op.create_table(
        "federated_identities",
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("federated_identities_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("issuer", "subject", name=op.f("federated_identities_pkey")),
    )
    op.create_index(
        op.f("federated_identities_user_id_index"),
        "federated_identities",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "game_sets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("full_set", "series", name="setkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("console_id", sa.Text(), nullable=True),
        sa.Column(
            "region",
            sa.Enum("PAL", "NTSC", "JAP", name="region", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("game_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("popularity", sa.BigInteger(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["console_id"], ["consoles.id"], name=op.f("game_sets_console_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("game_sets_pkey")),
    )
    op.create_index(op.f("game_sets_console_id_index"), "game_sets", ["console_id"], unique=False)
    op.create_index(
        op.f("game_sets_popularity_id_index"), "game_sets", ["popularity", "id"], unique=False
    )
    op.create_table(
        "games",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("title_key", sa.Text(), server_default="", nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("search_keys", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("console_id", sa.Text(), nullable=False),
        sa.Column(
            "region",
            sa.Enum("PAL", "NTSC", "JAP", name="region", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("release_year", sa.Integer(), nullable=True),
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("series_name", sa.Text(), nullable=True),
        sa.Column("serials", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column(
            "release_names", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("is_download_only", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_sold_in_france", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("source_row_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("popularity", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "approved", "pending", "rejected", name="gamestatus", native_enum=False, length=40
            ),
            server_default="approved",
            nullable=False,
        ),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "change_id",
            sa.BigInteger(),
            server_default=sa.text("((pg_current_xact_id())::text)::bigint"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["console_id"], ["consoles.id"], name=op.f("games_console_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("games_creator_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("games_pkey")),
    )
    op.create_index(op.f("games_change_id_index"), "games", ["change_id"], unique=False)
    op.create_index(
        op.f("games_console_id_popularity_id_index"),
        "games",
        ["console_id", "popularity", "id"],
        unique=False,
    )
    op.create_index(
        op.f("games_creator_id_index"),
        "games",
        ["creator_id"],
        unique=False,
        postgresql_where=sa.text("creator_id IS NOT NULL"),
    )
    op.create_index(op.f("games_popularity_id_index"), "games", ["popularity", "id"], unique=False)
    op.create_index(
        "games_search_index",
        "games",
        [sa.literal_column("array_to_tsvector(search_keys)")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("games_title_key_index"), "games", ["title_key"], unique=False)
    op.create_index(
        op.f("games_updated_at_id_index"),
        "games",
        ["updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("games_work_id_index"), "games", ["work_id"], unique=False)
    op.create_table(
        "logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("current_serial", sa.Integer(), nullable=False),
        sa.Column("previous_serial", sa.Integer(), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reauthenticated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("logins_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("logins_pkey")),
    )
    op.create_index(op.f("logins_user_id_index"), "logins", ["user_id"], unique=False)
    op.create_table(
        "mail_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="mailtokenpurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("mail_tokens_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("mail_tokens_pkey")),
    )
    op.create_index(
        op.f("mail_tokens_expires_at_index"), "mail_tokens", ["expires_at"], unique=False
    )
    op.create_index(op.f("mail_tokens_user_id_index"), "mail_tokens", ["user_id"], unique=False)
    op.create_table(
        "media_files",
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("media_files_owner_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("url", name=op.f("media_files_pkey")),
    )
    op.create_index(
        op.f("media_files_deleted_at_index"), "media_files", ["deleted_at"], unique=False
    )
    op.create_index(op.f("media_files_owner_id_index"), "media_files", ["owner_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "orders",
                "messages",
                "wishlist",
                "moderation",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title_fr", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("body_fr", sa.Text(), nullable=False),
        sa.Column("body_en", sa.Text(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "order",
                "listing",
                "thread",
                "game",
                name="notificationtargettype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("notifications_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notifications_pkey")),
    )
    op.create_index(
        "notifications_unread_index",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("notifications_user_id_created_at_id_index"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payout_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("none", "pending", "active", name="payoutstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("encrypted_iban", sa.Text(), nullable=False),
        sa.Column("iban_last4", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("payout_accounts_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("payout_accounts_pkey")),
    )
    op.create_index(
        op.f("payout_accounts_updated_at_index"),
        "payout_accounts",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("action_label", sa.Text(), nullable=True),
        sa.Column("action_path", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("queued_mails_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("queued_mails_pkey")),
    )
    op.create_index(
        op.f("queued_mails_next_attempt_at_index"),
        "queued_mails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(op.f("queued_mails_user_id_index"), "queued_mails", ["user_id"], unique=False)
    op.create_table(
        "scan_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("barcode", "photo", name="scankind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column(
            "candidates",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "done", "failed", name="scanstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("scan_jobs_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("scan_jobs_pkey")),
    )
    op.create_index(
        op.f("scan_jobs_created_at_index"),
        "scan_jobs",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("image_url IS NOT NULL"),
    )
    op.create_index(op.f("scan_jobs_owner_id_index"), "scan_jobs", ["owner_id"], unique=False)
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"],
            ["users.id"],
            name=op.f("user_blocks_blocked_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"],
            ["users.id"],
            name=op.f("user_blocks_blocker_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("user_blocks_pkey")),
    )
    op.create_index(
        op.f("user_blocks_blocked_id_index"), "user_blocks", ["blocked_id"], unique=False
    )
    op.create_index(
        op.f("user_blocks_blocker_id_created_at_blocked_id_index"),
        "user_blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_table(
        "user_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("xp", sa.Integer(), server_default="0", nullable=False),
        sa.Column("highest_level", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "metrics", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("user_progress_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("user_progress_pkey")),
    )
    op.create_table(
        "barcode_claims",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("gtin", sa.Text(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("barcode_claims_game_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("barcode_claims_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "gtin", "game_id", name=op.f("barcode_claims_pkey")),
    )
    op.create_index(
        op.f("barcode_claims_created_at_gtin_game_id_index"),
        "barcode_claims",
        ["created_at", "gtin", "game_id"],
        unique=False,
    )
    op.create_index(
        op.f("barcode_claims_game_id_index"), "barcode_claims", ["game_id"], unique=False
    )
    op.create_index(
        op.f("barcode_claims_user_id_index"), "barcode_claims", ["user_id"], unique=False
    )
    op.create_table(
        "barcodes",
        sa.Column("gtin", sa.Text(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("barcodes_game_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("gtin", "game_id", name=op.f("barcodes_pkey")),
    )
    op.create_index(op.f("barcodes_game_id_index"), "barcodes", ["game_id"], unique=False)
    op.create_table(
        "box_photo_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"],
            ["games.id"],
            name=op.f("box_photo_offers_game_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("box_photo_offers_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("box_photo_offers_pkey")),
        sa.UniqueConstraint("photo_url", name=op.f("box_photo_offers_photo_url_key")),
    )
    op.create_index(
        op.f("box_photo_offers_created_at_id_index"),
        "box_photo_offers",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("box_photo_offers_game_id_index"), "box_photo_offers", ["game_id"], unique=False
    )
    op.create_index(
        op.f("box_photo_offers_user_id_index"), "box_photo_offers", ["user_id"], unique=False
    )
    op.create_table(
        "celebrations",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("level", "badge", "set", name="celebrationkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("level", sa.Integer(), nullable=True),
        sa.Column(
            "badge_code",
            sa.Enum(
                "first_game",
                "games_10",
                "games_100",
                "games_1000",
                "first_scan",
                "scans_50",
                "consoles_5",
                "all_regions",
                "japanese_10",
                "complete_25",
                "first_sealed",
                "retro_5",
                "photos_10",
                "first_sale",
                "sales_10",
                "first_series",
                "series_5",
                "full_set",
                name="badgecode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("set_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["set_id"], ["game_sets.id"], name=op.f("celebrations_set_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("celebrations_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("celebrations_pkey")),
    )
    op.create_index(op.f("celebrations_set_id_index"), "celebrations", ["set_id"], unique=False)
    op.create_index(op.f("celebrations_user_id_index"), "celebrations", ["user_id"], unique=False)
    op.create_table(
        "copies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_price", sa.Integer(), nullable=True),
        sa.Column("purchase_date", sa.Date(), nullable=True),
        sa.Column("own_estimate", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("listed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_sold", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "change_id",
            sa.BigInteger(),
            server_default=sa.text("((pg_current_xact_id())::text)::bigint"),
            nullable=False,
        ),
        sa.Column(
            "condition",
            sa.Enum("loose", "cib", "new", name="condition", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("has_box", sa.Boolean(), nullable=False),
        sa.Column("has_manual", sa.Boolean(), nullable=False),
        sa.Column("has_media", sa.Boolean(), nullable=False),
        sa.Column(
            "region",
            sa.Enum("PAL", "NTSC", "JAP", name="region", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "wear_grade",
            sa.Enum(
                "mint",
                "very_good",
                "good",
                "fair",
                "poor",
                name="weargrade",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("edition", sa.Text(), nullable=True),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(["game_id"], ["games.id"], name=op.f("copies_game_id_fkey")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("copies_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("copies_pkey")),
    )
    op.create_index(
        op.f("copies_game_id_owner_id_index"), "copies", ["game_id", "owner_id"], unique=False
    )
    op.create_index(
        op.f("copies_owner_id_change_id_index"), "copies", ["owner_id", "change_id"], unique=False
    )
    op.create_index(
        op.f("copies_owner_id_created_at_id_index"),
        "copies",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "game_redirects",
        sa.Column("merged_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("game_redirects_game_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("merged_id", name=op.f("game_redirects_pkey")),
    )
    op.create_index(
        op.f("game_redirects_game_id_index"), "game_redirects", ["game_id"], unique=False
    )
    op.create_table(
        "import_rows",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("entry", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=True),
        sa.Column(
            "decision",
            sa.Enum("game", "private", "skip", name="rowdecision", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("import_rows_game_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["collection_imports.id"],
            name=op.f("import_rows_import_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("import_rows_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("import_id", "row_index", name=op.f("import_rows_pkey")),
    )
    op.create_index(op.f("import_rows_game_id_index"), "import_rows", ["game_id"], unique=False)
    op.create_index(op.f("import_rows_owner_id_index"), "import_rows", ["owner_id"], unique=False)
    op.create_table(
        "price_estimates",
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("reference_date", sa.Date(), nullable=True),
        sa.Column("loose_sample_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cib_sample_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("new_sample_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("loose_market_change", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cib_market_change", sa.Integer(), server_default="0", nullable=False),
        sa.Column("new_market_change", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "priced_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "change_id",
            sa.BigInteger(),
            server_default=sa.text("((pg_current_xact_id())::text)::bigint"),
            nullable=False,
        ),
        sa.Column("loose", sa.Integer(), nullable=True),
        sa.Column("cib", sa.Integer(), nullable=True),
        sa.Column("new", sa.Integer(), nullable=True),
        sa.Column(
            "cib_without_manual",
            sa.Integer(),
            sa.Computed("round(loose + 0.6 * (cib - loose))", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "loose_source",
            sa.Enum("marketplace", "reference", name="pricesource", native_enum=False, length=40),
            server_default="marketplace",
            nullable=False,
        ),
        sa.Column(
            "cib_source",
            sa.Enum("marketplace", "reference", name="pricesource", native_enum=False, length=40),
            server_default="marketplace",
            nullable=False,
        ),
        sa.Column(
            "new_source",
            sa.Enum("marketplace", "reference", name="pricesource", native_enum=False, length=40),
            server_default="marketplace",
            nullable=False,
        ),
        sa.Column("reference_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("price_estimates_game_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("game_id", name=op.f("price_estimates_pkey")),
    )
    op.create_index(
        op.f("price_estimates_change_id_index"), "price_estimates", ["change_id"], unique=False
    )
    op.create_index(
        op.f("price_estimates_updated_at_index"), "price_estimates", ["updated_at"], unique=False
    )
    op.create_table(
        "price_points",
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("loose", sa.Integer(), nullable=True),
        sa.Column("cib", sa.Integer(), nullable=True),
        sa.Column("new", sa.Integer(), nullable=True),
        sa.Column(
            "cib_without_manual",
            sa.Integer(),
            sa.Computed("round(loose + 0.6 * (cib - loose))", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "loose_source",
            sa.Enum("marketplace", "reference", name="pricesource", native_enum=False, length=40),
            server_default="marketplace",
            nullable=False,
        ),
        sa.Column(
            "cib_source",
            sa.Enum("marketplace", "reference", name="pricesource", native_enum=False, length=40),
            server_default="marketplace",
            nullable=False,
        ),
        sa.Column(
            "new_source",
            sa.Enum("marketplace", "reference", name="pricesource", native_enum=False, length=40),
            server_default="marketplace",
            nullable=False,
        ),
        sa.Column("reference_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("price_points_game_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("game_id", "date", name=op.f("price_points_pkey")),
    )
    op.create_index(op.f("price_points_date_index"), "price_points", ["date"], unique=False)
    op.create_table(
        "reference_images",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.Column("features", sa.LargeBinary(), nullable=False),
        sa.Column("is_indexed", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"],
            ["games.id"],
            name=op.f("reference_images_game_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reference_images_pkey")),
        sa.UniqueConstraint(
            "game_id", "checksum", name=op.f("reference_images_game_id_checksum_key")
        ),
    )
    op.create_index(
        op.f("reference_images_id_index"),
        "reference_images",
        ["id"],
        unique=False,
        postgresql_where=sa.text("NOT is_indexed"),
    )
    op.create_table(
        "set_members",
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("work_id", sa.Uuid(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("set_members_game_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["set_id"], ["game_sets.id"], name=op.f("set_members_set_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("set_id", "game_id", name=op.f("set_members_pkey")),
    )
    op.create_index(op.f("set_members_game_id_index"), "set_members", ["game_id"], unique=False)
    op.create_index(
        op.f("set_members_set_id_work_id_index"), "set_members", ["set_id", "work_id"], unique=False
    )
    op.create_table(
        "set_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("set_id", sa.Uuid(), nullable=False),
        sa.Column("owned_count", sa.Integer(), nullable=False),
        sa.Column("percentage", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["set_id"], ["game_sets.id"], name=op.f("set_progress_set_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("set_progress_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "set_id", name=op.f("set_progress_pkey")),
    )
    op.create_index(op.f("set_progress_set_id_index"), "set_progress", ["set_id"], unique=False)
    op.create_index(
        op.f("set_progress_user_id_percentage_owned_count_set_id_index"),
        "set_progress",
        ["user_id", "percentage", "owned_count", "set_id"],
        unique=False,
    )
    op.create_table(
        "wishlist_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("max_price", sa.Integer(), nullable=True),
        sa.Column(
            "condition",
            sa.Enum("loose", "cib", "new", name="condition", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("notified_copy_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("wishlist_items_game_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("wishlist_items_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "game_id", name=op.f("wishlist_items_pkey")),
    )
    op.create_index(
        op.f("wishlist_items_game_id_index"), "wishlist_items", ["game_id"], unique=False
    )
    op.create_table(
        "xp_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "cause",
            sa.Enum("copy", "scan", "sale", "set", name="xpcause", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("cause_key", sa.Text(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=True),
        sa.Column("set_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"], ["games.id"], name=op.f("xp_entries_game_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["set_id"], ["game_sets.id"], name=op.f("xp_entries_set_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("xp_entries_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("xp_entries_pkey")),
        sa.UniqueConstraint(
            "user_id", "cause", "cause_key", name=op.f("xp_entries_user_id_cause_cause_key_key")
        ),
    )
    op.create_index(op.f("xp_entries_game_id_index"), "xp_entries", ["game_id"], unique=False)
    op.create_index(
        op.f("xp_entries_set_id_index"),
        "xp_entries",
        ["set_id"],
        unique=False,
        postgresql_where=sa.text("set_id IS NOT NULL"),
    )
    op.create_index(
        op.f("xp_entries_user_id_created_at_id_index"),
        "xp_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "import_candidates",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("row_index", sa.Integer(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["game_id"],
            ["games.id"],
            name=op.f("import_candidates_game_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["import_id", "row_index"],
            ["import_rows.import_id", "import_rows.row_index"],
            name=op.f("import_candidates_import_id_row_index_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "import_id", "row_index", "game_id", name=op.f("import_candidates_pkey")
        ),
    )
    op.create_index(
        op.f("import_candidates_game_id_index"), "import_candidates", ["game_id"], unique=False
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("copy_id", sa.Uuid(), nullable=False),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("console_id", sa.Text(), nullable=False),
        sa.Column("search_keys", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column("shipping_cost", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "reserved",
                "sold",
                "withdrawn",
                "hidden",
                name="listingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column("reserved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "condition",
            sa.Enum("loose", "cib", "new", name="condition", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("has_box", sa.Boolean(), nullable=False),
        sa.Column("has_manual", sa.Boolean(), nullable=False),
        sa.Column("has_media", sa.Boolean(), nullable=False),
        sa.Column(
            "region",
            sa.Enum("PAL", "NTSC", "JAP", name="region", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "wear_grade",
            sa.Enum(
                "mint",
                "very_good",
                "good",
                "fair",
                "poor",
                name="weargrade",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("edition", sa.Text(), nullable=True),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(
            ["console_id"], ["consoles.id"], name=op.f("listings_console_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["copy_id"], ["copies.id"], name=op.f("listings_copy_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["game_id"], ["games.id"], name=op.f("listings_game_id_fkey")),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("listings_seller_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("listings_pkey")),
    )
    op.create_index(
        op.f("listings_console_id_created_at_id_index"),
        "listings",
        ["console_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("listings_console_id_price_id_index"),
        "listings",
        ["console_id", "price", "id"],
        unique=False,
        postgresql_where=sa.text("listings.status = 'active'"),
    )
    op.create_index(op.f("listings_copy_id_index"), "listings", ["copy_id"], unique=False)
    op.create_index(
        op.f("listings_created_at_id_index"),
        "listings",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("listings.status = 'active'"),
    )
    op.create_index(op.f("listings_game_id_index"), "listings", ["game_id"], unique=False)
    op.create_index(
        "listings_one_per_copy_index",
        "listings",
        ["copy_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'withdrawn'"),
    )
    op.create_index(
        op.f("listings_price_id_index"),
        "listings",
        ["price", "id"],
        unique=False,
        postgresql_where=sa.text("listings.status = 'active'"),
    )
    op.create_index(
        "listings_search_index",
        "listings",
        [sa.literal_column("array_to_tsvector(search_keys)")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("listings_seller_id_created_at_id_index"),
        "listings",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("listing_revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=True),
        sa.Column("seller_id", sa.Uuid(), nullable=True),
        sa.Column("game_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("shipping_cost", sa.Integer(), nullable=False),
        sa.Column("processing_cost", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column(
            "carrier",
            sa.Enum(
                "colissimo",
                "mondial_relay",
                "lettre_suivie",
                "chronopost",
                "other",
                name="carrier",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "shipped",
                "completed",
                "disputed",
                "cancelled",
                "refunded",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "payment_timeout",
                "buyer_cancelled",
                "listing_unavailable",
                "seller_cancelled",
                "shipping_timeout",
                "account_suspended",
                name="cancellationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("excluded_from_valuation", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("copy_claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "condition",
            sa.Enum("loose", "cib", "new", name="condition", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("has_box", sa.Boolean(), nullable=False),
        sa.Column("has_manual", sa.Boolean(), nullable=False),
        sa.Column("has_media", sa.Boolean(), nullable=False),
        sa.Column(
            "region",
            sa.Enum("PAL", "NTSC", "JAP", name="region", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "wear_grade",
            sa.Enum(
                "mint",
                "very_good",
                "good",
                "fair",
                "poor",
                name="weargrade",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("edition", sa.Text(), nullable=True),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("orders_buyer_id_fkey"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["game_id"], ["games.id"], name=op.f("orders_game_id_fkey")),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("orders_listing_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("orders_seller_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("orders_pkey")),
    )
    op.create_index(
        op.f("orders_buyer_id_created_at_id_index"),
        "orders",
        ["buyer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("orders_completed_at_index"), "orders", ["completed_at"], unique=False)
    op.create_index(
        op.f("orders_deadline_at_index"),
        "orders",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_index(
        op.f("orders_game_id_completed_at_index"),
        "orders",
        ["game_id", "completed_at"],
        unique=False,
    )
    op.create_index(op.f("orders_listing_id_index"), "orders", ["listing_id"], unique=False)
    op.create_index(
        "orders_live_listing_index",
        "orders",
        ["listing_id"],
        unique=True,
        postgresql_where=sa.text("status NOT IN ('cancelled', 'refunded')"),
    )
    op.create_index(
        op.f("orders_reminder_at_index"),
        "orders",
        ["reminder_at"],
        unique=False,
        postgresql_where=sa.text("reminder_at IS NOT NULL"),
    )
    op.create_index(
        op.f("orders_seller_id_created_at_id_index"),
        "orders",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("threads_buyer_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("threads_listing_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("threads_pkey")),
        sa.UniqueConstraint("listing_id", "buyer_id", name=op.f("threads_listing_id_buyer_id_key")),
    )
    op.create_index(op.f("threads_buyer_id_index"), "threads", ["buyer_id"], unique=False)
    op.create_table(
        "disputes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "not_received",
                "not_as_described",
                "damaged",
                "counterfeit",
                "other",
                "chargeback",
                name="disputereason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("completed", "refunded", name="disputeoutcome", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("is_game_returned", sa.Boolean(), nullable=True),
        sa.Column("explanation", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("disputes_order_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("disputes_pkey")),
    )
    op.create_index(
        op.f("disputes_created_at_id_index"),
        "disputes",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        "disputes_open_order_index",
        "disputes",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("disputes_order_id_index"), "disputes", ["order_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("messages_sender_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("messages_thread_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("messages_pkey")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("messages_thread_id_sequence_key")),
    )
    op.create_index(op.f("messages_sender_id_index"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "moderation_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "auto_hide_listing",
                "hide_listing",
                "unhide_listing",
                "dismiss_reports",
                "reopen_reports",
                "suspend_user",
                "lift_suspension",
                "complete_order",
                "refund_order",
                "release_payout",
                "refund_payout",
                "exclude_sale",
                "include_sale",
                "approve_game",
                "reject_game",
                "merge_game",
                "approve_barcode",
                "reject_barcode",
                "approve_photo",
                "reject_photo",
                name="decisionaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("explanation", sa.Text(), server_default="", nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("game_id", sa.Uuid(), nullable=True),
        sa.Column("gtin", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["game_id"],
            ["games.id"],
            name=op.f("moderation_decisions_game_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["listing_id"],
            ["listings.id"],
            name=op.f("moderation_decisions_listing_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("moderation_decisions_moderator_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["order_id"],
            ["orders.id"],
            name=op.f("moderation_decisions_order_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"],
            ["users.id"],
            name=op.f("moderation_decisions_subject_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("moderation_decisions_pkey")),
    )
    op.create_index(
        op.f("moderation_decisions_created_at_id_index"),
        "moderation_decisions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("moderation_decisions_game_id_index"),
        "moderation_decisions",
        ["game_id"],
        unique=False,
    )
    op.create_index(
        op.f("moderation_decisions_listing_id_index"),
        "moderation_decisions",
        ["listing_id"],
        unique=False,
    )
    op.create_index(
        op.f("moderation_decisions_moderator_id_index"),
        "moderation_decisions",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("moderation_decisions_order_id_index"),
        "moderation_decisions",
        ["order_id"],
        unique=False,
    )
    op.create_index(
        op.f("moderation_decisions_subject_id_index"),
        "moderation_decisions",
        ["subject_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "refused",
                "cancelled",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("page_url", sa.Text(), nullable=True),
        sa.Column("captured_amount", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "chargeback_status",
            sa.Enum("open", "won", "lost", name="chargebackstatus", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("payments_order_id_fkey")),
        sa.PrimaryKeyConstraint("ref", name=op.f("payments_pkey")),
        sa.UniqueConstraint(
            "order_id", "attempt_number", name=op.f("payments_order_id_attempt_number_key")
        ),
    )
    op.create_index(
        op.f("payments_next_check_at_index"),
        "payments",
        ["next_check_at"],
        unique=False,
        postgresql_where=sa.text("next_check_at IS NOT NULL"),
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("rater_id", sa.Uuid(), nullable=True),
        sa.Column("ratee_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ratings_stars_check")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("ratings_order_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ratee_id"], ["users.id"], name=op.f("ratings_ratee_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rater_id"], ["users.id"], name=op.f("ratings_rater_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("ratings_pkey")),
        sa.UniqueConstraint("order_id", "ratee_id", name=op.f("ratings_order_id_ratee_id_key")),
    )
    op.create_index(
        op.f("ratings_ratee_id_created_at_id_index"),
        "ratings",
        ["ratee_id", "created_at", "id"],
        unique=False,
        postgresql_include=["stars"],
    )
    op.create_index(op.f("ratings_rater_id_index"), "ratings", ["rater_id"], unique=False)
    op.create_table(
        "thread_members",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["peer_id"], ["users.id"], name=op.f("thread_members_peer_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("thread_members_thread_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("thread_members_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("thread_members_pkey")),
    )
    op.create_index(
        op.f("thread_members_peer_id_index"), "thread_members", ["peer_id"], unique=False
    )
    op.create_index(
        op.f("thread_members_reminder_due_at_index"),
        "thread_members",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("thread_members_user_id_last_message_at_thread_id_index"),
        "thread_members",
        ["user_id", "last_message_at", "thread_id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("listing", "user", name="reporttargettype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "reproduction",
                "wrong_description",
                "scam",
                "abuse",
                "other",
                name="reportcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "resolved", name="reportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("decision_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["decision_id"], ["moderation_decisions.id"], name=op.f("reports_decision_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("reports_reporter_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("reports_subject_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("reports_thread_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reports_pkey")),
        sa.UniqueConstraint(
            "target_id", "reporter_id", name=op.f("reports_target_id_reporter_id_key")
        ),
    )
    op.create_index(op.f("reports_decision_id_index"), "reports", ["decision_id"], unique=False)
    op.create_index(
        "reports_queue_index",
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("reports_reporter_id_index"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("reports_subject_id_index"), "reports", ["subject_id"], unique=False)
    op.create_index(op.f("reports_thread_id_index"), "reports", ["thread_id"], unique=False)
    op.create_table(
        "transfers",
        sa.Column("payment_ref", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("refund", "payout", name="transferkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "submitted",
                "succeeded",
                "held",
                "charged_back",
                name="transferstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("transfers_amount_check")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("transfers_order_id_fkey")),
        sa.ForeignKeyConstraint(
            ["payment_ref"], ["payments.ref"], name=op.f("transfers_payment_ref_fkey")
        ),
        sa.PrimaryKeyConstraint("payment_ref", name=op.f("transfers_pkey")),
        sa.UniqueConstraint("idempotency_key", name=op.f("transfers_idempotency_key_key")),
    )
    op.create_index(
        op.f("transfers_created_at_payment_ref_index"),
        "transfers",
        ["created_at", "payment_ref"],
        unique=False,
        postgresql_where=sa.text("status = 'held'"),
    )
    op.create_index(
        op.f("transfers_next_attempt_at_index"),
        "transfers",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(op.f("transfers_order_id_index"), "transfers", ["order_id"], unique=False)
