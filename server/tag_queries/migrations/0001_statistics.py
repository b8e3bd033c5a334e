from django.db import migrations


class Migration(migrations.Migration):
    """Track the frequencies of 10,000 cells and words. Untracked ones are overestimated."""

    dependencies = [("tags", "0001_initial")]

    operations = [
        migrations.RunSQL(
            f"ALTER TABLE tags_tag ALTER COLUMN {column_name} SET STATISTICS 1000",
            reverse_sql=f"ALTER TABLE tags_tag ALTER COLUMN {column_name} SET STATISTICS -1",
        )
        for column_name in ("cell_ids", "search_vector")
    ]
