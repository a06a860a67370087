import jwt

from hereabouts.auth import sign_ins


def test_sign_out_revokes_the_token(ana):
    ana.delete("/auth/session")

    assert ana.get("/me").status_code == 401


def test_sign_out_keeps_the_accounts_other_sign_ins(ana, sign_in):
    second_phone = sign_in("trail_ana@example.com")

    ana.delete("/auth/session")

    assert second_phone.get("/me").status_code == 200


def test_token_expires_after_180_days(ana, clock):
    clock.advance(days=180)

    assert ana.get("/me").status_code == 401


def test_token_signed_with_another_key_is_refused(ana):
    claims = jwt.decode(ana.token, options={"verify_signature": False})
    ana.token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert ana.get("/me").status_code == 401


def test_account_without_a_profile_cannot_use_member_endpoints(sign_in):
    response = sign_in("new@example.com").get("/me")

    assert (response.status_code, response.json["code"]) == (403, "profile_required")


def test_requests_are_rate_limited_per_user(ana, ben, settings):
    settings.rate_limit.requests = "1/minute"
    ana.get("/me")

    assert (ana.get("/me").status_code, ben.get("/me").status_code) == (429, 200)


def test_expired_sign_ins_are_deleted_in_batches(
    sign_in, clock, run_task, read_tables, monkeypatch
):
    monkeypatch.setattr(sign_ins, "EXPIRY_BATCH_SIZE", 2)
    for _ in range(3):
        sign_in("new@example.com")
    clock.advance(days=180)

    run_task("auth.delete_expired_credentials")

    assert len(read_tables()["sign_ins"]) == 1
