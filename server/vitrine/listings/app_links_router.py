"""The files with which iOS and Android verify that the app may open this host's shared links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from vitrine.core.errors import NotFoundError
from vitrine.web.dependencies import Context

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not settings.apple_team_id:
        raise NotFoundError("not_found", "APPLE_TEAM_ID is not set")
    app_id = f"{settings.apple_team_id}.{settings.application_id}"
    details = [{"appIDs": [app_id], "components": [{"/": "/shared/*"}]}]
    return JSONResponse({"applinks": {"details": details}})


@router.get("/assetlinks.json")
async def get_android_association(context: Context) -> JSONResponse:
    settings = context.settings
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("not_found", "ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    relation = ["delegate_permission/common.handle_all_urls"]
    return JSONResponse([{"relation": relation, "target": target}])
