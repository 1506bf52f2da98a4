def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_error_codes(response):
    assert get_error(response) == (400, "validation_error")
    return {field: errors[0]["code"] for field, errors in response.json()["details"].items()}
