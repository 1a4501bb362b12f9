import pytest

from fernfork.core.dependencies import normalize_client_ip


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:aaaa:bbbb:cccc:dddd", "2001:db8:1:2::/64"),
    ],
)
def test_client_ip_is_an_ipv4_address_or_an_ipv6_network(host, expected):
    assert normalize_client_ip(host) == expected
