"""Subsets the app's Inter files for the HTML pages and map snapshots. See docs/credits.md."""

import shutil
import subprocess
import sys
from pathlib import Path

SOURCE_DIRECTORY = Path(__file__).parents[2] / "assets/fonts"
OUTPUT_DIRECTORY = Path(__file__).parents[1] / "hereabouts/web/static/fonts"

# Latin with every accent that place names use, and punctuation. Browsers fall back for the rest.
UNICODE_RANGES = "20-7E,A0-24F,259,2B0-36F,1E00-1EFF,2010-2027,2039-203A,20AC,2212"


def build_web_fonts() -> None:
    for weight in ("Regular", "SemiBold", "Bold"):
        arguments = [
            str(SOURCE_DIRECTORY / f"Inter-{weight}.ttf"),
            f"--output-file={OUTPUT_DIRECTORY / f'Inter-{weight}.woff2'}",
            f"--unicodes={UNICODE_RANGES}",
            "--layout-features=kern,mark,mkmk,ccmp,tnum",
            "--flavor=woff2",
            "--no-hinting",
        ]
        subprocess.run([sys.executable, "-m", "fontTools.subset", *arguments], check=True)
    shutil.copy(SOURCE_DIRECTORY / "OFL.txt", OUTPUT_DIRECTORY)


if __name__ == "__main__":
    build_web_fonts()
