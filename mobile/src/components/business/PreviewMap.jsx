import Truck from 'lucide-react-native/icons/truck';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/styles/theme';

const LAND = '#ECEEF1';
const PARK = '#D3E8CF';
const WATER = '#BFDBF2';

/** A drawing of a few streets, with the van and the door in the business's colours. */
export default function PreviewMap({ palette }) {
  return (
    <View className="h-32 items-center justify-center pb-5">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 320 128" preserveAspectRatio="xMidYMid slice">
          <Rect width={320} height={128} fill={LAND} />
          <Path d="M62 0h62l-6 48-62 14Z" fill={PARK} />
          <Path d="M290 0c-14 40 20 70 0 128h30V0Z" fill={WATER} />
          <G fill="none" stroke={colors.white} strokeLinecap="round">
            <Path d="M0 84c60-10 110-28 160-30s100 10 160 2" strokeWidth={12} />
            <Path
              d="M54 0 38 128M132 0l-14 128M206 0l10 128M0 22l50 4M212 92l74 8"
              strokeWidth={6}
            />
          </G>
          <Path
            d="M250 58s-13-11-13-22a13 13 0 0 1 26 0c0 11-13 22-13 22Z"
            fill={palette.accent}
            stroke={colors.white}
            strokeWidth={2}
          />
          <Circle cx={250} cy={36} r={4.5} fill={palette.onAccent} />
        </Svg>
      </View>
      <View
        className="rounded-full border-2 border-white p-2"
        style={{ backgroundColor: palette.primary }}
      >
        <Truck size={20} color={palette.onPrimary} />
      </View>
    </View>
  );
}
