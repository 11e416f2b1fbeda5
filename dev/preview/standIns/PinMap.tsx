import type { PinMapProps } from '@zanat/mobile/src/dependencies';
import { useActiveColorScheme, useColors } from '@zanat/mobile/src/hooks/useColors';
import { getKmPerLongitudeDegree, KM_PER_LATITUDE_DEGREE } from '@zanat/mobile/src/lib/position';
import type { MouseEvent } from 'react';

const SPAN_PX = 360;
const COLORS_BY_SCHEME = {
  light: { land: '#EEF0E9', street: '#FFFFFF', park: '#CFE8C8', water: '#BFE0F5' },
  dark: { land: '#1D232E', street: '#343D4E', park: '#1C3529', water: '#16324A' },
};
const STREET_OFFSETS_PX = [
  -470, -400, -320, -255, -180, -115, -45, 20, 95, 160, 240, 305, 380, 450,
];
const STREETS_PATH = STREET_OFFSETS_PX.map(
  (offset) => `M${offset} -600v1200M-600 ${offset}h1200`,
).join('');
const PIN_PATH = 'M0 0C-5-9-13-15-13-24a13 13 0 0 1 26 0C13-15 5-9 0 0Z';

/** Draws the same imaginary streets for every place. The pin and the taps are to scale. */
export function PinMap({ centre, spanKm, pin, onPinChange }: PinMapProps): React.JSX.Element {
  const colors = useColors();
  const pixelsPerLatitudeDegree = (SPAN_PX / spanKm) * KM_PER_LATITUDE_DEGREE;
  const pixelsPerLongitudeDegree = (SPAN_PX / spanKm) * getKmPerLongitudeDegree(centre.lat);

  function movePin(event: MouseEvent<SVGSVGElement>): void {
    const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
    onPinChange?.({
      lat: centre.lat - (event.clientY - top - height / 2) / pixelsPerLatitudeDegree,
      lng: centre.lng + (event.clientX - left - width / 2) / pixelsPerLongitudeDegree,
    });
  }

  return (
    <svg width="100%" height="100%" style={{ position: 'absolute' }} onClick={movePin}>
      <svg x="50%" y="50%" overflow="visible">
        <Streets />
        {pin && (
          <svg
            x={(pin.lng - centre.lng) * pixelsPerLongitudeDegree}
            y={(centre.lat - pin.lat) * pixelsPerLatitudeDegree}
            overflow="visible"
          >
            <path d={PIN_PATH} fill={colors.accent} />
            <circle cy={-24} r={5} fill={colors.onAccent} />
          </svg>
        )}
      </svg>
    </svg>
  );
}

function Streets(): React.JSX.Element {
  const colors = COLORS_BY_SCHEME[useActiveColorScheme()];
  return (
    <g transform="rotate(-9)" fill="none">
      <rect x={-1000} y={-1000} width={2000} height={2000} fill={colors.land} />
      <path d="M95-45h65v65H95ZM-115 160h135v80h-135ZM20-320h75v140H20Z" fill={colors.park} />
      <path d={STREETS_PATH} stroke={colors.street} strokeWidth={5} />
      <path
        d="M-60-600C-260-300-90-120-150 20S-120 380-260 600"
        stroke={colors.water}
        strokeWidth={26}
      />
      <path d="M-600 150C-200 60 60 110 600-60" stroke={colors.street} strokeWidth={11} />
    </g>
  );
}
