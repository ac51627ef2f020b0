async def test_account_data_is_not_cacheable(client):
    response = await client.get("/me")

    assert response.headers["cache-control"] == "no-store"
