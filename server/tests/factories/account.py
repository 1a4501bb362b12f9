from fernfork.core.database import Base


def list_user_foreign_keys():
    tables = Base.metadata.sorted_tables
    return [key for table in tables for key in table.foreign_keys if key.target_fullname == "app_user.id"]
