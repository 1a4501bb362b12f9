from fernfork.core.schemas import Schema


class StampCardTemplateDetail(Schema):
    stamps_required: int
    reward_text: str
    active: bool
