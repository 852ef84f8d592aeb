from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from evencall.infrastructure.encryption import EncryptedText
from evencall.models.base import Entity, define_reference


class ImportUpload(Entity):
    """The rows read from a file, kept until Apply. The file itself is never stored."""

    __tablename__ = "import_uploads"

    group_id: Mapped[str] = define_reference("groups")
    # A serialized UploadContent.
    content: Mapped[str] = mapped_column(EncryptedText)
    expires_at: Mapped[datetime] = mapped_column(index=True)
