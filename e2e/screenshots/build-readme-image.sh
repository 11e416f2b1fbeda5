#!/bin/sh
# Joins five captures of `npm run screenshots` into docs/images/screens.webp. Needs ImageMagick.
set -eu
cd "$(dirname "$0")"

frame_directory=$(mktemp -d)
trap 'rm -r "$frame_directory"' EXIT

index=0
for name in sq-light/feed sq-light/job sq-light/chat sq-light/board en-dark/applications; do
  index=$((index + 1))
  # A capture is 780×1688. It gets rounded corners, then a bezel of 14 px and a camera cutout.
  convert -size 780x1688 xc:none -draw 'roundrectangle 0,0 779,1687 88,88' \
    "output/$name.png" -compose SrcIn -composite \
    -compose Over -background none -gravity center -extent 848x1720 \
    \( -size 848x1720 xc:none -fill '#2A3140' -draw 'roundrectangle 20,2 827,1717 102,102' \) \
    -compose DstOver -composite \
    -fill black -draw 'roundrectangle 324,38 523,94 28,28' "$frame_directory/$index.png"
done

convert "$frame_directory"/*.png +append -resize 2400x -quality 85 ../../docs/images/screens.webp
