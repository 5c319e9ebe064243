import json
from pathlib import Path

import asyncpg
import pytest

from migrations.databases import upgrade_database
from tests.support.databases import create_temporary_database

SOURCE_PATH = Path(__file__).parents[3] / "data" / "glossary.json"
INSERT_TERM = "INSERT INTO glossary_term (term, definition) VALUES ('Quorum', 'Die Mindestzahl.')"


@pytest.fixture
async def new_database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture
async def new_database(new_database_url):
    connection = await asyncpg.connect(new_database_url)
    yield connection
    await connection.close()


async def test_a_new_database_has_every_bundled_term(new_database):
    rows = await new_database.fetch(
        "SELECT key, language, term, definition, reference FROM glossary_term"
    )

    assert {tuple(row) for row in rows} == {
        (entry["key"], code, entry[code]["term"], entry[code]["definition"], entry["reference"])
        for entry in json.loads(SOURCE_PATH.read_text(encoding="utf-8"))
        for code in ("de", "en")
    }


async def test_migrating_again_keeps_back_office_edits(new_database, new_database_url):
    await new_database.execute("UPDATE glossary_term SET definition = 'Edited'")

    await upgrade_database(new_database_url)

    assert await new_database.fetchval("SELECT bool_and(definition = 'Edited') FROM glossary_term")


async def test_a_term_inserted_by_sql_is_listed_as_german(client, sql):
    await sql.execute(INSERT_TERM)

    [term] = (await client.get("/glossary")).json()

    assert (term["term"], term["language"], term["key"]) == ("Quorum", "de", None)


async def test_an_unchanged_glossary_is_304(client, sql):
    await sql.execute(INSERT_TERM)
    etag = (await client.get("/glossary")).headers["ETag"]

    response = await client.get("/glossary", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_an_edit_invalidates_the_etag(client, sql):
    await sql.execute(INSERT_TERM)
    original = await client.get("/glossary")
    await sql.execute("UPDATE glossary_term SET definition = 'Edited'")

    response = await client.get("/glossary", headers={"If-None-Match": original.headers["ETag"]})

    [term] = response.json()
    assert term["definition"] == "Edited"
    assert term["updatedAt"] > original.json()[0]["updatedAt"]
