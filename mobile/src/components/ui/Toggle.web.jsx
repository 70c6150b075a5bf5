import { View } from 'react-native';

// react-native-web's Switch holds an input of its own, which would be a control inside a control.
export default function Toggle({ value }) {
  const track = value ? 'items-end bg-success' : 'items-start bg-outline';
  return (
    <View className={`w-[51px] rounded-full p-0.5 ${track}`}>
      <View className="h-[27px] w-[27px] rounded-full bg-white" />
    </View>
  );
}
