from datetime import timedelta


async def clear_announcements(sql):
    """Delete the notifications and mail that arranging a test has caused."""
    await sql.execute("DELETE FROM notification; DELETE FROM mail_outbox")


async def move_seminar(sql, seminar_id, offset=timedelta(weeks=1)):
    await sql.execute(
        "UPDATE seminar SET start_at = start_at + $2, end_at = end_at + $2 WHERE id = $1",
        seminar_id,
        offset,
    )


async def list_notification_kinds(sql):
    rows = await sql.fetch("SELECT kind FROM notification ORDER BY sequence_number")
    return [row["kind"] for row in rows]


async def list_queued_mail_kinds(sql):
    return sorted(row["kind"] for row in await sql.fetch("SELECT kind FROM mail_outbox"))
