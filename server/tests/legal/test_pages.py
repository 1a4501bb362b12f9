import dataclasses

import pytest

LEGAL_PATHS = ["/privacy", "/terms", "/delete-account"]


@pytest.mark.parametrize("path", LEGAL_PATHS)
async def test_a_legal_page_is_public_and_names_the_operator(app, client, runtime, path):
    settings = runtime.settings.model_copy(update={"operator_name": "Fern & Co", "support_email": "help@example.org"})
    app.state.runtime = dataclasses.replace(runtime, settings=settings)

    response = await client.get(path)

    assert response.status_code == 200
    assert "Fern &amp; Co" in response.text
    assert ">help@example.org</a>" in response.text


@pytest.mark.parametrize("path", LEGAL_PATHS)
async def test_the_sign_in_page_links_to_each_legal_page(client, sign_in_page, path):
    assert f'href="{path}"' in (await client.get(sign_in_page.build_url())).text
