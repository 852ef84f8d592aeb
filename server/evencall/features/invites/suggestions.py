"""Suggests which member an invited address belongs to. Only a manager's choice links them."""

from evencall.core.contexts import MemberContext
from evencall.core.roster.members import list_active_members
from evencall.domain.name_lists import AddressMatcher
from evencall.features.invites.schemas import InviteLink, RecipientsInput
from evencall.features.invites.service import list_pending_invites


def suggest_links(context: MemberContext, body: RecipientsInput) -> list[InviteLink]:
    """An earlier invite to the address overrides a match by name. No member is suggested twice."""
    members = list_active_members(context)
    matcher = AddressMatcher({member.id: member.display_name for member in members})
    available_ids = {member.id for member in members if member.user_id is None}
    earlier_ids = {invite.email: invite.member_id for invite in list_pending_invites(context)}
    links = []
    for recipient in body.recipients:
        email = recipient.email
        member_id = earlier_ids.get(email) or matcher.find_person_id(email, recipient.name)
        if member_id and member_id in available_ids:
            available_ids.remove(member_id)
            links.append(InviteLink(email=email, member_id=member_id))
    return links
