import type { Reply } from '@hair/core/community';
import { count } from '@hair/core/text';
import ArrowDown from '@lucide/icons/icons/arrow-down';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Section, Stack, TextButton } from '../../../ui';
import { COLUMN } from '../../../ui/tokens';

/** This many are always drawn, so the end of a list of no more is known exactly. */
const LATEST = 6;

interface Props {
  replies: readonly Reply[];
  renderReply: (reply: Reply) => ReactElement;
  empty: ReactElement;
  /** While true, the list is on its way to its newest reply. */
  jumping: boolean;
  setJumping: (jumping: boolean) => void;
  /** The post. */
  children: ReactNode;
}

/** To reach the end it folds the earlier replies away, since scrolling there would draw every one of them. */
export function ReplyList({ replies, renderReply, empty, jumping, setJumping, children }: Props) {
  const list = useRef<FlatList<Reply>>(null);
  const [foldedThrough, fold] = useState(0);
  const beforeLatest = replies.at(-LATEST - 1)?.position ?? 0;
  if (jumping && foldedThrough !== beforeLatest) fold(beforeLatest);

  const shown = replies.filter(({ position }) => position > foldedThrough);
  const earlier = replies.length - shown.length;

  function arrive() {
    // A phone reports a layout before it has applied it.
    requestAnimationFrame(() => list.current?.getScrollResponder()?.scrollToEnd({ animated: false }));
    setJumping(false);
  }

  return (
    <FlatList
      ref={list}
      data={shown}
      renderItem={({ item }) => renderReply(item)}
      ListHeaderComponent={
        <Stack>
          {children}
          <Section
            title={replies.length === 0 ? 'No replies yet' : count(replies.length, 'reply', 'replies')}
            action={
              earlier > 0 ? (
                <TextButton label={`Show ${earlier} earlier`} onPress={() => fold(0)} />
              ) : (
                shown.length > LATEST && (
                  <TextButton label="Go to latest" icon={ArrowDown} onPress={() => setJumping(true)} />
                )
              )
            }
          />
        </Stack>
      }
      ListEmptyComponent={empty}
      // Laid out together with the newest reply.
      ListFooterComponent={<View>{jumping && <View onLayout={arrive} />}</View>}
      initialNumToRender={LATEST}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The room below the last reply is for the toast that says it was sent.
  content: {
    width: '100%',
    maxWidth: COLUMN.normal,
    alignSelf: 'center',
    gap: 12,
    padding: 16,
    paddingTop: 12,
    paddingBottom: 44,
  },
});
