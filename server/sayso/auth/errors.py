from sayso.core.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    default_message = "The code does not match the latest one sent to this address."


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"
    default_message = "The code has expired. Request a new one."


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"
    default_message = "The code has no attempts left. Request a new one."
