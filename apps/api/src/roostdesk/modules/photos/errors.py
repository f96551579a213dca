from roostdesk.core.errors import ApiError


class UnsupportedPhotoFormatError(ApiError):
    code = "unsupported_photo_format"
    reason = "This file is not a photo. Choose a JPEG, PNG or WebP image."
    field_name = "file"


class CorruptPhotoError(ApiError):
    code = "corrupt_photo"
    reason = "This photo is damaged or incomplete. Take or choose it again."
    field_name = "file"


class PhotoTooLargeError(ApiError):
    status_code = 413
    code = "photo_too_large"
    reason = (
        "This photo is too large. Choose one of up to {megabytes} MB and {megapixels} megapixels."
    )
    field_name = "file"


class PhotoNotAvailableError(ApiError):
    code = "photo_not_available"
    reason = "This photo is not available. Add it again."
    field_name = "photoId"
