from sayso.core.errors import ApiError


class DisplayNameRequiredError(ApiError):
    status_code = 409
    code = "display_name_required"
    default_message = "Set the account's displayName before creating or redeeming an invite."


class InvalidInviteCodeError(ApiError):
    status_code = 400
    code = "invalid_invite_code"
    default_message = "The invite code is unknown, used or expired."


class OwnInviteCodeError(ApiError):
    status_code = 400
    code = "own_invite_code"
    default_message = "The invite code belongs to this account."


class AlreadyConnectedError(ApiError):
    status_code = 409
    code = "already_connected"
    default_message = "Already connected to the owner of the invite code."


class SendLimitReachedError(ApiError):
    status_code = 429
    code = "send_limit_reached"
    default_message = "The send exceeds the daily delivery limit until retryAt."


class NotARecommendationError(ApiError):
    status_code = 409
    code = "not_a_recommendation"
    default_message = "Only an entry of kind 'recommendation' can be accepted."
