from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from sayso.auth.dependencies import CurrentUser
from sayso.core.errors import NotFoundError, PremiumRequiredError, RateLimitedError, describe_errors
from sayso.core.rate_limits import ClientKey, RateLimit, enforce_rate_limit, refund_rate_limit
from sayso.core.runtime import CurrentRuntime
from sayso.sharing import acceptance, connections, errors, inbox, invites, schemas, sends

router = APIRouter(tags=["sharing"])

PathId = Annotated[UUID, Path(alias="id")]

INVITE_LIMIT = RateLimit("invites-per-user", 100, timedelta(days=1))
USER_REDEMPTION_LIMIT = RateLimit("failed-redemptions-per-user", 10, timedelta(minutes=15))
CLIENT_REDEMPTION_LIMIT = RateLimit("failed-redemptions-per-client", 60, timedelta(hours=1))


@router.post(
    "/invites", responses=describe_errors(errors.DisplayNameRequiredError, RateLimitedError)
)
def create_invite(user: CurrentUser, runtime: CurrentRuntime) -> schemas.Invite:
    """Create a single-use code that is valid for 7 days. Earlier codes stay valid."""
    enforce_rate_limit(runtime, INVITE_LIMIT, user.id)
    with runtime.transaction() as session:
        return invites.create_invite(session, user.id)


@router.get("/invites/current")
def get_current_invite(user: CurrentUser, runtime: CurrentRuntime) -> schemas.CurrentInvite:
    """Return the newest code that is neither used nor expired."""
    with runtime.transaction() as session:
        return schemas.CurrentInvite(invite=invites.find_current_invite(session, user.id))


@router.post(
    "/invites/redeem",
    responses=describe_errors(
        errors.InvalidInviteCodeError,
        errors.OwnInviteCodeError,
        errors.AlreadyConnectedError,
        errors.DisplayNameRequiredError,
        RateLimitedError,
    ),
)
def redeem_invite(
    body: schemas.InviteRedemption,
    user: CurrentUser,
    client_key: ClientKey,
    runtime: CurrentRuntime,
) -> schemas.Connection:
    """Connect to the owner of the code. Only failed attempts count toward the rate limit."""
    enforce_rate_limit(runtime, USER_REDEMPTION_LIMIT, user.id)
    enforce_rate_limit(runtime, CLIENT_REDEMPTION_LIMIT, client_key)
    with runtime.transaction() as session:
        connection = invites.redeem_invite(session, user.id, body.code)
    refund_rate_limit(runtime, USER_REDEMPTION_LIMIT, user.id)
    refund_rate_limit(runtime, CLIENT_REDEMPTION_LIMIT, client_key)
    return connection


@router.get("/connections")
def list_connections(user: CurrentUser, runtime: CurrentRuntime) -> schemas.ConnectionList:
    with runtime.transaction() as session:
        return schemas.ConnectionList(connections=connections.list_connections(session, user.id))


@router.delete("/connections/{id}", status_code=204, responses=describe_errors(NotFoundError))
def remove_connection(connection_id: PathId, user: CurrentUser, runtime: CurrentRuntime) -> None:
    """Remove the connection for both users. Delivered entries remain."""
    with runtime.transaction() as session:
        connections.remove_connection(session, user.id, connection_id)


@router.post("/sends", responses=describe_errors(errors.SendLimitReachedError))
def send_item(
    body: schemas.SendRequest, user: CurrentUser, runtime: CurrentRuntime
) -> schemas.SendResults:
    """Deliver to connections. A send that would pass 50 deliveries in 24 hours is refused whole."""
    with_push = runtime.adapters.push_sender is not None
    with runtime.transaction() as session:
        results = sends.send_item(session, user.id, body, with_push=with_push)
    return schemas.SendResults(results=results)


@router.get("/inbox", responses=describe_errors(NotFoundError))
def list_inbox(
    user: CurrentUser,
    runtime: CurrentRuntime,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> schemas.InboxPage:
    """List the entries that are not dismissed, newest first."""
    with runtime.transaction() as session:
        return inbox.list_entries(session, user.id, cursor, limit)


@router.get("/inbox/unread-count")
def get_unread_count(user: CurrentUser, runtime: CurrentRuntime) -> schemas.UnreadCount:
    with runtime.transaction() as session:
        return schemas.UnreadCount(count=inbox.count_unread_entries(session, user.id))


@router.post("/inbox/read", status_code=204)
def mark_entries_read(body: schemas.EntryIds, user: CurrentUser, runtime: CurrentRuntime) -> None:
    """Mark those of the entries that are unread as read."""
    with runtime.transaction() as session:
        inbox.mark_entries_read(session, user.id, body.ids)


@router.patch(
    "/inbox/{id}",
    responses=describe_errors(NotFoundError, PremiumRequiredError, errors.NotARecommendationError),
)
def update_inbox_entry(
    entry_id: PathId, body: schemas.EntryUpdate, user: CurrentUser, runtime: CurrentRuntime
) -> schemas.InboxEntry:
    """Set the state. `accepted` saves the item, or adds a recommender note to its duplicate."""
    with runtime.transaction() as session:
        if body.state == "accepted":
            entry = acceptance.accept_entry(session, user.id, entry_id)
        else:
            entry = inbox.get_entry(session, user.id, entry_id)
            inbox.set_entry_state(session, entry, body.state)
    return schemas.InboxEntry.model_validate(entry)
