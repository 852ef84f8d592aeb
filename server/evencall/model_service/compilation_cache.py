"""Where Numba stores the compiled search."""

from hashlib import sha256
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parent
DIGEST_LENGTH = 16


def build_cache_directory(base_directory: str, source_directory: Path = PACKAGE_DIRECTORY) -> str:
    """Return a directory that is specific to the sources. An empty `base_directory` is the default.

    Numba unpickles a cache before it checks its age, and fails if a class has since been renamed.
    """
    sources = b"".join(path.read_bytes() for path in sorted(source_directory.glob("*.py")))
    digest = sha256(sources).hexdigest()[:DIGEST_LENGTH]
    return str(Path(base_directory or source_directory / "__pycache__", digest))
