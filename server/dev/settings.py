"""Settings for development, where only DATABASE_URL is required."""

from pathlib import Path

from pydantic import AnyUrl, Secret, SecretStr
from pydantic_settings import SettingsConfigDict

from seaward.settings import Settings, SmtpUrl


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=Path(__file__).parents[2] / ".env")

    session_secret: SecretStr = SecretStr("development-only-session-secret-value")
    smtp_url: Secret[SmtpUrl] = Secret(AnyUrl("smtp://mail.invalid"))
    mail_from: str = "Seaward <sign-in@example.com>"
    contact_email: str = "developer@example.com"
