"""Direct database access, for states that a test does not reach through the API."""

from sqlalchemy import func, select, update


def insert_record(resources, record):
    with resources.session_factory.begin() as session:
        session.add(record)
    return record


def update_record(resources, model, record_id, **values):
    with resources.session_factory.begin() as session:
        session.execute(update(model).where(model.id == record_id).values(**values))


def count_records(resources, model):
    with resources.session_factory() as session:
        return session.scalar(select(func.count()).select_from(model))
