async def test_unknown_path_has_the_error_body(client):
    response = await client.get("/v1/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_unsupported_method_has_the_error_body(client):
    response = await client.delete("/health/live")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
