from datetime import datetime

from evencall.domain.schemas import ApiModel


class DeletedGroupResponse(ApiModel):
    id: str
    name: str
    site: str
    erasure_at: datetime
