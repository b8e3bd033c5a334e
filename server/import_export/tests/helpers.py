import io
import json
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.models import Visibility
from import_export.models import ImportStatus
from import_export.readers.files import read_file
from import_export.services import preview_import
from import_export.tasks import run_import
from lists.models import TagList


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def build_upload(content, file_name="Trip.csv"):
    return SimpleUploadedFile(file_name, encode_content(content))


def build_feature(properties, coordinates=(9.19, 45.46)):
    geometry = {"type": "Point", "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


def build_kml(body):
    return f'<kml xmlns="http://www.opengis.net/kml/2.2"><Document>{body}</Document></kml>'


def build_placemark(name, extra_elements=""):
    point = "<Point><coordinates>\n 9.19,45.46,0 \n</coordinates></Point>"
    return f"<Placemark><name>{name}</name>{extra_elements}{point}</Placemark>"


def build_csv(place_count):
    return "name,lat,lng\n" + "".join(f"Place {index},45,9\n" for index in range(place_count))


def build_zip(contents_by_path):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for path, content in contents_by_path.items():
            archive.writestr(path, content)
    return output.getvalue()


def parse_file(content, file_name="Trip.txt"):
    return read_file(encode_content(content), file_name)


def parse_place(content):
    [place] = parse_file(content).places
    return place


def get_titles_by_list(parsed_file):
    return {
        item.name: [place.title for place in item.places] for item in parsed_file.lists.values()
    }


def preview_file(owner, content, file_name="Trip.csv"):
    return preview_import(owner=owner, file=build_upload(content, file_name))


def finish_import(previewed_import, visibility=Visibility.PRIVATE):
    previewed_import.status = ImportStatus.RUNNING
    previewed_import.visibility = visibility
    previewed_import.save(update_fields=["status", "visibility"])
    run_import(str(previewed_import.id))
    previewed_import.refresh_from_db()
    return previewed_import


def import_file(owner, content, file_name="Trip.csv", visibility=Visibility.PRIVATE):
    return finish_import(preview_file(owner, content, file_name), visibility)


def load_titles_by_list(owner):
    return {
        tag_list.name: list(
            tag_list.saves.order_by("sort_index").values_list("tag__title", flat=True)
        )
        for tag_list in TagList.objects.filter(owner=owner)
    }
