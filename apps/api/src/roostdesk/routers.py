from roostdesk.modules.assets.router import router as assets_router
from roostdesk.modules.audit.router import router as audit_router
from roostdesk.modules.auth.router import router as auth_router
from roostdesk.modules.billing.router import router as billing_router
from roostdesk.modules.bookings.router import router as bookings_router
from roostdesk.modules.dashboard.router import router as dashboard_router
from roostdesk.modules.electricity.router import router as electricity_router
from roostdesk.modules.events.router import router as events_router
from roostdesk.modules.existing_tenants.router import router as existing_tenants_router
from roostdesk.modules.expenses.router import router as expenses_router
from roostdesk.modules.exports.router import router as exports_router
from roostdesk.modules.health.router import router as health_router
from roostdesk.modules.imports.router import router as imports_router
from roostdesk.modules.inventory.router import router as inventory_router
from roostdesk.modules.marketplace.router import router as marketplace_router
from roostdesk.modules.memberships.router import router as memberships_router
from roostdesk.modules.notices.router import router as notices_router
from roostdesk.modules.notifications.router import router as notifications_router
from roostdesk.modules.online_bookings.router import router as online_bookings_router
from roostdesk.modules.photos.router import router as photos_router
from roostdesk.modules.properties.router import router as properties_router
from roostdesk.modules.reminders.router import router as reminders_router
from roostdesk.modules.reports.router import router as reports_router
from roostdesk.modules.search.router import router as search_router
from roostdesk.modules.tasks.calendar_router import router as task_calendar_router
from roostdesk.modules.tasks.router import router as tasks_router
from roostdesk.modules.tickets.marketplace_router import router as ticket_replies_router
from roostdesk.modules.tickets.router import router as tickets_router
from roostdesk.modules.visits.marketplace_router import router as visit_requests_router
from roostdesk.modules.visits.router import router as visits_router
from roostdesk.modules.work.router import router as work_router

ROUTERS = [
    assets_router,
    audit_router,
    auth_router,
    billing_router,
    bookings_router,
    dashboard_router,
    electricity_router,
    events_router,
    existing_tenants_router,
    expenses_router,
    exports_router,
    health_router,
    imports_router,
    inventory_router,
    marketplace_router,
    memberships_router,
    notices_router,
    notifications_router,
    photos_router,
    online_bookings_router,
    properties_router,
    reminders_router,
    reports_router,
    search_router,
    task_calendar_router,
    tasks_router,
    ticket_replies_router,
    tickets_router,
    work_router,
    visit_requests_router,
    visits_router,
]
