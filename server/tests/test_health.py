async def test_liveness_probe_succeeds(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_readiness_probe_succeeds_when_the_database_answers(client):
    response = await client.get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
