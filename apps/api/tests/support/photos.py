from io import BytesIO

from PIL import Image

from tests.support.http import parse_response


def build_image(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).save(output, image_format, **save_options)
    return output.getvalue()


def build_upload(property_, content=None, **fields):
    return {
        "data": {"propertyId": property_["id"], **fields},
        "files": {"file": ("photo.jpg", build_image() if content is None else content)},
    }


def post_photo(client, property_, content=None, **fields):
    return client.post("/photos", **build_upload(property_, content, **fields))


def upload_photo(client, property_, content=None, **fields):
    return parse_response(post_photo(client, property_, content, **fields), 201)
