import typer

cli = typer.Typer(help="Load and maintain the catalog.", no_args_is_help=True)
