import re
import ssl
import subprocess
from base64 import b64encode

import pytest
from pydantic import SecretStr

from tests.support.smtp import run_smtp_server
from tuvalle.accounts.mailer import SmtpMailer

EMAIL = "hiker@example.com"


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def mailer(settings, smtp_server):
    settings.smtp_port = smtp_server.server_address[1]
    settings.smtp_security = "none"
    return SmtpMailer(settings)


def request_code(client):
    return client.post("/auth/codes", json={"email": EMAIL, "language": "fi"})


def submit_first_code(client, smtp_server):
    code = re.search(r"\d{6}", smtp_server.messages[0].get_content()).group()
    return client.post("/auth/sessions", json={"email": EMAIL, "code": code})


def test_code_delivered_by_smtp_signs_in(client, smtp_server):
    request_code(client)

    assert f"rcpt TO:<{EMAIL}>".lower() in [command.lower() for command in smtp_server.commands]
    assert submit_first_code(client, smtp_server).status_code == 200


def test_finnish_letters_survive_delivery(client, smtp_server):
    request_code(client)

    assert "tämän viestin" in smtp_server.messages[0].get_content()


def test_credentials_are_sent_when_set(client, settings, smtp_server):
    settings.smtp_username, settings.smtp_password = "tuvalle", SecretStr("password")

    request_code(client)

    assert "AUTH PLAIN " + b64encode(b"\0tuvalle\0password").decode() in smtp_server.commands


def test_refusal_by_the_smtp_server_is_reported(client, smtp_server):
    smtp_server.replies["RCPT"] = "550 No such mailbox"

    response = request_code(client)

    assert (response.status_code, response.json()["code"]) == (502, "mail_failed")


def test_failed_resend_leaves_the_first_code_valid(client, smtp_server):
    request_code(client)
    smtp_server.replies["MAIL"] = "451 Try later"
    request_code(client)

    assert submit_first_code(client, smtp_server).status_code == 200


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_nothing_is_sent_when_the_server_offers_no_tls(client, settings, smtp_server, security):
    settings.smtp_security = security

    assert request_code(client).status_code == 502
    assert smtp_server.messages == []


@pytest.fixture
def certificate_path(smtp_server, settings, mailer, tmp_path):
    """Makes the SMTP server offer STARTTLS with a self-signed certificate."""
    certificate_path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
    options = "req -x509 -newkey ed25519 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    paths = ["-out", certificate_path, "-keyout", key_path]
    subprocess.run(["openssl", *options.split(), *paths], check=True, capture_output=True)
    smtp_server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    smtp_server.tls_context.load_cert_chain(certificate_path, key_path)
    smtp_server.replies |= {"EHLO": "250-loopback\r\n250 STARTTLS", "STARTTLS": "220 Ready"}
    settings.smtp_security = "starttls"
    return certificate_path


def test_code_is_delivered_over_starttls(client, mailer, smtp_server, certificate_path):
    mailer.tls_context.load_verify_locations(certificate_path)

    request_code(client)

    assert submit_first_code(client, smtp_server).status_code == 200


def test_code_is_not_sent_to_an_untrusted_certificate(client, smtp_server, certificate_path):
    assert request_code(client).json()["code"] == "mail_failed"
    assert smtp_server.messages == []
