import { clsx } from 'clsx';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { lightColors } from '@/theme/colors';

const QUIET_ZONE_RATIO = 0.13;
const CORNER_CLASS_NAMES = [
  'left-1.5 top-1.5 rounded-tl-chip border-l-[3px] border-t-[3px]',
  'right-1.5 top-1.5 rounded-tr-chip border-r-[3px] border-t-[3px]',
  'bottom-1.5 left-1.5 rounded-bl-chip border-b-[3px] border-l-[3px]',
  'bottom-1.5 right-1.5 rounded-br-chip border-b-[3px] border-r-[3px]',
];

interface QrPanelProps {
  value: string;
  label: string;
  /** The width of the panel, quiet zone included. */
  size: number;
}

/** Black on white in both colour schemes. */
export function QrPanel({ value, label, size }: QrPanelProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center self-center rounded-card bg-white"
      style={{ width: size, height: size }}
    >
      <QRCode
        value={value}
        size={Math.round(size * (1 - 2 * QUIET_ZONE_RATIO))}
        color={lightColors.black}
        backgroundColor={lightColors.white}
      />
      {CORNER_CLASS_NAMES.map((className) => (
        <View key={className} className={clsx('absolute h-5 w-5 border-brand', className)} />
      ))}
    </View>
  );
}
