from rest_framework import serializers

from accounts.models import Visibility
from common.pagination import CreationCursorField, PageSerializer
from import_export.models import ImportStatus
from import_export.parsed_file import NoticeCode
from tags.models import Category, VisitStatus


class ImportUploadSerializer(serializers.Serializer):
    file = serializers.FileField(allow_empty_file=True)


class ImportConfirmationSerializer(serializers.Serializer):
    visibility = serializers.ChoiceField(Visibility.choices, default=Visibility.PRIVATE)


class ImportQuerySerializer(serializers.Serializer):
    cursor = CreationCursorField()


class ImportSummarySerializer(serializers.Serializer):
    """`placeCount` is the sum of `newCount`, `duplicateCount` and `unlocatedCount`."""

    id = serializers.UUIDField()
    file_name = serializers.CharField()
    status = serializers.ChoiceField(ImportStatus.choices)
    visibility = serializers.ChoiceField(Visibility.choices)
    place_count = serializers.IntegerField()
    new_count = serializers.IntegerField()
    duplicate_count = serializers.IntegerField()
    unlocated_count = serializers.IntegerField()
    list_count = serializers.IntegerField()
    imported_count = serializers.IntegerField(help_text="Rises to newCount while the import runs.")
    created_at = serializers.DateTimeField()


class UnlocatedPlaceSerializer(serializers.Serializer):
    """A record without exact coordinates. Create its tag with this `id` to resolve it."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    address = serializers.CharField()
    note = serializers.CharField()
    labels = serializers.ListField(child=serializers.CharField())
    rating = serializers.IntegerField(allow_null=True)
    category = serializers.ChoiceField(Category.choices)
    subcategory = serializers.CharField(allow_null=True)
    visit_status = serializers.ChoiceField(VisitStatus.choices)
    list_ids = serializers.ListField(child=serializers.UUIDField())


class ImportNoticeSerializer(serializers.Serializer):
    code = serializers.ChoiceField(NoticeCode.choices)
    subject = serializers.CharField(help_text="The name of the record, list or file.")


class ImportDetailSerializer(ImportSummarySerializer):
    unlocated_places = UnlocatedPlaceSerializer(many=True)
    notices = ImportNoticeSerializer(many=True)


class ImportPageSerializer(PageSerializer):
    results = ImportSummarySerializer(many=True)
