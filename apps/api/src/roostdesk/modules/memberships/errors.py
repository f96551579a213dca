from roostdesk.core.errors import ApiError


class AlreadyMemberError(ApiError):
    code = "already_member"
    reason = "This person is already on the team of {property}"
    field_name = "email"


class OwnerMembershipError(ApiError):
    code = "owner_membership_fixed"
    reason = "The owner changes only by a transfer of ownership"


class InviteAlreadyAcceptedError(ApiError):
    code = "invite_already_accepted"
    reason = "This person has already joined"


class NewOwnerNotMemberError(ApiError):
    code = "new_owner_not_member"
    reason = "Choose another team member who has joined this property"
    field_name = "userId"


class TooManyInvitesError(ApiError):
    status_code = 429
    code = "too_many_invites"
    reason = "Too many invites were sent. Try again tomorrow."
