async def save_row(session, row):
    """Commit `row` and return it, detached, with the values that the database computed."""
    session.add(row)
    await session.flush()
    await session.refresh(row)
    await session.commit()
    session.expunge(row)
    return row
