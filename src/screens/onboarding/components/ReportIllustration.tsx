import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import { IllustrationFrame } from './IllustrationFrame';
import { IllustrationLabel } from './IllustrationLabel';

const BAR_HEIGHTS = [48, 58, 40, 50, 34, 28, 24];

export function ReportIllustration(): ReactElement {
  const { t } = useTranslation();
  const saltColor = useColor('brand-salt');
  const brandColor = useColor('brand');
  const darkColor = useColor('brand-dark');
  return (
    <IllustrationFrame
      labels={
        <IllustrationLabel
          icon={Pill}
          label={t('onboarding.doseSample')}
          className="bottom-4 left-4"
        />
      }
    >
      <Rect
        x={84}
        y={48}
        width={190}
        height={244}
        rx={20}
        fill="white"
        opacity={0.25}
        transform="rotate(-8 175 175)"
      />
      <G transform="rotate(4 175 175)" strokeLinecap="round" strokeLinejoin="round">
        <Rect x={84} y={44} width={190} height={244} rx={20} fill="white" />
        <Rect x={106} y={70} width={92} height={13} rx={6.5} fill={darkColor} />
        <Rect x={106} y={92} width={124} height={8} rx={4} fill={darkColor} opacity={0.2} />
        <Path
          d="M110 142l23-16 23 24 23-10 23 20 23-4 23 14"
          fill="none"
          stroke={brandColor}
          strokeWidth={5}
        />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={106 + index * 22}
            y={250 - height}
            width={14}
            height={height}
            rx={5}
            fill={saltColor}
          />
        ))}
        <Circle cx={268} cy={58} r={28} fill={saltColor} />
        <Path d="M256 58l9 9 16-18" fill="none" stroke={darkColor} strokeWidth={6} />
      </G>
    </IllustrationFrame>
  );
}
