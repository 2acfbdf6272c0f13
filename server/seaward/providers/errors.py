class ProviderError(Exception):
    """A provider call produced no usable value. The message never holds a credential."""


class ProviderPendingError(ProviderError):
    """The call was still in progress at the caller's deadline. It continues in the background."""


class BudgetExceededError(ProviderError):
    """The call was not sent, because the caller's share of the provider's daily budget is spent."""
