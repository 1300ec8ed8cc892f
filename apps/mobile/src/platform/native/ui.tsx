import { dayOf, instantOf } from '@hair/core/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Fragment, useState } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';
import {
  Circle,
  Ellipse,
  G,
  Line,
  Path,
  Polygon,
  Polyline,
  Rect,
  Svg,
  type SvgProps,
} from 'react-native-svg';
import { Button, Press, Sheet, useTheme, type PickerProps, type TargetProps, type UiHost } from '../../ui';

// Noon, and a day on which no clocks change, so that neither half of a Date can shift the other.
const CONVERT = {
  date: {
    toDate: (day: string) => new Date(instantOf(day, '12:00')),
    toValue: (date: Date) => dayOf(date.getTime()),
  },
  time: {
    toDate: (time: string) => new Date(instantOf('2026-01-15', time)),
    toValue: (date: Date) => date.toTimeString().slice(0, 5),
  },
};

function Picker({ mode, label, value, shown, min, max, onChange, children }: PickerProps) {
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const { toDate, toValue } = CONVERT[mode];
  const limits = {
    mode,
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  };

  function open() {
    const first = value ?? max ?? min;
    const start = first ? toDate(first) : new Date();
    if (Platform.OS === 'ios') setDraft(start);
    else
      DateTimePickerAndroid.open({
        ...limits,
        value: start,
        onValueChange: (_event, date) => onChange(toValue(date)),
      });
  }

  function choose(date: Date) {
    setDraft(null);
    onChange(toValue(date));
  }

  return (
    <>
      <Press aria-label={`${label}, ${shown}`} onPress={open}>
        {children}
      </Press>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...limits}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={colors.primary}
            style={{ alignSelf: 'center' }}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const target = ({ style, ...rest }: TargetProps) => (
  <Pressable style={({ pressed }) => [style, pressed && { opacity: 0.7 }]} {...rest} />
);

// Only a `View` turns `aria-hidden` into what each phone reads.
const Drawing = ({ 'aria-hidden': hidden, ...rest }: SvgProps) => (
  <Svg
    accessibilityElementsHidden={hidden}
    importantForAccessibility={hidden ? 'no-hide-descendants' : 'auto'}
    {...rest}
  />
);

const SVG = {
  svg: Drawing,
  g: G,
  path: Path,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

export const nativeUi: UiHost = {
  fonts:
    Platform.OS === 'ios' ? { serif: 'ui-serif', sans: 'System' } : { serif: 'serif', sans: 'sans-serif' },
  textScale: 1,
  box: (props) => <View {...props} />,
  words: (props) => <Text {...props} />,
  target,
  svg: (tag) => SVG[tag],
  Form: Fragment,
  Picker,
};
