import {useId} from 'react';
import Svg, {Defs, G, Path, Pattern, Rect} from 'react-native-svg';

const TILE_SIZE = 480;
const UNITS_PER_DEGREE = 1250;

const LIGHT_PALETTE = {
  land: '#F1F2EA',
  town: '#E9E7DC',
  park: '#D2E4CB',
  water: '#B3D7DA',
  street: '#FFFFFF',
  highway: '#F3DFAE',
};
const DARK_PALETTE = {
  land: '#1A2826',
  town: '#20302D',
  park: '#1D392E',
  water: '#17434B',
  street: '#2F423F',
  highway: '#554B2F',
};

// Each line that leaves the tile enters the opposite edge at the same offset.
const TOWNS =
  'M150 150q60-44 140-22t62 96-44 108-132 14-58-92 32-104ZM20 370q34-26 76-8t18 58-62 30-32-80ZM372 40q44-18 76 10t-4 66-74 0 2-76Z';
const PARKS =
  'M22 40q40-30 84-10t14 64-56 44-52-32 10-66ZM368 330q44-22 80 8t8 80-78 30-34-62 24-56ZM262 160l38-6 8 34-40 8ZM170 286l34 4-4 32-36-6ZM196 402q34-18 62 2t-2 48-62 2 2-52ZM232 30q30-14 54 4t-6 42-50 0 2-46ZM398 160q30-10 48 8t-10 34-44-4 6-38Z';
const LAKES =
  'M392 366q22-14 38 4t-4 36-40 4 6-44ZM52 66q18-12 32 2t-6 28-32 0 6-30Z';
const RIVER =
  'M0 250C50 250 70 196 130 208S200 282 262 260 330 214 376 240 440 250 480 250';
const CREEKS = 'M130 208C112 170 84 150 70 92M376 240C366 290 404 310 408 366';
const STREETS =
  'M140 176l196-22M128 204l216-24M124 236l226-26M124 268l222-26M134 298l200-22M152 326l164-18M162 146l22 196M194 132l24 218M226 126l24 224M258 124l24 218M290 130l22 196M320 146l16 146M18 388l94-8M16 412l98-8M30 434l72-6M44 360l6 86M72 358l8 90M364 62l92 8M360 88l92 8M392 36l-8 88M424 38l-8 88';
const ROADS =
  'M0 140C80 140 110 160 190 110S400 140 480 140M0 400C90 400 130 372 220 378S330 300 400 306 440 400 480 400M90 0C90 40 150 70 136 160S60 300 62 380 90 440 90 480M410 0C410 80 372 120 362 210S300 380 330 430 410 450 410 480';
const HIGHWAYS =
  'M0 320C90 320 150 250 236 214S400 320 480 320M190 0C190 90 236 130 244 230S190 390 190 480';

export function FakeTerrain({viewport, longitudeScale, isDark}) {
  const patternId = useId();
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const unitsPerPoint = UNITS_PER_DEGREE / viewport.pointsPerDegree;
  const width = viewport.width * unitsPerPoint;
  const height = viewport.height * unitsPerPoint;
  const x =
    ((viewport.longitude * longitudeScale * UNITS_PER_DEGREE) % TILE_SIZE) -
    width / 2;
  const y = ((-viewport.latitude * UNITS_PER_DEGREE) % TILE_SIZE) - height / 2;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      aria-hidden>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          width={TILE_SIZE}
          height={TILE_SIZE}>
          <Rect width={TILE_SIZE} height={TILE_SIZE} fill={palette.land} />
          <Path d={TOWNS} fill={palette.town} />
          <Path d={PARKS} fill={palette.park} />
          <Path d={LAKES} fill={palette.water} />
          <G fill="none" strokeLinecap="round">
            <Path d={STREETS} stroke={palette.street} strokeWidth={1.2} />
            <Path d={RIVER} stroke={palette.water} strokeWidth={10} />
            <Path d={CREEKS} stroke={palette.water} strokeWidth={2.5} />
            <Path d={ROADS} stroke={palette.street} strokeWidth={3} />
            <Path d={HIGHWAYS} stroke={palette.highway} strokeWidth={4} />
          </G>
        </Pattern>
      </Defs>
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        fill={`url(#${patternId})`}
      />
    </Svg>
  );
}
