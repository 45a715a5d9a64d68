from passlib.context import CryptContext

# Plain bcrypt ignores everything after 72 bytes; bcrypt_sha256 hashes the password first.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long without a `password_hash`, so timing does not reveal which users exist."""
    if password_hash is None:
        password_context.dummy_verify()
        return False
    return password_context.verify(password, password_hash)
