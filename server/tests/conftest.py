import pytest

from tests.support.deployment import create_deployment
from tests.support.factories import generate_email


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with create_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture(scope="module")
def module_deployment(tmp_path_factory):
    """A deployment of one test module, for tests that affect every account of a database."""
    with create_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture(scope="session")
def server(deployment):
    instance = deployment.start_instance()
    yield instance
    assert "Traceback" not in instance.log_path.read_text()


@pytest.fixture(scope="session")
def second_server(deployment):
    return deployment.start_instance()


@pytest.fixture(scope="session")
def restricted_server(deployment):
    return deployment.start_instance(
        SIGN_UP_ALLOWLIST="Invited@example.com, other@example.com", MEDIA_QUOTA_BYTES="5000"
    )


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def phone(server):
    return server.sign_in()


@pytest.fixture
def tablet(server, phone):
    """A second device of the account of `phone`."""
    return server.sign_in(phone.email)


@pytest.fixture
def other_account(server):
    return server.sign_in()
