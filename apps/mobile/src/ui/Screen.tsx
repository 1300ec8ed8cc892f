import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import { Children, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './Box';
import { Icon } from './Icon';
import { Outlet } from './layers';
import { Row, Stack } from './layout';
import { Press } from './Press';
import { SCROLLING } from './scrolling';
import { Text } from './Text';
import { themed, useTheme } from './theme';
import { COLUMN, TARGET } from './tokens';
import { useSystemBack } from './useSystemBack';

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** At the top right: beside Back, or beside a tab's title. */
  action?: ReactNode;
  /** Replaces what Back does; null removes it. Tabs have no Back. */
  onBack?: (() => unknown) | null;
  /** The main action, which stays in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** For staff queues, which may use a wide window. */
  wide?: boolean;
  children?: ReactNode;
}

/** Goes back, or to the first screen when this one was opened by a link. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const routes =
      navigation
        .getState()
        ?.routeNames.slice(0, 1)
        .map((name) => ({ name })) ?? [];
    navigation.dispatch(navigation.canGoBack() ? CommonActions.goBack() : CommonActions.reset({ routes }));
  };
}

const useIsTab = () => useNavigation().getState()?.type === 'tab';

/** Back, the footer and toasts, around content that does its own scrolling. */
export function ScreenFrame({ action, onBack, footer, wide, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Form } = useTheme();
  const goBack = useGoBack();
  const isTab = useIsTab();
  useSystemBack(onBack);
  const column = [styles.column, wide && styles.wide];
  return (
    <Form>
      <Box role="main" style={styles.screen}>
        {!isTab && (
          <Row spread wrap gap={0} style={[column, { paddingTop: insets.top + 8 }]}>
            {onBack === null ? (
              <Box />
            ) : (
              <Press onPress={onBack ?? goBack} style={styles.back}>
                <Icon shape={ChevronLeft} />
                <Text variant="strong">Back</Text>
              </Press>
            )}
            {action}
          </Row>
        )}
        {children}
        <Box
          style={[
            column,
            styles.underToasts,
            footer
              ? [styles.footer, { marginBottom: Math.max(insets.bottom, 16) }]
              : { marginBottom: insets.bottom, bottom: 16 },
          ]}
        >
          <Toasts />
          {footer}
        </Box>
      </Box>
    </Form>
  );
}

// A component of its own, so that a change of focus redraws nothing else.
const Toasts = () => useIsFocused() && <Outlet layer="toast" />;

function Heading({ title, subtitle, action }: ScreenProps) {
  const isTab = useIsTab();
  if (title === undefined) return null;
  const words = (
    <Text variant="title" level={1}>
      {title}
    </Text>
  );
  return (
    <Stack gap={4}>
      {isTab ? (
        <Row spread wrap gap={0}>
          {words}
          {action}
        </Row>
      ) : (
        words
      )}
      {Boolean(subtitle) && <Text color="quiet">{subtitle}</Text>}
    </Stack>
  );
}

/** About as many of a screen's parts, or a list's rows, as fill its top. */
const FIRST_PARTS = 2;

/** A tap is answered with the top of the screen, and the rest is drawn just after. */
function TopFirst({ children }: { children: ReactNode }) {
  // While she is still on the first screen, no tap is waiting for what is drawn.
  const first = useNavigation().getState()?.index === 0;
  return Children.toArray(children).slice(0, useDeferredValue(Infinity, first ? undefined : FIRST_PARTS));
}

/** The scrolling part of a screen, with its heading. */
export function ScreenBody({ children, ...props }: ScreenProps) {
  const styles = useStyles();
  return (
    <ScrollView
      {...SCROLLING}
      contentContainerStyle={[styles.column, styles.content, props.wide && styles.wide]}
    >
      <Heading {...props} />
      <TopFirst>{children}</TopFirst>
    </ScrollView>
  );
}

/** A screen whose content scrolls between Back and the footer. */
export const Screen = (props: ScreenProps) => (
  <ScreenFrame {...props}>
    <ScreenBody {...props} />
  </ScreenFrame>
);

interface ListProps<Item>
  extends ScreenProps, Pick<FlatListProps<Item>, 'onEndReached' | 'onRefresh' | 'refreshing'> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty?: ReactElement;
  /** After the last item. */
  end?: ReactElement;
}

/** A screen for a list of any length. `children` scroll with it, above the items. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  end,
  onEndReached,
  onRefresh,
  refreshing,
  children,
  ...props
}: ListProps<Item>) {
  const styles = useStyles();
  const whole = useDeferredValue(true, false);
  return (
    <ScreenFrame {...props}>
      <FlatList
        data={whole ? items : items.slice(0, FIRST_PARTS)}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={
          <Stack>
            <Heading {...props} />
            {children}
          </Stack>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={whole ? end : undefined}
        onEndReached={whole ? onEndReached : undefined}
        onRefresh={onRefresh}
        refreshing={refreshing}
        initialNumToRender={6}
        maxToRenderPerBatch={4}
        windowSize={5}
        {...SCROLLING}
        contentContainerStyle={[styles.column, styles.content, props.wide && styles.wide]}
      />
    </ScreenFrame>
  );
}

const useStyles = themed(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: COLUMN.normal, alignSelf: 'center', paddingHorizontal: 16 },
  wide: { maxWidth: COLUMN.wide },
  content: { flexGrow: 1, gap: 12, paddingTop: 12, paddingBottom: 16 },
  back: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, marginLeft: -4, paddingRight: 16 },
  underToasts: { position: 'relative' },
  footer: { gap: 8, paddingTop: 8 },
}));
