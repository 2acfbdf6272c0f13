from fastapi import APIRouter

from seaward.accounts.dependencies import LockedMemberDep
from seaward.accounts.schemas import MemberProfile, MemberUpdate
from seaward.dependencies import SessionDep
from seaward.errors import describe_errors
from seaward.members import service

router = APIRouter(tags=["accounts"])


@router.get("/me", responses=describe_errors(401))
async def get_member(member: LockedMemberDep) -> MemberProfile:
    return MemberProfile.model_validate(member, from_attributes=True)


@router.patch("/me", responses=describe_errors(401))
async def update_member(body: MemberUpdate, member: LockedMemberDep, session: SessionDep) -> MemberProfile:
    await service.set_first_name(session, member, body.first_name)
    return MemberProfile.model_validate(member, from_attributes=True)


@router.delete("/me", status_code=204, responses=describe_errors(401))
async def delete_member(member: LockedMemberDep, session: SessionDep) -> None:
    """Delete the account with all its data, and revoke all its sessions."""
    await service.delete_account(session, member)
