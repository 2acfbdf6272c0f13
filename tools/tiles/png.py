"""Encodes 2-bit indexed PNGs in two parts: a header that holds the palette, and a body that holds the pixels.

Any header followed by any body is a valid PNG, so the archive stores each tile once for both color schemes.
"""

import io
import struct
import zlib

import deflate
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from tiles.grid import TILE_SIZE

SIGNATURE = b"\x89PNG\r\n\x1a\n"
BIT_DEPTH = 2
INDEXED_COLOR_TYPE = 3
# libdeflate's highest level: about 6% smaller output than level 9, and 20 times slower.
COMPRESSION_LEVEL = 12

Pixels = NDArray[np.uint8]


def encode_chunk(chunk_type: bytes, data: bytes) -> bytes:
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", zlib.crc32(chunk_type + data))


def encode_header(palette: bytes) -> bytes:
    properties = struct.pack(">IIBBBBB", TILE_SIZE, TILE_SIZE, BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0)
    return SIGNATURE + encode_chunk(b"IHDR", properties) + encode_chunk(b"PLTE", palette)


def encode_body(pixels: Pixels) -> bytes:
    packed_rows = pixels[:, 0::4] << 6 | pixels[:, 1::4] << 4 | pixels[:, 2::4] << 2 | pixels[:, 3::4]
    # Each row starts with its filter type; 0 is none.
    scanlines = np.insert(packed_rows, 0, 0, axis=1).tobytes()
    image_data = bytes(deflate.zlib_compress(scanlines, COMPRESSION_LEVEL))
    return encode_chunk(b"IDAT", image_data) + encode_chunk(b"IEND", b"")


def decode_body(body: bytes) -> Pixels:
    black_palette = bytes(3 * 2**BIT_DEPTH)
    return np.array(Image.open(io.BytesIO(encode_header(black_palette) + body)))
