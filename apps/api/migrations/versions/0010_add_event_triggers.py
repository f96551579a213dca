"""Add the triggers that publish live events"""

from alembic import op

revision = "0010"
down_revision = "0009"

# fields_query selects the fields of each event from changed_rows. The triggers run once per
# statement, and PostgreSQL delivers equal payloads of one transaction once. With
# includes_old_rows, an update also reaches the user whom the row concerned before it.
CREATE_PROCEDURE = """
CREATE PROCEDURE create_event_triggers(
    table_name text,
    topic text,
    fields_query text DEFAULT 'SELECT DISTINCT property_id FROM changed_rows',
    includes_old_rows boolean DEFAULT false
) LANGUAGE plpgsql AS $procedure$
DECLARE
    function_name text := 'publish_' || table_name || '_events';
    operation text;
    row_version text;
BEGIN
    EXECUTE format(
        $function$
        CREATE FUNCTION %I() RETURNS trigger LANGUAGE plpgsql AS $body$
        BEGIN
            PERFORM pg_notify(
                'roostdesk_events', (to_jsonb(fields) || jsonb_build_object('topic', %L))::text
            ) FROM (%s) AS fields;
            RETURN NULL;
        END $body$
        $function$,
        function_name, topic, fields_query
    );
    FOR operation, row_version IN
        VALUES ('insert', 'new'), ('update', 'new'), ('delete', 'old')
        UNION ALL SELECT 'update', 'old' WHERE includes_old_rows
    LOOP
        EXECUTE format(
            'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed_rows '
            'FOR EACH STATEMENT EXECUTE FUNCTION %I()',
            'publish_' || operation || '_' || row_version,
            operation, table_name, row_version, function_name
        );
    END LOOP;
END $procedure$
"""

TOPIC_BY_PROPERTY_TABLE = {
    "rooms": "tenancy",
    "beds": "tenancy",
    "bookings": "tenancy",
    "booking_conflicts": "tenancy",
    "notices": "tenancy",
    "dues": "ledger",
    "payments": "ledger",
    "meter_readings": "ledger",
    "expenses": "expenses",
    "visits": "visits",
    "assets": "assets",
    "asset_condition_changes": "assets",
}

WORK_FIELDS = """
    SELECT DISTINCT property_id, user_id
    FROM changed_rows, unnest(ARRAY[assignee_id, created_by]) AS user_id
"""
COMMENT_FIELDS = """
    SELECT DISTINCT tickets.property_id, user_id
    FROM changed_rows JOIN tickets ON tickets.id = changed_rows.ticket_id,
         unnest(ARRAY[tickets.assignee_id, tickets.created_by]) AS user_id
"""
USER_FIELDS = """
    SELECT DISTINCT property_id, user_id
    FROM changed_rows JOIN memberships ON user_id = changed_rows.id AND status = 'active'
"""
NOTIFICATION_FIELDS = """
    SELECT DISTINCT property_id, user_id, CASE TG_OP WHEN 'INSERT' THEN jsonb_build_object(
        'id', id, 'kind', kind, 'property_id', property_id, 'record_id', record_id
    ) END AS notification
    FROM changed_rows
"""
MEMBERSHIP_FIELDS = "SELECT DISTINCT property_id, user_id FROM changed_rows"
PROPERTY_FIELDS = "SELECT id AS property_id FROM changed_rows"

# The arguments topic, fields_query and includes_old_rows, by table.
CUSTOM_ARGUMENTS = {
    "properties": ("properties", PROPERTY_FIELDS, False),
    "memberships": ("team", MEMBERSHIP_FIELDS, False),
    "users": ("team", USER_FIELDS, False),
    "task_series": ("tasks", WORK_FIELDS, True),
    "tasks": ("tasks", WORK_FIELDS, True),
    "tickets": ("tickets", WORK_FIELDS, True),
    "comments": ("tickets", COMMENT_FIELDS, False),
    "notifications": ("notifications", NOTIFICATION_FIELDS, False),
}


def upgrade() -> None:
    op.execute(CREATE_PROCEDURE)
    for table_name, topic in TOPIC_BY_PROPERTY_TABLE.items():
        op.execute(f"CALL create_event_triggers('{table_name}', '{topic}')")
    for table_name, (topic, fields_query, includes_old_rows) in CUSTOM_ARGUMENTS.items():
        op.execute(
            "CALL create_event_triggers("
            f"'{table_name}', '{topic}', $${fields_query}$$, {includes_old_rows})"
        )


def downgrade() -> None:
    for table_name in [*TOPIC_BY_PROPERTY_TABLE, *CUSTOM_ARGUMENTS]:
        op.execute(f"DROP FUNCTION publish_{table_name}_events CASCADE")
    op.execute("DROP PROCEDURE create_event_triggers")
