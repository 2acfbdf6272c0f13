import { type ReactNode, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The app's emblem: sun over sea and sand, in a circle. */
export function SeaIllustration({ size }: { size: number }): ReactNode {
  const skyId = useId();
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#2C8BC0" />
          <Stop offset="1" stopColor="#8CC6E2" />
        </LinearGradient>
        <ClipPath id={clipId}>
          <Circle cx="100" cy="100" r="100" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width="200" height="125" fill={`url(#${skyId})`} />
        <Circle cx="128" cy="96" r="26" fill="#FFE3A1" />
        <Path d="M0 118 Q50 110 100 116 T200 114 V200 H0Z" fill="#1A9BBF" />
        <Path d="M0 131 Q50 140 100 131 T200 130 V200 H0Z" fill="#0D7FA4" />
        <Path d="M0 148 Q50 136 105 147 T200 146 V200 H0Z" fill="#07607F" />
        <Path d="M0 168 Q60 154 115 163 T200 162 V200 H0Z" fill="#EFDDB4" />
      </G>
    </Svg>
  );
}
