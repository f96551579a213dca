from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import DEMO_PROPERTIES, OWNER_EMAIL
from roostdesk.modules.properties.schemas import PropertyCreate
from roostdesk.modules.properties.service import create_property


def load_properties(context: DemoContext) -> None:
    owner = context.get_actor(OWNER_EMAIL)
    for index, demo_property in enumerate(DEMO_PROPERTIES):
        with context.set_clock(context.get_date(index - 200)):
            payload = PropertyCreate.model_validate(demo_property)
            create_property(context.session, actor=owner, payload=payload)
