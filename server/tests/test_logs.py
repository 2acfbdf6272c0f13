import json
import logging

import httpx
import pytest
from sqlalchemy.exc import IntegrityError
from sqlmodel import text

from seaward.logs import RedactingJsonFormatter


def format_exception(error):
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (type(error), error, error.__traceback__)})
    return RedactingJsonFormatter().format(record)


@pytest.mark.usefixtures("member_headers")
async def test_a_database_error_is_logged_without_the_rows_values(engine):
    email = "member@example.com"
    statement = text("INSERT INTO member VALUES (gen_random_uuid(), :email, NULL, 'epoch')")
    with pytest.raises(IntegrityError) as caught:
        async with engine.begin() as connection:
            await connection.execute(statement, {"email": email})

    line = format_exception(caught.value)

    assert "UniqueViolation" in line
    assert email not in line


def test_an_http_error_is_logged_without_its_url():
    request = httpx.Request("GET", "https://provider.example/?apikey=secret-key")
    with pytest.raises(httpx.HTTPStatusError) as caught:
        httpx.Response(500, request=request).raise_for_status()

    assert "secret-key" not in format_exception(ExceptionGroup("group", [caught.value]))


def test_an_exception_is_logged_with_its_stack_frames():
    with pytest.raises(ValueError, match="invalid literal") as caught:
        int("text")

    assert "test_logs.py" in json.loads(format_exception(caught.value))["exc_info"]
