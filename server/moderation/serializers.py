from rest_framework import serializers

from common.fields import NormalizedCharField
from moderation.models import MAX_REPORT_NOTE_LENGTH, ReportReason, ReportTargetType


class ReportCreateSerializer(serializers.Serializer):
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    note = NormalizedCharField(max_length=MAX_REPORT_NOTE_LENGTH, allow_blank=True, default="")
