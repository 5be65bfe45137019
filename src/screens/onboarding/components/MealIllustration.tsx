import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import { formatSalt } from '@/i18n/formatNumber';
import { IllustrationFrame } from './IllustrationFrame';
import { IllustrationLabel } from './IllustrationLabel';

const VIEWFINDER_PATH =
  'M44 84V62a20 20 0 0 1 20-20h22M264 42h22a20 20 0 0 1 20 20v22M306 262v22a20 20 0 0 1-20 20h-22M86 304H64a20 20 0 0 1-20-20v-22';
const STEAM_PATH = 'M140 96c-12-14 12-20 0-34M175 92c-12-14 12-20 0-34M210 96c-12-14 12-20 0-34';
const NOODLES_PATH = 'M102 166a48 48 0 0 1 96 0M118 166a32 32 0 0 1 64 0M134 166a16 16 0 0 1 32 0';
const BOWL_PATH = 'M84 164h182a6 6 0 0 1 6 7c-6 48-46 78-97 78s-91-30-97-78a6 6 0 0 1 6-7z';

export function MealIllustration(): ReactElement {
  const { t } = useTranslation();
  const saltColor = useColor('brand-salt');
  const brandColor = useColor('brand');
  return (
    <IllustrationFrame
      labels={
        <IllustrationLabel
          icon={Camera}
          label={t('onboarding.saltSample', { amount: formatSalt(2.4) })}
          className="bottom-4 self-center"
        />
      }
    >
      <G fill="none" strokeWidth={6} strokeLinecap="round">
        <Path d={VIEWFINDER_PATH} stroke="white" />
        <Path d={STEAM_PATH} stroke="white" opacity={0.45} />
        <Path d={NOODLES_PATH} stroke={saltColor} strokeWidth={10} />
      </G>
      <Circle cx={226} cy={158} r={30} fill="white" opacity={0.85} />
      <Circle cx={226} cy={156} r={14} fill={saltColor} />
      <Rect x={141} y={238} width={68} height={22} rx={7} fill="white" opacity={0.75} />
      <Path d={BOWL_PATH} fill="white" />
      <Path
        d="M104 188h142"
        stroke={brandColor}
        strokeWidth={6}
        strokeLinecap="round"
        strokeDasharray="0.1 15.7"
        opacity={0.5}
      />
    </IllustrationFrame>
  );
}
