import pytest

from hereabouts.core.pagination import PAGE_SIZE, encode_cursor
from tests.support.social import fetch_items


def search_handles(member, text):
    return [user["handle"] for user in fetch_items(member, "/users/search", q=text)]


@pytest.mark.parametrize("text", ["tr", "tra", "TRA", "@tra", "  @Trail_Ana ", "an"])
def test_handle_or_name_prefix_finds_the_user(ana, ben, text):
    assert search_handles(ben, text) == ["trail_ana"]


@pytest.mark.parametrize("text", ["@ tra", "\uff20tra", "\u202a@trail_ana\u202c"], ids=ascii)
def test_at_sign_is_ignored_as_keyboards_and_the_clipboard_give_it(ana, ben, text):
    assert search_handles(ben, text) == ["trail_ana"]


@pytest.mark.parametrize(("name", "text"), [("Mary  Ann", "mary a"), ("Mary Ann", "mary  a")])
def test_repeated_spaces_are_ignored(ana, create_member, name, text):
    create_member("someone", displayName=name)

    assert search_handles(ana, text) == ["someone"]


@pytest.mark.parametrize("text", ["", "t", "@t", " t ", "\u0301\u0301"])
def test_text_below_two_characters_finds_nobody(ana, ben, text):
    assert search_handles(ben, text) == []


def test_text_inside_a_handle_finds_nobody(ana, ben):
    assert search_handles(ben, "ail") == []


def test_underscore_is_literal(ana, create_member):
    create_member("trailxana")

    assert search_handles(ana, "trail_") == ["trail_ana"]


@pytest.mark.parametrize("name", ["100% Tea", "a\\b", "'; DROP TABLE users; --", "🦊🦊 Fox"])
def test_special_characters_are_literal(ana, create_member, name):
    create_member("special", displayName=name)
    create_member("other", displayName="1000 Teas")

    assert search_handles(ana, name[:4]) == ["special"]


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("José Álvarez", "jose al"),
        ("Jose", "JOSÉ"),
        ("José", "jose\u0301"),
        ("Straße", "strass"),
        ("Søren", "soren"),
        ("Łukasz", "lukasz"),
        ("O'Brien", "o\u2019b"),
        ("山田 花子", "山田"),
    ],
)
def test_case_and_accents_are_ignored(ana, create_member, name, text):
    create_member("someone", displayName=name)

    assert search_handles(ana, text) == ["someone"]


def test_handle_matches_precede_name_matches_and_nobody_repeats(ana, create_member):
    create_member("a_name", displayName="Mara")
    create_member("marathon", displayName="Mara")
    create_member("mara", displayName="Zoe")

    assert search_handles(ana, "mara") == ["mara", "marathon", "a_name"]


@pytest.mark.parametrize("handle_match_count", [PAGE_SIZE - 1, PAGE_SIZE, PAGE_SIZE + 1])
def test_paging_continues_from_handles_into_equal_names(ana, create_member, handle_match_count):
    handles = [f"kim_{index}" for index in range(handle_match_count)] + ["one", "two", "three"]
    for handle in handles:
        create_member(handle, displayName="Kim")

    assert sorted(search_handles(ana, "kim")) == sorted(handles)


def test_changed_name_is_found(ana, ben):
    ana.patch("/me", json={"displayName": "Zélia"})

    assert search_handles(ben, "zel") == ["trail_ana"]


@pytest.mark.parametrize("text", ["a" * 101, "a\x00b"])
def test_invalid_text_is_refused(ana, text):
    response = ana.get("/users/search", query_string={"q": text})

    assert (response.status_code, list(response.json["fields"])) == (422, ["q"])


def test_cursor_with_a_null_character_is_refused(ana):
    query = {"q": "tra", "cursor": encode_cursor([0, "a\x00", ana.id])}

    assert ana.get("/users/search", query_string=query).status_code == 422
