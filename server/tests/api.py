"""Requests that tests of several features make."""

from sqlmodel import SQLModel, func, select

JONES_BEACH_ID = "ny556753"
WAIKIKI_BEACH_ID = "hi244505"

LIMITS = {"maxWaveFt": 2.5, "maxWindMph": 9.3, "maxGustMph": 15, "avoidOnshore": True, "avoidOffshore": True}
METRIC_SETTINGS = {"temperatureUnit": "celsius", "lengthUnit": "meters"}


def build_saved_beach(beach_id=JONES_BEACH_ID, **fields):
    return {"beachId": beach_id, "order": 0, "alertEnabled": False, "alertLocalTime": "06:00"} | fields


VALUES_BY_DOCUMENT = {"saved-beaches": [build_saved_beach()], "limits": LIMITS, "settings": METRIC_SETTINGS}


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")


def get_error(response):
    return response.status_code, response.json()["code"]


async def request_code(client, mailbox, email="member@example.com"):
    """Return the body that /auth/verify accepts."""
    response = await client.post("/auth/request-code", json={"email": email})
    return {"requestId": response.raise_for_status().json()["requestId"], "code": mailbox.messages[0].code}


async def sign_in(client, mailbox, email="member@example.com", first_name=None):
    """Return the headers of a new session."""
    response = await client.post("/auth/verify", json=await request_code(client, mailbox, email))
    headers = build_auth_headers(response.raise_for_status().json()["token"])
    if first_name:
        (await client.patch("/me", headers=headers, json={"firstName": first_name})).raise_for_status()
    return headers


async def put_document(client, headers, document, value, base_revision=0, device_id="phone", change_number=1):
    body = {"baseRevision": base_revision, "deviceId": device_id, "changeNumber": change_number}
    return await client.put(f"/me/{document}", headers=headers, json=body | {"value": value})


async def get_document(client, headers, document, device_id="phone"):
    response = await client.get(f"/me/{document}", headers=headers, params={"deviceId": device_id})
    return response.raise_for_status().json()


async def post_report(client, headers, beach_id=JONES_BEACH_ID, **fields):
    body = {"visibilityFt": 30} | fields
    return await client.post(f"/beaches/{beach_id}/visibility", headers=headers, json=body)


async def list_reports(client, headers=None, beach_id=JONES_BEACH_ID):
    response = await client.get(f"/beaches/{beach_id}/visibility?day=today", headers=headers)
    return response.raise_for_status().json()["reports"]


async def list_nonempty_tables(engine):
    async with engine.connect() as connection:
        return {
            name
            for name, table in SQLModel.metadata.tables.items()
            if await connection.scalar(select(func.count()).select_from(table))
        }
