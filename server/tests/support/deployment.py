"""Runs the release entry point as a subprocess, with real PostgreSQL and SMTP over STARTTLS."""

import os
import re
import secrets
import socket
import ssl
import subprocess
import sys
import time
from collections import defaultdict
from contextlib import ExitStack, contextmanager, suppress
from queue import Queue

import httpx
import jwt
import psycopg
import trustme
from aiosmtpd.smtp import AuthResult

from databases import create_temporary_database
from mail_catcher import LOOPBACK_HOST, find_free_port, run_mail_catcher
from tests.support.device import HTTP_CLIENT, TIMEOUT_SECONDS, Device
from tests.support.factories import generate_email

SERVER_COMMAND = [sys.executable, "-m", "volvelle_server"]
SMTP_USERNAME = "mailer"
SMTP_PASSWORD = secrets.token_hex(8)


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"timed out waiting for {predicate}"
        time.sleep(0.02)


def authenticate_smtp(_server, _session, _envelope, _mechanism, credentials):
    expected = (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=tuple(credentials) == expected)


class Deployment:
    """A database, a media directory and a mail server, shared by any number of instances."""

    def __init__(self, stack, directory):
        self._stack = stack
        self.directory = directory
        self.media_directory = directory / "media"
        self.database_url = stack.enter_context(create_temporary_database())
        self.jwt_secret = secrets.token_hex(32)
        self.signing_key = jwt.Key.load(self.jwt_secret, "HS256")
        self.mailboxes = defaultdict(Queue)

        authority = trustme.CA()
        authority.cert_pem.write_to_path(directory / "ca.pem")
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
        self._smtp_port = stack.enter_context(
            run_mail_catcher(
                lambda message: self.mailboxes[message["To"]].put(message),
                tls_context=tls_context,
                require_starttls=True,
                auth_required=True,
                authenticator=authenticate_smtp,
            )
        )

    def build_environment(self, **overrides):
        return os.environ | {
            "API_HOST": LOOPBACK_HOST,
            "API_PORT": str(find_free_port()),
            "DATABASE_URL": self.database_url,
            "JWT_SECRET": self.jwt_secret,
            "MEDIA_DIRECTORY": str(self.media_directory),
            "PYTHONWARNINGS": "error::DeprecationWarning",
            "SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "100000",
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(self._smtp_port),
            "SMTP_USERNAME": SMTP_USERNAME,
            "SMTP_PASSWORD": SMTP_PASSWORD,
            "SMTP_SENDER": "Volvelle <journal@example.com>",
            "SMTP_CA_FILE": str(self.directory / "ca.pem"),
            **overrides,
        }

    def start_instance(self, **overrides):
        instance = Instance(self, self.build_environment(**overrides))
        self._stack.callback(instance.kill)
        instance.start()
        return instance

    def execute_sql(self, statement, parameters=None):
        with psycopg.connect(self.database_url) as connection:
            cursor = connection.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else []

    def receive_code(self, email):
        message = self.mailboxes[email].get(timeout=TIMEOUT_SECONDS)
        return re.search(r"\b\d{6}\b", message.get_content())[0]

    def list_media_files(self, account_id):
        return list((self.media_directory / account_id).glob("*"))


class Instance:
    """One server process."""

    def __init__(self, deployment, environment):
        self._deployment = deployment
        self._environment = environment
        self.port = int(environment["API_PORT"])
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.log_path = deployment.directory / f"{self.port}.log"

    def start(self):
        with self.log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                SERVER_COMMAND, env=self._environment, stdout=log_file, stderr=log_file
            )
        wait_until(self._is_listening)

    def _is_listening(self):
        assert self._process.poll() is None, self.log_path.read_text()
        with suppress(httpx.ConnectError):
            return bool(self.send_request("GET", "/health"))
        return False

    def kill(self):
        self._process.kill()
        self._process.wait()

    def send_request(self, method, path, **options):
        return HTTP_CLIENT.request(method, self.url + path, **options)

    @contextmanager
    def send_partial_request(self, request_line, headers, partial_body=b""):
        """Yield the socket of a request whose body has not been sent in full."""
        lines = [f"{request_line} HTTP/1.1", "Host: localhost"]
        lines += [f"{name}: {value}" for name, value in headers.items()]
        with socket.create_connection((LOOPBACK_HOST, self.port), TIMEOUT_SECONDS) as connection:
            connection.sendall("\r\n".join([*lines, "", ""]).encode() + partial_body)
            yield connection

    def request_code(self, email, **options):
        return self.send_request("POST", "/auth/request", json={"email": email}, **options)

    def obtain_code(self, email):
        self.request_code(email).raise_for_status()
        return self._deployment.receive_code(email)

    def verify_code(self, email, code):
        return self.send_request("POST", "/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email=None):
        email = email or generate_email()
        response = self.verify_code(email, self.obtain_code(email))
        return Device(self.url, email, response.raise_for_status().json())


@contextmanager
def create_deployment(directory):
    with ExitStack() as stack:
        yield Deployment(stack, directory)
