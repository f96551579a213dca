"""A job with a backlog ends its run after one call that times out."""

from datetime import timedelta
from unittest.mock import patch

from dev.fake_marketplace.schemas import MarketplaceMode
from roostdesk.core.errors import MailUnavailableError
from roostdesk.integrations.mailer import SMTP_TIMEOUT_SECONDS
from roostdesk.integrations.marketplace import REQUEST_TIMEOUT_SECONDS, MarketplaceDeliveryError
from roostdesk.modules.marketplace.jobs import retry_bed_syncs
from roostdesk.modules.memberships.jobs import RETRY_DELAY, retry_invite_mails
from roostdesk.modules.notifications.jobs import send_notification_mail
from tests.support.inventory import create_room
from tests.support.memberships import invite_member


def patch_marketplace_timeout(resources, clock):
    def post_message(*_args):
        clock.shift(REQUEST_TIMEOUT_SECONDS)
        raise MarketplaceDeliveryError

    return patch.object(resources.marketplace, "post_message", side_effect=post_message)


def patch_smtp_timeout(resources, clock):
    def send_mail(**_fields):
        clock.shift(SMTP_TIMEOUT_SECONDS)
        raise MailUnavailableError

    return patch.object(resources.mailer, "send_mail", side_effect=send_mail)


def test_bed_sync_run_ends_after_a_timeout(owner_client, resources, marketplace, clock, property_):
    marketplace.set_mode(MarketplaceMode.FAILING)
    create_room(owner_client, property_, sharing=3)
    clock.shift(timedelta(minutes=1))

    with patch_marketplace_timeout(resources, clock) as post_message:
        retry_bed_syncs(resources)

    assert post_message.call_count == 1


def test_notification_mail_run_ends_after_a_timeout(send_notification, resources, clock):
    send_notification()
    send_notification()

    with patch_smtp_timeout(resources, clock) as send_mail:
        send_notification_mail(resources)

    assert send_mail.call_count == 1


def test_invite_mail_run_ends_after_a_timeout(owner_client, resources, clock, property_):
    with patch_smtp_timeout(resources, clock):
        invite_member(owner_client, property_, email="first@example.com")
        invite_member(owner_client, property_, email="second@example.com")
    clock.shift(RETRY_DELAY)

    with patch_smtp_timeout(resources, clock) as send_mail:
        retry_invite_mails(resources)

    assert send_mail.call_count == 1
