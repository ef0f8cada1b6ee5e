import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { logoColors } from '@/constants/theme';

export function Logo({ size = 32 }: { size?: number }): ReactElement {
  const gradientId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logoColors.gradientStart} />
          <Stop offset="1" stopColor={logoColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={64} height={64} rx={17} fill={`url(#${gradientId})`} />
      <Path
        d="M22 13H43A7 7 0 0 1 50 20V39A7 7 0 0 1 43 46H36L27.6 52.7C26.6 53.5 25 52.8 25 51.4V46H22A6 6 0 0 1 16 40V19A6 6 0 0 1 22 13Z"
        fill={logoColors.page}
      />
      <Path
        d="M27.5 25.5H42M27.5 33.5H36.5"
        stroke={logoColors.lines}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
      <Path
        d="M13 21.5H19.5M13 29.5H19.5M13 37.5H19.5"
        stroke={logoColors.binding}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
