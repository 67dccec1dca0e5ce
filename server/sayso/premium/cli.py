from datetime import timedelta
from typing import Annotated

import typer
from sqlalchemy import select

from sayso.accounts.emails import normalize_email
from sayso.accounts.models import User
from sayso.core.clock import get_current_time
from sayso.core.runtime import open_runtime
from sayso.premium.service import extend_premium

cli = typer.Typer(help="Manage subscriptions.", no_args_is_help=True)


@cli.command("grant")
def grant_premium(
    email: Annotated[str, typer.Argument(parser=normalize_email, metavar="EMAIL")],
    days: Annotated[int, typer.Option(min=1, max=36_500, help="Counted from now.")] = 365,
) -> None:
    """Give an account premium. A subscription that ends later is left as it is."""
    with open_runtime() as runtime, runtime.transaction() as session:
        user_id = session.scalar(select(User.id).where(User.email == email))
        if user_id is None:
            raise typer.BadParameter("no account has this address", param_hint="EMAIL")
        user = extend_premium(session, user_id, get_current_time() + timedelta(days=days))
    typer.echo(f"{email} has premium until {user.premium_until:%Y-%m-%d %H:%M} UTC.")
