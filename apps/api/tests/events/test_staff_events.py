import pytest

from tests.support.events import get_topics
from tests.support.http import parse_response
from tests.support.tasks import create_task
from tests.support.tickets import create_ticket, post_comment

WORK_KINDS = [("tasks", create_task), ("tickets", create_ticket)]


@pytest.mark.parametrize(("topic", "create_work"), WORK_KINDS)
def test_staff_receive_the_events_of_their_own_work(
    watch_events, owner_client, staff_client, property_, topic, create_work
):
    list_messages = watch_events(staff_client)

    create_work(owner_client, property_, assigneeId=str(staff_client.user.id))

    assert get_topics(list_messages()) == {topic}


@pytest.mark.parametrize("create_work", [create_task, create_ticket])
def test_staff_receive_no_event_of_other_work(
    watch_events, owner_client, staff_client, property_, create_work
):
    list_messages = watch_events(staff_client)

    create_work(owner_client, property_)

    assert get_topics(list_messages()) == set()


@pytest.mark.parametrize(("topic", "create_work"), WORK_KINDS)
def test_previous_assignee_receives_the_reassignment(
    watch_events, owner_client, staff_client, property_, topic, create_work
):
    work = create_work(owner_client, property_, assigneeId=str(staff_client.user.id))
    list_messages = watch_events(staff_client)

    parse_response(owner_client.patch(f"/{topic}/{work['id']}", json={"assigneeId": None}))

    assert get_topics(list_messages()) == {topic}


def test_creator_of_a_ticket_receives_its_comments(
    watch_events, owner_client, staff_client, property_
):
    ticket = create_ticket(staff_client, property_)
    list_messages = watch_events(staff_client)

    post_comment(owner_client, ticket)

    assert get_topics(list_messages()) == {"tickets"}
