def post_booking(client, seminar_id, *, headers=None, **overrides):
    body = {
        "seminarId": str(seminar_id),
        "intent": "reserve",
        "needsHotel": False,
        "arrivePrevDay": False,
    }
    return client.post("/bookings", json=body | overrides, headers=headers)


def get_error(response):
    return response.status_code, response.json()["code"]
