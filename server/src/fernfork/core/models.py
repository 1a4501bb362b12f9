from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Entity


class RateLimitHit(Entity):
    __tablename__ = "rate_limit_hit"
    __table_args__ = (Index(None, "key", "expires_at"),)

    key: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
