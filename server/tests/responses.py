from uuid import UUID


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_error_codes(response):
    assert get_error(response) == (400, "validation_error")
    return {field: errors[0]["code"] for field, errors in response.json()["details"].items()}


def get_invalid_fields(response):
    return list(get_field_error_codes(response))


def get_result_ids(response):
    return [UUID(row["id"]) for row in response.json()["results"]]
