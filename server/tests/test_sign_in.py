import hashlib
from concurrent.futures import ThreadPoolExecutor

import pytest

from mail_catcher import run_mail_catcher
from tests.support.deployment import wait_until
from tests.support.device import get_error
from tests.support.factories import generate_email
from volvelle_server.apps.accounts.rate_limits import get_client_network


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def age_code(deployment, email, *, seconds):
    deployment.execute_sql(
        "UPDATE sign_in_codes SET issued_at = issued_at - make_interval(secs => %s) "
        "WHERE email = %s",
        [seconds, email],
    )


def exhaust_attempts(server, email, code):
    for _ in range(5):
        assert get_error(server.verify_code(email, get_wrong_code(code))) == (401, "invalid_code")


def test_mailed_code_gives_a_working_token(phone):
    assert phone.post_sync().status_code == 200


def test_address_is_case_insensitive(deployment, server, phone):
    server.request_code(f" {phone.email.upper()} ")

    response = server.verify_code(phone.email.title(), deployment.receive_code(phone.email))

    assert response.json()["accountId"] == phone.account_id


def test_code_works_on_another_instance(server, second_server, email):
    assert second_server.verify_code(email, server.obtain_code(email)).status_code == 200


def test_wrong_code_is_refused(server, email):
    code = server.obtain_code(email)

    assert get_error(server.verify_code(email, get_wrong_code(code))) == (401, "invalid_code")


def test_code_of_another_address_is_refused(server, email):
    code = server.obtain_code(email)

    assert get_error(server.verify_code(generate_email(), code)) == (401, "invalid_code")


def test_code_works_once_among_concurrent_requests(server, email):
    code = server.obtain_code(email)

    with ThreadPoolExecutor(8) as pool:
        statuses = pool.map(lambda _: server.verify_code(email, code).status_code, range(8))

    assert sorted(statuses) == [200] + [401] * 7


def test_code_works_after_nine_minutes(deployment, server, email):
    code = server.obtain_code(email)
    age_code(deployment, email, seconds=540)

    assert server.verify_code(email, code).status_code == 200


def test_code_expires_after_ten_minutes(deployment, server, email):
    code = server.obtain_code(email)
    age_code(deployment, email, seconds=600)

    assert get_error(server.verify_code(email, code)) == (401, "code_expired")


def test_new_code_replaces_the_previous_one(deployment, server, email):
    first_code = server.obtain_code(email)
    age_code(deployment, email, seconds=60)
    server.obtain_code(email)

    assert get_error(server.verify_code(email, first_code)) == (401, "invalid_code")


def test_second_request_within_a_minute_is_rate_limited(server, email):
    server.request_code(email)

    response = server.request_code(email)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) <= 60


def test_correct_code_is_refused_after_five_failures(server, email):
    code = server.obtain_code(email)
    exhaust_attempts(server, email, code)

    assert get_error(server.verify_code(email, code)) == (401, "code_expired")


def test_concurrent_attempts_share_the_limit(server, email):
    wrong_code = get_wrong_code(server.obtain_code(email))

    with ThreadPoolExecutor(8) as pool:
        errors = pool.map(lambda _: get_error(server.verify_code(email, wrong_code)), range(8))

    assert list(errors).count((401, "invalid_code")) == 5


def test_ten_failures_block_the_address(deployment, server, email):
    for _ in range(2):
        code = server.obtain_code(email)
        exhaust_attempts(server, email, code)
        age_code(deployment, email, seconds=60)

    assert get_error(server.request_code(email)) == (429, "rate_limited")
    assert get_error(server.verify_code(email, code)) == (429, "rate_limited")


def test_requests_from_one_ip_address_are_limited_until_the_window_ends(module_deployment):
    server = module_deployment.start_instance(SIGN_IN_REQUESTS_PER_IP_PER_HOUR="2")

    statuses = [server.request_code(generate_email()).status_code for _ in range(3)]
    module_deployment.execute_sql("UPDATE rate_limit_counters SET expires_at = now()")

    assert statuses == [202, 202, 429]
    assert server.request_code(generate_email()).status_code == 202


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7/32"),
        ("::ffff:192.0.2.7", "192.0.2.7/32"),
        ("2001:db8::1:2", "2001:db8::/64"),
    ],
)
def test_ip_limit_applies_to_the_subscriber_network(host, expected):
    assert get_client_network(host) == expected


def test_stored_hash_is_keyed(deployment, server, email):
    code = server.obtain_code(email)

    [(code_hash,)] = deployment.execute_sql(
        "SELECT code_hash FROM sign_in_codes WHERE email = %s", [email]
    )

    assert code_hash not in (code, hashlib.sha256(code.encode()).hexdigest())


def test_address_outside_the_allowlist_gets_the_same_response_and_no_mail(
    deployment, restricted_server, email
):
    refused = restricted_server.request_code(email)
    invited = restricted_server.request_code("invited@example.com")
    deployment.receive_code("invited@example.com")

    assert (refused.status_code, refused.json()) == (invited.status_code, invited.json())
    assert deployment.mailboxes[email].empty()


def test_allowlist_refuses_a_code_issued_before_it_was_set(server, restricted_server, email):
    code = server.obtain_code(email)

    assert get_error(restricted_server.verify_code(email, code)) == (401, "invalid_code")


def test_allowlist_admits_an_existing_account(restricted_server, phone):
    assert restricted_server.sign_in(phone.email).account_id == phone.account_id


def test_code_is_not_sent_to_a_mail_server_without_tls(deployment, email):
    messages = []
    with run_mail_catcher(messages.append) as smtp_port:
        server = deployment.start_instance(SMTP_PORT=str(smtp_port))

        server.request_code(email)
        wait_until(lambda: "STARTTLS" in server.log_path.read_text())
        server.kill()

    assert messages == []
