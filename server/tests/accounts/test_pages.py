import pytest


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "", "de"),
        ("", "fr-FR, en-GB;q=0.8, de;q=0.5", "en"),
        ("?lang=de", "en", "de"),
        ("?lang=xx", "en", "en"),
    ],
)
async def test_page_language(client, query, accept_language, expected_language):
    headers = {"Accept-Language": accept_language}

    page = await client.get(f"/account-deletion{query}", headers=headers)

    assert f'<html lang="{expected_language}">' in page.text


async def test_deletion_page_names_the_providers_address(client, settings):
    assert f"mailto:{settings.provider_email}" in (await client.get("/account-deletion")).text


async def test_language_link_keeps_the_token_as_text(client):
    page = await client.get("/auth/verify", params={"token": '"><b>'})

    assert 'href="?token=%22%3E%3Cb%3E&amp;lang=en"' in page.text


async def test_page_does_not_pass_on_its_address(client):
    page = await client.get("/auth/reset/confirm?token=secret")

    assert page.headers["Referrer-Policy"] == "no-referrer"
    assert page.headers["Cache-Control"] == "no-store"
