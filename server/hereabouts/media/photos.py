"""Conversion of a photo to an upright sRGB JPEG without metadata, and its thumbnail."""

from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError
from pillow_heif import register_heif_opener

from hereabouts.core.errors import ApiError
from hereabouts.media.limits import PHOTO_MAX_EDGE_PX, PHOTO_MAX_INPUT_PIXELS, UnreadableMediaError
from hereabouts.media.models import MediaFile, MediaType
from hereabouts.media.processed import ProcessedMedia, fit_size, write_thumbnail

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)

# The JPEG plug-in also opens MPO, which is a JPEG followed by a depth or gain map.
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")
PHOTO_QUALITY = 80
DECODER_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# `ImageOps.exif_transpose` also rewrites the EXIF block, which fails on some phones' tags.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class PhotoTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"photo exceeds {PHOTO_MAX_INPUT_PIXELS} pixels"
        super().__init__(422, "media_resolution_too_high", message)


def process_photo(input_path: Path, output_directory: Path) -> ProcessedMedia | None:
    """Return None if the file is in none of `PHOTO_FORMATS`."""
    with input_path.open("rb") as input_file:
        try:
            photo = decode_photo(Image.open(input_file, formats=PHOTO_FORMATS))
        except UnidentifiedImageError:
            return None
        except Image.DecompressionBombError:
            raise PhotoTooLargeError from None
        except DECODER_ERRORS as error:
            raise UnreadableMediaError("the image data is truncated or damaged") from error

    photo_path = output_directory / MediaFile.PHOTO
    photo.save(photo_path, quality=PHOTO_QUALITY)
    thumbnail_path = write_thumbnail(photo, output_directory)
    paths = {MediaFile.PHOTO: photo_path, MediaFile.THUMBNAIL: thumbnail_path}
    return ProcessedMedia(MediaType.PHOTO, photo.size, None, paths)


def decode_photo(image: Image.Image) -> Image.Image:
    if image.width * image.height > PHOTO_MAX_INPUT_PIXELS:
        raise PhotoTooLargeError
    size = fit_size(image.size, PHOTO_MAX_EDGE_PX, PHOTO_MAX_EDGE_PX)
    # A large JPEG is decoded at a half or a quarter of its size, which bounds time and memory.
    image.draft(None, size)
    image.load()
    transposition = read_transposition(image)
    icc_profile = image.info.get("icc_profile")

    image = convert_to_opaque_8_bit(image)
    if image.size != size:
        image = image.resize(size, Image.Resampling.LANCZOS)
    if icc_profile:
        image = apply_icc_profile(image, icc_profile)
    if image.mode != "RGB":
        image = image.convert("RGB")
    if transposition is not None:
        image = image.transpose(transposition)
    # The comment is the only metadata that Pillow copies to a JPEG by default.
    image.info.pop("comment", None)
    return image


def read_transposition(image: Image.Image) -> Image.Transpose | None:
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except DECODER_ERRORS:
        # Damaged metadata does not make the pixels unusable.
        return None
    return TRANSPOSITION_BY_ORIENTATION.get(orientation)


def convert_to_opaque_8_bit(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` alone clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def apply_icc_profile(image: Image.Image, icc_profile: bytes) -> Image.Image:
    """Convert to sRGB. A profile that is damaged or does not match `image.mode` is ignored."""
    try:
        profile = ImageCms.getOpenProfile(BytesIO(icc_profile))
        if ImageCms.getProfileDescription(profile).startswith("sRGB"):
            return image
        return ImageCms.buildTransform(profile, SRGB_PROFILE, image.mode, "RGB").apply(image)
    except ImageCms.PyCMSError:
        return image
