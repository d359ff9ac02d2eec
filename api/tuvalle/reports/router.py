from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from tuvalle.accounts.dependencies import OptionalUser
from tuvalle.dependencies import DatabaseSession
from tuvalle.rate_limits.service import RateLimit, RequestRateLimiter
from tuvalle.reports import service
from tuvalle.reports.models import Report
from tuvalle.reports.schemas import ReportInput, ReportReceipt

router = APIRouter(tags=["reports"])

REPORTS_PER_CLIENT = RateLimit("reports_per_client", 20, timedelta(hours=1))


@router.post("/reports", status_code=HTTPStatus.CREATED)
def create_report(
    session: DatabaseSession, limiter: RequestRateLimiter, user: OptionalUser, body: ReportInput
) -> ReportReceipt:
    """A repeated `id` stores nothing new and does not count against the rate limit."""
    if session.get(Report, body.id) is None:
        limiter.count_client_request(REPORTS_PER_CLIENT)
        service.store_report(session, body, user.id if user else None)
    return ReportReceipt(id=body.id)
