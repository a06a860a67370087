from hereabouts.core.errors import ApiError


class InvalidSocialTokenError(ApiError):
    """`reason` must not quote the token or its claims."""

    def __init__(self, reason: str) -> None:
        super().__init__(422, "social_token_invalid", f"the credential is invalid: {reason}")
