"""Names for readers that need no other detail of a member."""

from collections.abc import Iterable

from sqlalchemy import ARRAY, any_, bindparam, select
from sqlalchemy.orm import Session

from evencall.models.base import ID_TYPE
from evencall.models.member import Member

NAMES_QUERY = select(Member.id, Member.display_name).where(
    Member.id == any_(bindparam("member_ids", type_=ARRAY(ID_TYPE)))
)


def load_display_names(session: Session, member_ids: Iterable[str | None]) -> dict[str, str]:
    """Return the names by member id. None in `member_ids` is ignored."""
    parameters = {"member_ids": list(set(member_ids) - {None})}
    return dict(session.connection().execute(NAMES_QUERY, parameters).all())
