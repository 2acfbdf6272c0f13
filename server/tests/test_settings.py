import pytest
from pydantic import ValidationError

from seaward.settings import Settings

REQUIRED_SETTINGS = {
    "database_url": "postgresql://unused",
    "session_secret": "x" * 32,
    "smtp_url": "smtp://mail.invalid",
    "mail_from": "sign-in@example.com",
    "contact_email": "operator@example.com",
}


def build_settings(**changes):
    return Settings(_env_file=None, **REQUIRED_SETTINGS | changes)


@pytest.mark.parametrize("name", ["mail_from", "contact_email"])
@pytest.mark.parametrize("address", ["seaward@localhost", "seaward@staging.test"])
def test_an_address_on_an_internal_domain_is_accepted(name, address):
    assert getattr(build_settings(**{name: address}), name) == address


@pytest.mark.parametrize("name", ["mail_from", "contact_email"])
def test_a_value_without_an_address_is_refused(name):
    with pytest.raises(ValidationError, match=name):
        build_settings(**{name: "Seaward"})
