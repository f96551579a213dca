"""Every model is imported here, so that Base.metadata is complete for Alembic."""

from roostdesk.models.audit import AuditEvent as AuditEvent
from roostdesk.models.base import Base as Base
from roostdesk.models.billing import Due as Due
from roostdesk.models.billing import DueKind as DueKind
from roostdesk.models.billing import DueStatus as DueStatus
from roostdesk.models.billing import Payment as Payment
from roostdesk.models.billing import PaymentMode as PaymentMode
from roostdesk.models.booking import Booking as Booking
from roostdesk.models.booking import BookingSource as BookingSource
from roostdesk.models.booking import BookingStatus as BookingStatus
from roostdesk.models.idempotency import IdempotencyKey as IdempotencyKey
from roostdesk.models.inventory import Bed as Bed
from roostdesk.models.inventory import BedStatus as BedStatus
from roostdesk.models.inventory import Room as Room
from roostdesk.models.inventory import SyncState as SyncState
from roostdesk.models.notification import Notification as Notification
from roostdesk.models.notification import NotificationKind as NotificationKind
from roostdesk.models.property import GenderPolicy as GenderPolicy
from roostdesk.models.property import Membership as Membership
from roostdesk.models.property import MembershipStatus as MembershipStatus
from roostdesk.models.property import Property as Property
from roostdesk.models.property import PropertyType as PropertyType
from roostdesk.models.property import Role as Role
from roostdesk.models.user import RevokedToken as RevokedToken
from roostdesk.models.user import SignInCode as SignInCode
from roostdesk.models.user import User as User
