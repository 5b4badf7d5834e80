import { type ReactElement, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { glide } from '@/lib/device/motion';

import { classes } from './classes';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const index = options.findIndex((option) => option.value === value);
  const [position] = useState(() => new Animated.Value(index));
  const [thumbWidth, setThumbWidth] = useState(0);
  useEffect(() => glide(position, index, 180).start(), [index, position]);

  return (
    <View className={classes('rounded-xl border border-line bg-card', className)}>
      <Animated.View
        onLayout={({ nativeEvent }) => setThumbWidth(nativeEvent.layout.width)}
        style={{
          position: 'absolute',
          height: '100%',
          width: `${100 / options.length}%`,
          transform: [{ translateX: Animated.multiply(position, thumbWidth) }],
        }}
      >
        <View className="m-1 flex-1 rounded-lg border border-white/10 bg-white/10" />
      </Animated.View>
      <View role="tablist" aria-label={label} className="flex-row">
        {options.map((option) => (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 items-center justify-center rounded-xl"
          >
            <Txt
              variant="row"
              weight="strong"
              color={option.value === value ? 'ink' : 'faint'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className={classes(options.length > 3 && 'max-[359px]:text-meta')}
            >
              {option.title}
            </Txt>
          </Tap>
        ))}
      </View>
    </View>
  );
}
