from fastapi import APIRouter

from sayso.accounts import deletion, service
from sayso.accounts.schemas import Account, AccountUpdate, PushSettings
from sayso.auth.dependencies import CurrentUser
from sayso.core.runtime import CurrentRuntime

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser, runtime: CurrentRuntime) -> Account:
    with runtime.transaction() as session:
        return Account.model_validate(service.rename_user(session, user.id, body.display_name))


@router.delete("", status_code=204)
def delete_account(user: CurrentUser, runtime: CurrentRuntime) -> None:
    """Delete the account with its records, uploads, sessions and connections."""
    deletion.delete_account(runtime, user.id)


@router.get("/push")
def get_push_settings(user: CurrentUser, runtime: CurrentRuntime) -> PushSettings:
    """Return the push token and notification toggle of the calling session."""
    with runtime.transaction() as session:
        return service.get_push_settings(session, user.session_id)


@router.put("/push")
def set_push_settings(
    body: PushSettings, user: CurrentUser, runtime: CurrentRuntime
) -> PushSettings:
    with runtime.transaction() as session:
        service.set_push_settings(session, user.session_id, body)
    return body
