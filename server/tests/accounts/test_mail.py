import asyncio
import email
import re
import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import AnyUrl

from seaward import mail
from seaward.mail import MailUnavailableError, SmtpMailSender
from tests.api import get_error

SENDER = "Seaward <sign-in@example.com>"


class SmtpRecorder:
    def __init__(self):
        self.reply = "250 OK"
        self.envelopes = []
        self.logins = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.envelopes.append(envelope)
        return self.reply

    def authenticate(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)


@pytest.fixture
def recorder():
    return SmtpRecorder()


@pytest.fixture
async def smtp_server(recorder):
    def create_protocol():
        return SMTP(
            recorder, hostname="localhost", authenticator=recorder.authenticate, auth_require_tls=False
        )

    async with await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0) as server:
        yield server


def create_sender(server, url_prefix="smtp://"):
    return SmtpMailSender(AnyUrl(f"{url_prefix}127.0.0.1:{server.sockets[0].getsockname()[1]}"), SENDER)


@pytest.fixture
def services(services, smtp_server):
    return replace(services, mail_sender=create_sender(smtp_server))


async def post_code_request(client):
    return await client.post("/auth/request-code", json={"email": "member@example.com"})


async def test_the_message_goes_from_the_configured_sender_to_the_member(client, recorder):
    await post_code_request(client)

    [envelope] = recorder.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("sign-in@example.com", ["member@example.com"])


async def test_the_code_in_the_message_signs_in(client, recorder):
    request_id = (await post_code_request(client)).json()["requestId"]
    body = email.message_from_bytes(recorder.envelopes[0].content).get_payload()
    [code] = re.findall(r"\d{8}", body)

    response = await client.post("/auth/verify", json={"requestId": request_id, "code": code})

    assert response.status_code == 200


async def test_a_refused_message_gives_a_mail_error(client, recorder):
    recorder.reply = "451 Try again later"

    assert get_error(await post_code_request(client)) == (503, "mail_unavailable")


async def test_an_unreachable_mail_server_gives_a_mail_error(client, smtp_server):
    smtp_server.close()

    assert get_error(await post_code_request(client)) == (503, "mail_unavailable")


async def test_a_silent_mail_server_times_out(monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)

    async with await asyncio.get_running_loop().create_server(asyncio.Protocol, "127.0.0.1", 0) as server:
        with pytest.raises(MailUnavailableError):
            await create_sender(server).send("member@example.com", "Subject", "Body")


async def test_credentials_in_the_url_are_percent_decoded(smtp_server, recorder):
    sender = create_sender(smtp_server, "smtp://user%40example.com:p%2Fw@")

    await sender.send("member@example.com", "Subject", "Body")

    assert recorder.logins == [(b"user@example.com", b"p/w")]


@pytest.mark.parametrize("url_prefix", ["smtps://", "smtp+starttls://"])
async def test_a_tls_url_never_falls_back_to_plain_text(smtp_server, recorder, url_prefix):
    with pytest.raises(MailUnavailableError):
        await create_sender(smtp_server, url_prefix).send("member@example.com", "Subject", "Body")

    assert recorder.envelopes == []


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture(params=["smtps", "smtp+starttls"])
async def tls_sender(request, recorder, certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    uses_starttls = request.param == "smtp+starttls"

    def create_protocol():
        return SMTP(
            recorder,
            hostname="localhost",
            authenticator=recorder.authenticate,
            auth_require_tls=uses_starttls,
            tls_context=context if uses_starttls else None,
            require_starttls=uses_starttls,
        )

    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        create_protocol, "127.0.0.1", 0, ssl=None if uses_starttls else context
    ) as server:
        yield create_sender(server, f"{request.param}://user:password@")


async def test_mail_is_sent_over_tls(tls_sender, recorder, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)

        await tls_sender.send("member@example.com", "Subject", "Body")

    assert (recorder.logins, len(recorder.envelopes)) == ([(b"user", b"password")], 1)


async def test_a_server_with_an_untrusted_certificate_gets_no_password(tls_sender, recorder):
    with pytest.raises(MailUnavailableError):
        await tls_sender.send("member@example.com", "Subject", "Body")

    assert recorder.logins == []
