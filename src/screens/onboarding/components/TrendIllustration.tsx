import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path, Rect } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import { formatPressure, formatSalt } from '@/i18n/formatNumber';
import { IllustrationFrame } from './IllustrationFrame';
import { IllustrationLabel } from './IllustrationLabel';

const BAR_TOPS = [218, 188, 236, 212, 258, 272, 286];
const TREND_PATH =
  'M40 134c22 0 23-28 45-28s23 46 45 46 23-18 45-18 23 42 45 42 23 12 45 12 23 14 45 14';

export function TrendIllustration(): ReactElement {
  const { t } = useTranslation();
  const saltColor = useColor('brand-salt');
  return (
    <IllustrationFrame
      labels={
        <>
          <IllustrationLabel
            icon={HeartPulse}
            label={formatPressure({ systolic: 128, diastolic: 80 })}
            className="top-4 right-4"
          />
          <IllustrationLabel
            icon={Utensils}
            label={t('onboarding.saltSample', { amount: formatSalt(5.2) })}
            className="bottom-4 left-4"
          />
        </>
      }
    >
      {BAR_TOPS.map((top, index) => (
        <Rect
          key={top}
          x={24 + index * 45}
          y={top}
          width={32}
          height={200}
          rx={11}
          fill={saltColor}
        />
      ))}
      <Path d={TREND_PATH} fill="none" stroke="white" strokeWidth={6} strokeLinecap="round" />
      <Circle cx={310} cy={202} r={19} fill="white" opacity={0.25} />
      <Circle cx={310} cy={202} r={9.5} fill="white" />
    </IllustrationFrame>
  );
}
