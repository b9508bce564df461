import Svg, { Rect, Text } from "react-native-svg";

interface DoorJambLabelProps {
  text: string;
}

const BARCODE_LEFT = 18;
const BARCODE_WIDTH = 264;
const BARS_PER_CHARACTER = 4;
const FONT = { fill: "#1F2937", fontFamily: "monospace", textAnchor: "middle" } as const;

/** A drawing of a certification label. Its bars are decorative and encode nothing. */
export function DoorJambLabel({ text }: DoorJambLabelProps) {
  const barCount = text.length * BARS_PER_CHARACTER;
  const barPitch = BARCODE_WIDTH / barCount;
  const barWidths = Array.from({ length: barCount }, (_, index) => {
    const characterCode = text.charCodeAt(Math.floor(index / BARS_PER_CHARACTER));
    const isWide = (characterCode >> (index % BARS_PER_CHARACTER)) % 2 === 1;
    return barPitch * (isWide ? 0.72 : 0.3);
  });

  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 130">
      <Rect width={300} height={130} rx={6} fill="#F5F5F0" />
      <Text {...FONT} x={150} y={20} fontSize={10} fontWeight="bold">
        PREVIEW LABEL · TAP TO SCAN
      </Text>
      <Text {...FONT} x={150} y={35} fontSize={9}>
        GVWR 4300 LB · GAWR F 2400 LB · R 1950 LB
      </Text>
      {barWidths.map((width, index) => (
        <Rect
          key={index}
          x={BARCODE_LEFT + index * barPitch}
          y={46}
          width={width}
          height={52}
          fill={FONT.fill}
        />
      ))}
      <Text {...FONT} x={150} y={117} fontSize={14} fontWeight="bold">
        {text}
      </Text>
    </Svg>
  );
}
