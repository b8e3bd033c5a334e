from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.geometry import Bbox, Coordinates
from common.pagination import Page
from friendships.visibility import load_viewer
from tag_queries.feed import FeedSegment, find_feed_page, select_public_tags_nearby
from tag_queries.keyword_search import find_search_page
from tag_queries.map_tags import find_map_tags
from tag_queries.near import find_near_page
from tag_queries.popular import find_popular_tag_ids
from tag_queries.query_serializers import (
    FeedQuerySerializer,
    NearQuerySerializer,
    SearchQuerySerializer,
    TagFilterSerializer,
    ViewportQuerySerializer,
)
from tag_queries.results import load_pins, load_tags
from tag_queries.scope import TagScope
from tag_queries.serializers import NearTagPageSerializer, TagPageSerializer, TagPinPageSerializer
from tags.models import FILTER_FIELD_NAMES
from tags.views import TagCreateView

WORLD_BBOX = Bbox(-180, -90, 180, 90)


class TagCollectionView(TagCreateView):
    @extend_schema(
        operation_id="listMapTags",
        parameters=[ViewportQuerySerializer],
        responses=TagPinPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query, scope = _parse_query(request, ViewportQuerySerializer)
        selection = find_map_tags(scope, query["bbox"])
        body = {
            "results": load_pins(scope.viewer, selection.tag_ids, query["bbox"]),
            "next_cursor": None,
            "is_truncated": selection.is_truncated,
        }
        return Response(body)


class NearTagsView(APIView):
    @extend_schema(
        operation_id="listNearTags",
        parameters=[NearQuerySerializer],
        responses=NearTagPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query, scope = _parse_query(request, NearQuerySerializer)
        center = Coordinates(query["lat"], query["lng"])
        page = find_near_page(scope.select_all_tags(), center, query.get("cursor"))
        body = {
            "results": load_tags(scope.viewer, page.tag_ids),
            "next_cursor": page.next_cursor,
            "radius_meters": page.radius_meters,
        }
        return Response(body)


class PopularTagsView(APIView):
    @extend_schema(
        operation_id="listPopularTags",
        parameters=[ViewportQuerySerializer],
        responses=TagPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query, scope = _parse_query(request, ViewportQuerySerializer)
        tag_ids = find_popular_tag_ids(scope, query["bbox"])
        return _build_page_response(scope, Page(tag_ids, next_cursor=None))


class FeedView(APIView):
    @extend_schema(
        operation_id="listFeedTags", parameters=[FeedQuerySerializer], responses=TagPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query, scope = _parse_query(request, FeedQuerySerializer)
        match query.get("segment"):
            case FeedSegment.MINE:
                tags = scope.select_own_tags()
            case FeedSegment.FRIENDS:
                tags = scope.select_friend_tags()
            case FeedSegment.NEARBY:
                tags = select_public_tags_nearby(scope, Coordinates(query["lat"], query["lng"]))
            case _:
                tags = scope.select_all_tags()
        if "owner_id" in query:
            tags = tags.filter(owner_id=query["owner_id"])
        return _build_page_response(scope, find_feed_page(tags, query["cursor"]))


class SearchView(APIView):
    @extend_schema(
        operation_id="searchTags", parameters=[SearchQuerySerializer], responses=TagPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query, scope = _parse_query(request, SearchQuerySerializer)
        page = find_search_page(
            scope, query["q"], query.get("bbox", WORLD_BBOX), offset=query.get("cursor", 0)
        )
        return _build_page_response(scope, page)


def _parse_query(
    request: AuthenticatedRequest, serializer_class: type[TagFilterSerializer]
) -> tuple[dict[str, Any], TagScope]:
    serializer = serializer_class(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    query = serializer.validated_data
    field_filters = {name: query[name] for name in FILTER_FIELD_NAMES if name in query}
    return query, TagScope(load_viewer(request.user.id), query.get("owner_scope"), field_filters)


def _build_page_response(scope: TagScope, page: Page[UUID]) -> Response:
    tags = load_tags(scope.viewer, page.results)
    return Response({"results": tags, "next_cursor": page.next_cursor})
