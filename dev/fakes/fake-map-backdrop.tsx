import { Fragment, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, G, Path, Pattern, Rect, Svg, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { Coordinates } from '@/server/src/shared/distance';
import { type MapCamera, projectPoint } from '@/utils/location/map-projection';

// A sketch of Brooklyn. Its coordinates are screen offsets from this camera.
const DRAWING_CAMERA = { lat: 40.777, lng: -74.008, zoom: 12.03 };
const MIN_LABEL_ZOOM = 11.5;
const LABEL_FONT_SIZE = 11;
const LABEL_CLEARANCE = { x: 64, y: 30 };

/** The first street grid also covers the rest of the world. */
const STREET_GRIDS = [
  { angle: -8, outline: 'M130 240L230 300L400 410V440L120 390L-9 330z' },
  { angle: 29, outline: 'M-200-400H290L130 240L-200 450z' },
  { angle: -18, outline: 'M290-400H800V-100L230 300L130 240z' },
  { angle: 38, outline: 'M800-100V510L400 440V410L230 300z' },
  { angle: 7, outline: 'M120 390L800 510V1100H290z' },
  { angle: 32, outline: 'M-9 330L120 390L290 1100H-200V450z' },
];
const MINOR_STREETS = 'M0 17H116M0 32H116M0 47H116M0 62H116M31 0V75M60 0V75M89 0V75';
const MAJOR_STREETS = 'M0 2H116M2 0V75';
const HIGHWAYS = [
  'M-60 760L-5 540C40 470 36 400 62 330C76 300 140 322 166 290S214 216 260 190S340 130 400 110L800-30',
  'M48 362L120 390L800 510',
  'M58 244L120 390L168 480L340 1100',
  'M110 208L190 238L230 300L800 670',
].join('');
const WATER = [
  'M290-400L180-5C172 60 138 110 136 160C134 200 126 232 96 244C60 256 22 262-5 300Q-50 310-30 200',
  'L110-400H50L-90 200Q-120 340-210 440T-140 800L-300 1100H-40Q-130 700-5 470C14 450 8 410 22 376',
  'C36 340 40 300 72 286C100 276 118 296 140 276C162 250 164 206 168 168C172 120 204 70 214-5L310-400z',
  'M136 526q14-10 22 2q-6 16-20 14z',
].join('');
const CREEK = 'M176 108C216 92 240 122 268 142S300 176 306 204';
const PARKS = [
  'M132 446L160 476L172 536L136 556L100 510zM56 528l40 26-18 44-50-30zM196 176l26-8 8 22-26 9z',
  'M104 330l24-3 3 22-24 3zM346 352l50-30v66l-22 4zM262 432l24 3-2 17-24-3zM70 150l20 11-9 16-20-11z',
].join('');
const LABELS = [
  { text: 'MANHATTAN', x: 60, y: 140 },
  { text: 'GREENPOINT', x: 240, y: 150 },
  { text: 'WILLIAMSBURG', x: 226, y: 208 },
  { text: 'BUSHWICK', x: 318, y: 306 },
  { text: 'FORT GREENE', x: 100, y: 368 },
  { text: 'BED-STUY', x: 200, y: 385 },
  { text: 'PARK SLOPE', x: 104, y: 426 },
  { text: 'FLATBUSH', x: 226, y: 560 },
];

/** Hair spaces track the letters, and keep a label from matching a text query in a test. */
function spaceLetters(text: string): string {
  return [...text].join('\u200a');
}

type FakeMapBackdropProps = {
  camera: MapCamera;
  width: number;
  height: number;
  hasLabels: boolean;
  /** A label that one of these would overlap is not drawn. */
  markers: Coordinates[];
};

export function FakeMapBackdrop({
  camera,
  width,
  height,
  hasLabels,
  markers,
}: FakeMapBackdropProps) {
  const { colors } = useTheme();
  const patternId = useId();
  const scale = 2 ** (camera.zoom - DRAWING_CAMERA.zoom);
  const center = projectPoint(camera, DRAWING_CAMERA);
  const bounds = {
    x: center.x - width / scale / 2,
    y: center.y - height / scale / 2,
    width: width / scale,
    height: height / scale,
  };
  // Streets widen more slowly than the map zooms in.
  const strokeScale = Math.min(1, scale ** -0.6);
  const markerPositions = markers.map((marker) => projectPoint(marker, DRAWING_CAMERA));
  const uncoveredLabels = LABELS.filter((label) =>
    markerPositions.every(
      ({ x, y }) =>
        Math.abs(label.x - x) * scale > LABEL_CLEARANCE.x ||
        Math.abs(label.y - y) * scale > LABEL_CLEARANCE.y,
    ),
  );

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {STREET_GRIDS.map(({ angle }, index) => (
          <Pattern
            key={angle}
            id={`${patternId}${index}`}
            width={116}
            height={75}
            patternUnits="userSpaceOnUse"
            patternTransform={`rotate(${angle})`}
          >
            <Path d={MINOR_STREETS} stroke={colors.mapStreet} strokeWidth={1.5 * strokeScale} />
            <Path d={MAJOR_STREETS} stroke={colors.mapStreet} strokeWidth={3.6 * strokeScale} />
          </Pattern>
        ))}
      </Defs>
      <Rect {...bounds} fill={colors.mapLand} />
      <Rect {...bounds} fill={`url(#${patternId}0)`} />
      {STREET_GRIDS.map(({ outline }, index) => (
        <Fragment key={outline}>
          <Path d={outline} fill={colors.mapLand} />
          <Path
            d={outline}
            fill={`url(#${patternId}${index})`}
            stroke={colors.mapStreet}
            strokeWidth={5 * strokeScale}
          />
        </Fragment>
      ))}
      <Path d={PARKS} fill={colors.mapPark} />
      <Path d={WATER} fill={colors.mapWater} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={CREEK} stroke={colors.mapWater} strokeWidth={7} />
        <Path
          d={HIGHWAYS}
          stroke={`${colors.ringGradientStart}59`}
          strokeWidth={6.5 * strokeScale}
        />
        <Path d={HIGHWAYS} stroke={colors.accentContainer} strokeWidth={4.5 * strokeScale} />
      </G>
      {hasLabels &&
        camera.zoom >= MIN_LABEL_ZOOM &&
        uncoveredLabels.map(({ text, ...position }) => (
          <Text
            key={text}
            {...position}
            textAnchor="middle"
            fill={colors.textSecondary}
            fontFamily={FONTS.bold}
            fontSize={LABEL_FONT_SIZE / scale}
          >
            {spaceLetters(text)}
          </Text>
        ))}
    </Svg>
  );
}
