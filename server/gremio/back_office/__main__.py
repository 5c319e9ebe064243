from gremio.back_office.cli import app

app(prog_name="gremio")
