import type { Routine } from '@hair/core/wash';
import GripVertical from '@lucide/icons/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { COLUMN, Icon, radius, TARGET } from '../../../ui';

type Step = Routine['steps'][number];

interface Props {
  steps: Step[];
  onReorder: (steps: Step[]) => void;
  renderStep: (step: Step, index: number, handle: ReactNode) => ReactNode;
  above: ReactElement;
  below: ReactElement;
}

/** The editor's whole scrolling area, so that a step dragged to its edge scrolls it. */
export function DraggableSteps({ steps, onReorder, renderStep, above, below }: Props) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        data={steps}
        keyExtractor={({ id }) => id}
        onDragEnd={({ data }) => onReorder(data)}
        renderItem={({ item, drag, isActive }) => (
          <View style={styles.cell}>
            <View style={isActive && styles.lifted}>
              {renderStep(
                item,
                steps.indexOf(item),
                <View
                  aria-hidden
                  testID={`drag ${item.title}`}
                  onStartShouldSetResponder={() => true}
                  onResponderGrant={drag}
                  style={[styles.handle, Platform.OS === 'web' && GRABBABLE]}
                >
                  <Icon shape={GripVertical} color="quiet" />
                </View>,
              )}
            </View>
          </View>
        )}
        ListHeaderComponent={above}
        ListFooterComponent={below}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        contentContainerStyle={styles.column}
      />
    </GestureHandlerRootView>
  );
}

// CSS that React Native's types lack. Without it a browser takes a finger on the handle for a scroll.
const GRABBABLE = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN.normal,
    alignSelf: 'center',
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  cell: { paddingVertical: 4 },
  lifted: { borderRadius: radius.card, boxShadow: '0 4px 16px #00000040' },
  handle: { width: TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
