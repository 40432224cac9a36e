"""Runs the development launcher as a subprocess."""

import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tests.support.device import HTTP_CLIENT, Device

LAUNCHER_PATH = Path(__file__).resolve().parents[3] / "dev" / "server" / "run.py"


class TemporaryApi:
    def __init__(self, process):
        self.process = process
        line = self.read_line()
        assert line.startswith("API listening on "), line
        self.url = line.split()[-1]

    def read_line(self):
        return self.process.stdout.readline().strip()

    def sign_in(self, email):
        HTTP_CLIENT.post(f"{self.url}/auth/request", json={"email": email}).raise_for_status()
        body = {"email": email, "code": self.read_line().split()[-1]}
        response = HTTP_CLIENT.post(f"{self.url}/auth/verify", json=body)
        return Device(self.url, email, response.raise_for_status().json())


@contextmanager
def run_temporary_api():
    command = [sys.executable, LAUNCHER_PATH, "--temporary"]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            yield TemporaryApi(process)
        finally:
            process.terminate()
