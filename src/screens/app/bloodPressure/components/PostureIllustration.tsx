import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';

const PATHS = {
  floor: 'M40 166H280',
  chair: 'M88 62L92 126H142M94 126V164M138 126V164',
  table: 'M136 99H252M238 99V164',
  torso: 'M109 62V108',
  leg: 'M110 114H158V156H172',
  arm: 'M112 62L136 88H174',
  cuff: 'M119 69.5L129 80.5',
  tube: 'M132 68C156 44 176 84 200 80',
  pulse: 'M208 78H213L216 73L220 83L223 78H228',
};

/** A person seated at a table: back supported, feet flat, and the cuff at heart height. */
export function PostureIllustration(): ReactElement {
  const white = useColor('white');
  const brand = useColor('brand');
  const brandLight = useColor('brand-light');
  const brandDark = useColor('brand-dark');
  const brandSalt = useColor('brand-salt');
  return (
    <View aria-hidden className="h-48 overflow-hidden rounded-3xl bg-brand">
      <Svg width="100%" height="100%" viewBox="0 0 320 184">
        <Circle cx={164} cy={110} r={124} fill={brandLight} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={PATHS.floor} stroke={brandDark} strokeWidth={4} />
          <Path d={PATHS.chair} stroke={brandDark} strokeWidth={7} />
          <Path d={PATHS.table} stroke={brandDark} strokeWidth={7} />
          <Circle cx={111} cy={30} r={14} fill={white} />
          <Path d={PATHS.torso} stroke={white} strokeWidth={28} />
          <Path d={PATHS.leg} stroke={white} strokeWidth={16} />
          <Path d={PATHS.arm} stroke={white} strokeWidth={13} />
          <Path d={PATHS.cuff} stroke={brandSalt} strokeWidth={20} strokeLinecap="butt" />
          <Path d={PATHS.tube} stroke={brandSalt} strokeWidth={2.5} />
          <Rect x={198} y={63} width={40} height={32} rx={8} fill={white} />
          <Path d={PATHS.pulse} stroke={brand} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}
