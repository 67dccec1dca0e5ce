from fastapi import APIRouter

router = APIRouter(tags=["catalog"])
public_router = APIRouter(tags=["catalog"])
