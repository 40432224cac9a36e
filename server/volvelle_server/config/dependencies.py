"""Route dependencies for the objects that `create_application` shares between requests."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from volvelle_server.config.database import Database
from volvelle_server.config.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.state.database
    return database


SettingsDependency = Annotated[Settings, Depends(get_settings)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
