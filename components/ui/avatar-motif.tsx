import { Circle, Path } from 'react-native-svg';

import { selectByHash } from '@/utils/text/hashing';

type MotifShape = {
  /** SVG path data in the avatar's 100 × 120 box. */
  paths: { data: string; opacity: number }[];
  highlight?: { cx: number; cy: number; r: number; opacity: number };
};

const RAYS: MotifShape = {
  paths: [
    {
      data: 'M50 120L-94 72L-76 36zM50 120L-46 3L-13-18zM50 120L30-30H70zM50 120L113-18L146 3zM50 120L176 36L194 72z',
      opacity: 0.5,
    },
    { data: 'M25 124a25 25 0 0 1 50 0z', opacity: 1 },
  ],
};

const HILLS: MotifShape = {
  paths: [
    { data: 'M-34 138a48 48 0 0 1 96 0z', opacity: 0.6 },
    { data: 'M38 142a50 50 0 0 1 100 0z', opacity: 1 },
  ],
  highlight: { cx: 73, cy: 28, r: 9, opacity: 0.7 },
};

const GABLES: MotifShape = {
  paths: [{ data: 'M0 120v-14l17-14 16 14 17-14 17 14 16-14 17 14v14z', opacity: 1 }],
  highlight: { cx: 50, cy: 58, r: 36, opacity: 0.32 },
};

const INNER_ARCH: MotifShape = {
  paths: [
    { data: 'M6.5 120V50a43.5 43.5 0 0 1 87 0v70h-7V50a36.5 36.5 0 0 0-73 0v70z', opacity: 0.85 },
    { data: 'M0 120V0h100v120H79V50a29 29 0 0 0-58 0v70z', opacity: 0.25 },
  ],
};

const CHECKER: MotifShape = {
  paths: [
    {
      data: 'M0 107.5V120h12.5V95H25v25h12.5V95H50v25h12.5V95H75v25h12.5V95H100v12.5z',
      opacity: 1,
    },
  ],
  highlight: { cx: 50, cy: 58, r: 33, opacity: 0.38 },
};

const BLINDS: MotifShape = {
  paths: [
    { data: 'M0 3h100v6H0zM0 13h100v6H0zM0 23h100v6H0z', opacity: 0.8 },
    { data: `M0 120${'a12.5 12.5 0 0 1 25 0'.repeat(4)}z`, opacity: 1 },
  ],
};

const MOTIFS = [RAYS, HILLS, GABLES, INNER_ARCH, CHECKER, BLINDS] as const;

export function AvatarMotif({ hash, color }: { hash: number; color: string }) {
  const { paths, highlight } = selectByHash(MOTIFS, hash >>> 8);
  return (
    <>
      {highlight && <Circle fill="white" {...highlight} />}
      {paths.map(({ data, opacity }) => (
        <Path key={data} d={data} fill={color} opacity={opacity} />
      ))}
    </>
  );
}
