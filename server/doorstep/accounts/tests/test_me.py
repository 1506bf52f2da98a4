def test_profile_has_contract_fields(worker, worker_api_client):
    assert worker_api_client.get("/me").json() == {
        "id": str(worker.id),
        "org_id": str(worker.org_id),
        "organisation_name": worker.org.name,
        "email": worker.email,
        "role": "worker",
        "display_name": worker.display_name,
        "phone": None,
        "active": True,
        "large_ui": False,
        "app_lock": False,
        "has_password": False,
    }


def test_preferences_are_saved_separately(worker_api_client):
    worker_api_client.patch("/me", {"large_ui": True})
    worker_api_client.patch("/me", {"app_lock": True})

    profile = worker_api_client.get("/me").json()
    assert (profile["large_ui"], profile["app_lock"]) == (True, True)


def test_user_cannot_change_own_role_or_email(worker_api_client):
    original_profile = worker_api_client.get("/me").json()

    worker_api_client.patch("/me", {"role": "coordinator", "email": "other@example.com"})

    assert worker_api_client.get("/me").json() == original_profile
