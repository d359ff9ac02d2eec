from fastapi import APIRouter

router = APIRouter(tags=["offline_areas"])
