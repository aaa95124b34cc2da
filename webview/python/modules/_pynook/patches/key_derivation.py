"""hashlib takes PBKDF2 from OpenSSL, which the runtime lacks. Login exercises often use it."""

from typing import Any


def pbkdf2_hmac(
    hash_name: str, password: bytes, salt: bytes, iterations: int, dklen: int | None = None
) -> bytes:
    """Derive a key as RFC 8018, section 5.2 defines."""
    # hmac imports hashlib, so it cannot be imported while hashlib is being patched.
    import hmac

    password, salt = bytes(memoryview(password)), bytes(memoryview(salt))
    digest_size = len(hmac.digest(password, b"", hash_name))
    key_length = digest_size if dklen is None else dklen
    if iterations < 1:
        raise ValueError("iteration value must be greater than 0.")
    if key_length < 1:
        raise ValueError("key length must be greater than 0.")

    key = b""
    while len(key) < key_length:
        digest = salt + (len(key) // digest_size + 1).to_bytes(4)
        block = 0
        for _ in range(iterations):
            digest = hmac.digest(password, digest, hash_name)
            block ^= int.from_bytes(digest)
        key += block.to_bytes(digest_size)
    return key[:key_length]


def patch_hashlib(hashlib: Any) -> None:
    hashlib.pbkdf2_hmac = pbkdf2_hmac
