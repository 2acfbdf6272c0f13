from tests.stand_ins import extend_request_timeouts, provider_transport, settings

__all__ = ["extend_request_timeouts", "provider_transport", "settings"]
