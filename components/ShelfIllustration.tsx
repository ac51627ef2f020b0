// Three imaginary game boxes on a shelf, for onboarding and empty states.
import type { ReactNode } from "react";
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";
import { useId } from "react";

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 116;
const SHELF_TOP = 108;
const BAND_HEIGHT = 13;

interface BoxProps {
  left: number;
  width: number;
  height: number;
  band: string;
  sky: [top: string, bottom: string];
  children: ReactNode;
}

function GameBox({ left, width, height, band, sky, children }: BoxProps) {
  const id = useId().replace(/\W/g, "");
  return (
    <G transform={`translate(${left} ${SHELF_TOP - height})`}>
      <Defs>
        <ClipPath id={`clip${id}`}>
          <Rect width={width} height={height} rx={4} />
        </ClipPath>
        <LinearGradient id={`sky${id}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.1" stopColor={sky[0]} />
          <Stop offset="0.75" stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#clip${id})`}>
        <Rect width={width} height={height} fill={`url(#sky${id})`} />
        {children}
        <Rect width={width} height={BAND_HEIGHT} fill={band} />
        <Rect x={6} y={5} width={width * 0.35} height={3} rx={1.5} fill="#FFFFFF" opacity={0.85} />
        <Rect x={6} y={height - 19} width={width * 0.62} height={5} rx={2.5} fill="#FFFFFF" />
        <Rect x={6} y={height - 11} width={width * 0.36} height={5} rx={2.5} fill="#FFFFFF" />
      </G>
    </G>
  );
}

export function ShelfIllustration({ maxWidth = VIEW_WIDTH }: { maxWidth?: number }) {
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      width="100%"
      height={(maxWidth * VIEW_HEIGHT) / VIEW_WIDTH}
    >
      <GameBox left={10} width={75} height={105} band="#1D4FA8" sky={["#5A1515", "#F0642F"]}>
        <Circle cx={26} cy={42} r={16} fill="#FFD166" />
        <Path d="M0 62h9v-8h9v14h10v-10h9v8h9v-22h10v12h9v-18h10v67H0z" fill="#8C2A1C" />
        <Path d="M0 74h13v-6h12v9h14v-7h13v5h12v-8h11v38H0z" fill="#3A0F12" />
      </GameBox>
      <GameBox left={93} width={125} height={89} band="#5B4B9E" sky={["#3D1A56", "#F04A7E"]}>
        <Path
          d="M16 26h.1M34 38h.1M48 22h.1M24 48h.1M112 22h.1"
          stroke="#FFFFFF"
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        <Circle cx={82} cy={40} r={18} fill="#FFC15E" />
        <Ellipse
          cx={82}
          cy={40}
          rx={30}
          ry={7}
          transform="rotate(-18 82 40)"
          fill="none"
          stroke="#FFF3EC"
          strokeWidth={1.8}
        />
        <Path d="M0 64q50-13 125 3v22H0z" fill="#1E1048" />
      </GameBox>
      <GameBox left={226} width={84} height={84} band="#555B66" sky={["#0B3B42", "#2BB596"]}>
        <Circle cx={46} cy={38} r={15} fill="#F6E58D" />
        <Path d="M0 52l16-12 15 11 13-7 17 9 13-11 10 7v35H0z" fill="#12675F" />
        <Path d="M0 60l20-7 19 7 22-6 23 7v23H0z" fill="#07302F" />
      </GameBox>
      <Rect y={SHELF_TOP} width={VIEW_WIDTH} height={6} rx={2} fill="#C99A62" />
    </Svg>
  );
}
