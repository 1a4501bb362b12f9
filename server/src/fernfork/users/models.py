from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fernfork.core.database import Entity


class User(Entity):
    __tablename__ = "app_user"

    # In lower case. It is the subject that sign-in authenticates.
    email: Mapped[str] = mapped_column(unique=True)
    # NULL until profile setup is finished.
    display_name: Mapped[str | None]
    home_postcode: Mapped[str | None]
    is_reviewer: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
