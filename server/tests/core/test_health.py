def test_health_answers_without_a_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_path_answers_with_an_error_code(account):
    response = account.client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
