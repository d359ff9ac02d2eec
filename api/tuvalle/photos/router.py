from fastapi import APIRouter

router = APIRouter(tags=["photos"])

MAX_BODY_BYTES = 10 * 1024 * 1024 + 64 * 1024
