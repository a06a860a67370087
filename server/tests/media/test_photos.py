import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from tests.support.media_files import (
    BLUE,
    GREEN,
    UPRIGHT_COLORS,
    YELLOW,
    assert_quadrants,
    draw_quadrants,
    encode_image,
    read_sample,
)
from tests.support.spots import upload_file


@pytest.fixture
def convert_photo(ana, download_image):
    """Upload `content` and return the served photo and thumbnail."""

    def upload_and_download(content):
        response = upload_file(ana, content)
        assert (response.status_code, response.json.get("mediaType")) == (201, "photo")
        photo = download_image(response.json["mediaUrl"])
        assert (photo.format, photo.mode) == ("JPEG", "RGB")
        assert photo.size == (response.json["width"], response.json["height"])
        return photo, download_image(response.json["thumbUrl"])

    return upload_and_download


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def build_display_p3_profile():
    """Replace the primaries and the description of the sRGB profile."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    primaries = {
        b"rXYZ": (0.5151, 0.2412, -0.0011),
        b"gXYZ": (0.2920, 0.6922, 0.0419),
        b"bXYZ": (0.1571, 0.0666, 0.7841),
    }
    for tag, xyz in primaries.items():
        (offset,) = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile).replace("sRGB".encode("utf-16-be"), "P3  ".encode("utf-16-be"))


@pytest.mark.parametrize("orientation", [1, 3, 6, 8])
def test_rotated_photo_is_upright(convert_photo, orientation):
    photo, thumbnail = convert_photo(read_sample(f"photo_orientation_{orientation}.jpg"))

    assert photo.size == (480, 640)
    assert not photo.getexif()
    assert_quadrants(photo)
    assert_quadrants(thumbnail)


@pytest.mark.parametrize("orientation", [2, 4, 5, 7])
def test_mirrored_photo_is_upright(convert_photo, orientation):
    content = encode_image(draw_quadrants(), "JPEG", exif=build_exif(orientation))
    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    photo, _ = convert_photo(content)

    assert photo.size == expected.size
    assert_quadrants(photo, expected.resize((2, 2), Image.Resampling.NEAREST).get_flattened_data())


@pytest.mark.parametrize("image_format", ["HEIF", "AVIF", "PNG", "WEBP"])
def test_other_format_is_converted_and_rotated_once(convert_photo, image_format):
    sideways = draw_quadrants((96, 128)).transpose(Image.Transpose.ROTATE_90)

    photo, _ = convert_photo(encode_image(sideways, image_format, exif=build_exif(6).tobytes()))

    assert photo.size == (96, 128)
    assert_quadrants(photo)


def test_mpo_gives_its_first_picture(convert_photo):
    gain_map = Image.new("RGB", (32, 24), "gray")

    photo, _ = convert_photo(
        encode_image(draw_quadrants(), "MPO", save_all=True, append_images=[gain_map])
    )

    assert_quadrants(photo)


def test_bytes_after_the_jpeg_are_dropped(ana, client):
    motion_photo = read_sample("photo_progressive.jpg") + read_sample("video_no_audio.mp4")

    media = upload_file(ana, motion_photo).json

    assert media["mediaType"] == "photo"
    assert b"ftyp" not in client.get(media["mediaUrl"]).data


def test_served_files_have_no_metadata(ana, client):
    media = upload_file(ana, read_sample("photo_gps_exif_xmp.jpg")).json
    avatar_url = ana.patch("/me", json={"photoMediaId": media["id"]}).json["photoUrl"]

    for url in (media["mediaUrl"], media["thumbUrl"], avatar_url):
        content = client.get(url).data
        assert [marker for marker, _ in Image.open(BytesIO(content)).applist] == ["APP0"]
        assert b"Sample" not in content


def test_spot_position_comes_from_the_request_and_not_from_exif(ana, post_spot):
    media = upload_file(ana, read_sample("photo_gps_exif_xmp.jpg")).json

    spot = post_spot(ana, mediaId=media["id"], lat=1, lng=2)

    assert (spot["lat"], spot["lng"]) == (1, 2)


def test_progressive_photo_is_accepted(convert_photo):
    photo, _ = convert_photo(read_sample("photo_progressive.jpg"))

    assert photo.size == (640, 480)
    assert_quadrants(photo)


def test_grayscale_photo_keeps_its_luminance(convert_photo):
    photo, _ = convert_photo(read_sample("photo_grayscale.jpg"))

    assert photo.size == (640, 480)
    assert_quadrants(photo, [(value,) * 3 for value in (54, 182, 18, 237)], tolerance=3)


@pytest.mark.parametrize("mode", ["CMYK", "P"])
def test_other_color_mode_keeps_its_colors(convert_photo, mode):
    content = encode_image(draw_quadrants().convert(mode), "JPEG" if mode == "CMYK" else "PNG")

    assert_quadrants(convert_photo(content)[0])


def test_16_bit_values_are_scaled(convert_photo):
    photo, _ = convert_photo(encode_image(Image.new("I;16", (64, 48), 0x8000), "PNG"))

    assert_quadrants(photo, [(128, 128, 128)] * 4, tolerance=2)


def test_transparent_area_becomes_white(convert_photo):
    image = draw_quadrants().convert("RGBA")
    image.paste((0, 0, 0, 0), (0, 0, 32, 24))

    photo, _ = convert_photo(encode_image(image, "PNG"))

    assert_quadrants(photo, [(255, 255, 255), GREEN, BLUE, YELLOW])


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_display_p3_is_converted_to_srgb(convert_photo, image_format):
    srgb_red_in_p3 = Image.new("RGB", (64, 64), (234, 51, 35))

    photo, _ = convert_photo(
        encode_image(srgb_red_in_p3, image_format, icc_profile=build_display_p3_profile())
    )

    assert_quadrants(photo, [(255, 0, 0)] * 4, tolerance=15)


@pytest.mark.parametrize("metadata", [{"icc_profile": b"damaged"}, {"exif": b"Exif\0\0damaged"}])
def test_damaged_metadata_is_ignored(convert_photo, metadata):
    photo, _ = convert_photo(encode_image(draw_quadrants(), "JPEG", **metadata))

    assert_quadrants(photo, UPRIGHT_COLORS)


@pytest.mark.parametrize(
    ("input_size", "photo_size", "thumbnail_size"),
    [
        ((4032, 3024), (2048, 1536), (512, 384)),
        ((9000, 1000), (2048, 228), (768, 86)),
        ((5000, 1), (2048, 1), (768, 1)),
        ((30, 40), (30, 40), (30, 40)),
    ],
)
def test_photo_is_only_scaled_down(convert_photo, input_size, photo_size, thumbnail_size):
    photo, thumbnail = convert_photo(encode_image(draw_quadrants(input_size), "JPEG"))

    assert (photo.size, thumbnail.size) == (photo_size, thumbnail_size)


def test_photo_has_quality_80(convert_photo):
    reference = Image.open(BytesIO(encode_image(draw_quadrants(), "JPEG", quality=80)))

    photo, _ = convert_photo(encode_image(draw_quadrants(), "JPEG", quality=98))

    assert photo.quantization == reference.quantization
