from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from volvelle_server.apps.accounts.models import Account
from volvelle_server.apps.sync.schemas import PROTOCOL_VERSION
from volvelle_server.config.dependencies import DatabaseDependency
from volvelle_server.config.errors import describe_errors
from volvelle_server.config.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    service: Literal["volvelle"]
    protocol_version: int


@router.get("/health", responses=describe_errors())
async def get_health(database: DatabaseDependency) -> HealthResponse:
    """Identify the server and check that its database answers."""
    async with database.connect_autocommit() as connection:
        await connection.execute(select(Account.id).limit(1))
    return HealthResponse(service="volvelle", protocol_version=PROTOCOL_VERSION)
