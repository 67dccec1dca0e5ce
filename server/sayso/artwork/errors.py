from sayso.core.errors import ApiError


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"
    default_message = "The file exceeds the size limit."


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"
    default_message = "The file is not a complete JPEG, PNG, WebP, AVIF or GIF image."
