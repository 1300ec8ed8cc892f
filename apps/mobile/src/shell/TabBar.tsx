import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabBarProps } from '../ports/navigators';
import { Box, COLUMN, Press, TARGET, Text, themed } from '../ui';

/** Labels keep their natural widths so that all five fit a small phone, and scroll when text is large. */
export function TabBar({ state, navigation }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const narrow = width < 360;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [overflow, setOverflow] = useState(0);
  const along = state.index / (state.routes.length - 1);
  useEffect(() => {
    if (overflow > 0) scroller.current?.scrollTo({ x: overflow * along, animated: false });
  }, [overflow, along]);

  return (
    <Box role="navigation" style={[styles.bar, { paddingTop: insets.top + 4 }]}>
      <ScrollView
        ref={scroller}
        horizontal
        onContentSizeChange={(needed) => setOverflow(Math.max(0, needed - Math.min(width, COLUMN.normal)))}
        showsHorizontalScrollIndicator={false}
        style={styles.column}
        contentContainerStyle={styles.fill}
      >
        <Box role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const selected = index === state.index;
            return (
              <Press
                key={key}
                role="tab"
                aria-selected={selected}
                onPress={() => navigation.navigate(name)}
                style={[styles.tab, selected && styles.selected]}
              >
                <Text
                  variant={narrow ? 'label' : 'body'}
                  color={selected ? 'primary' : 'quiet'}
                  style={styles.label}
                >
                  {name}
                </Text>
              </Press>
            );
          })}
        </Box>
      </ScrollView>
    </Box>
  );
}

const useStyles = themed(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.soft, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: COLUMN.normal, alignSelf: 'center' },
  fill: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: 4, paddingHorizontal: 12 },
  tab: {
    minHeight: 52,
    minWidth: TARGET,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  label: { fontWeight: '600' },
}));
