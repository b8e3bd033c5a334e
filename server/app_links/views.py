"""What a browser or a phone's operating system requests for a link that opens the app."""

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

APP_PATH_PATTERNS = ["/magic/*", "/share/*"]


@require_safe
def render_shared_tag_page(request: HttpRequest, **path_parameters: object) -> HttpResponse:
    return _render_landing_page(
        request,
        title="A place was shared with you",
        message="Open it in the app to see it on the map and save it to your lists.",
    )


@require_safe
def render_shared_list_page(request: HttpRequest, **path_parameters: object) -> HttpResponse:
    return _render_landing_page(
        request,
        title="A list was shared with you",
        message="Open it in the app to see all of its places on one map.",
    )


@require_safe
def render_magic_link_page(request: HttpRequest, **path_parameters: object) -> HttpResponse:
    return _render_landing_page(
        request,
        title="Finish signing in",
        message="Your link works once, in the Pinfolio app.",
    )


def _render_landing_page(request: HttpRequest, *, title: str, message: str) -> HttpResponse:
    """Render the page without a query, so that it cannot reveal a record or consume a token."""
    app_url = f"{settings.APP_URL_SCHEME}://{request.path_info.removeprefix('/')}"
    template_context = {"app_url": app_url, "message": message, "title": title}
    response = render(request, "app_links/landing_page.html", template_context)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    response["Referrer-Policy"] = "no-referrer"
    response["X-Robots-Tag"] = "noindex"
    return response


@require_safe
def render_android_association(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404("ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APP_IDENTIFIER,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)


@require_safe
def render_ios_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404("APPLE_TEAM_ID is not set.")
    app_ids = [f"{settings.APPLE_TEAM_ID}.{settings.APP_IDENTIFIER}"]
    components = [{"/": path_pattern} for path_pattern in APP_PATH_PATTERNS]
    return JsonResponse(
        {
            "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
            # Password AutoFill stores the app's passwords under this domain.
            "webcredentials": {"apps": app_ids},
        }
    )
