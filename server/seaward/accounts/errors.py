from seaward.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The bearer token is missing, invalid, expired or revoked."

    def __init__(self) -> None:
        super().__init__(headers={"WWW-Authenticate": "Bearer"})


class CodeIncorrectError(ApiError):
    status_code = 400
    code = "code_incorrect"
    message = "The code does not match the one sent for requestId."


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"
    message = "The code for requestId has expired or was already used."


class CodeAttemptsExhaustedError(ApiError):
    status_code = 400
    code = "code_attempts_exhausted"
    message = "Too many incorrect codes were sent for requestId."
