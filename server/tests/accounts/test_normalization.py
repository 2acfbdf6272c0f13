from hypothesis import given
from hypothesis import strategies as st

from seaward.accounts.schemas import normalize_code, normalize_email

spaces = st.text(" \t\n\u00a0", max_size=3)


@given(st.from_regex(r"[a-z0-9]{1,10}(\+[a-z]{1,5})?@[a-z]{1,10}\.com", fullmatch=True), spaces, spaces)
def test_case_and_surrounding_spaces_never_change_an_email(email, prefix, suffix):
    assert normalize_email(prefix + email.upper() + suffix) == email


@given(st.text("0123456789", min_size=8, max_size=8), spaces)
def test_spaces_never_change_a_code(code, separator):
    assert normalize_code(separator.join(code)) == code


def test_an_international_domain_has_one_form():
    assert normalize_email("ana@Bücher.com") == normalize_email("ana@xn--bcher-kva.com")
