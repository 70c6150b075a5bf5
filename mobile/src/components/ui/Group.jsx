import { Children } from 'react';
import { View } from 'react-native';
import Overline from './Overline';
import Text from './Text';

/** A captioned list of Rows and SwitchRows, with a divider between each two. */
export default function Group({ title, footer, children }) {
  return (
    <View className="gap-2">
      <View className="overflow-hidden rounded-xl border border-line bg-white">
        {title ? (
          <Overline role="heading" className="px-4 pb-1 pt-4">
            {title}
          </Overline>
        ) : null}
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-soft' : ''}>
            {row}
          </View>
        ))}
      </View>
      {footer ? (
        <Text variant="detail" className="px-4">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
