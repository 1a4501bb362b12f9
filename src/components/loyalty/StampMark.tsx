import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { LOGO_PATHS } from '@/theme/logo';
import { GIFT_PATH, type StampCardPalette } from '@/theme/stampCard';
import { fontFamilies } from '@/theme/typography';

// Fixed per index, so that a stamp keeps its angle between renders.
const TILT_DEGREES = [-11, 7, -4, 13, -8, 4, 10, -13, 5, -6, 9, -3];
const SEAL_POINT_COUNT = 20;

/** A disc with a scalloped edge, in a 100 × 100 view box. */
function buildSealPath(): string {
  const points = Array.from({ length: SEAL_POINT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEAL_POINT_COUNT;
    return `${(50 + 46 * Math.cos(angle)).toFixed(2)} ${(50 + 46 * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${points.join('A9.5 9.5 0 0 1 ')}Z`;
}

const SEAL_PATH = buildSealPath();

interface StampMarkProps {
  index: number;
  isGift: boolean;
  palette: StampCardPalette;
}

/** A collected stamp, which fills its parent. */
export function StampMark({ index, isGift, palette }: StampMarkProps) {
  const lineColor = isGift ? palette.onGift : palette.paper;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <G transform={`rotate(${TILT_DEGREES[index % TILT_DEGREES.length]} 50 50)`}>
        <Path d={SEAL_PATH} fill={isGift ? palette.gift : palette.ink} />
        <Circle
          cx={50}
          cy={50}
          r={39}
          fill="none"
          stroke={lineColor}
          strokeWidth={1.6}
          opacity={0.55}
        />
        {isGift ? (
          <GiftIcon color={lineColor} />
        ) : (
          <G transform="translate(18 18) scale(0.64)">
            {LOGO_PATHS.map((path) => (
              <Path key={path} d={path} fill={lineColor} />
            ))}
          </G>
        )}
      </G>
    </Svg>
  );
}

/** The outline of a stamp that is still to be collected. */
export function EmptyStampMark({ index, isGift, palette }: StampMarkProps) {
  const color = isGift ? palette.gift : palette.ink;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Circle
        cx={50}
        cy={50}
        r={45}
        fill={color}
        fillOpacity={isGift ? 0.16 : 0.07}
        stroke={color}
        strokeOpacity={isGift ? 1 : 0.55}
        strokeWidth={2.6}
        strokeDasharray="5 6.78"
        strokeLinecap="round"
      />
      {isGift ? (
        <GiftIcon color={color} />
      ) : (
        <SvgText
          x={50}
          y={60}
          textAnchor="middle"
          fontSize={29}
          fontFamily={fontFamilies.heading}
          fill={color}
          opacity={0.75}
        >
          {index + 1}
        </SvgText>
      )}
    </Svg>
  );
}

function GiftIcon({ color }: { color: string }) {
  return (
    <Path
      d={GIFT_PATH}
      fill="none"
      stroke={color}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
