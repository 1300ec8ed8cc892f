import { createThread } from '@hair/client/community';
import { communityRoutes } from '@hair/core/community';
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../../services/account';
import { useObserved, usePlatform } from '../../../services/app';
import { useInvalidate } from '../../../widgets/community/queries';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A post and its replies, live for as long as the screen is in view. */
export function useThread(id: string) {
  const account = useAccount();
  const { client } = usePlatform();
  const invalidate = useInvalidate();
  const create = () => createThread(account, { ...client, openSocket: (url) => new WebSocket(url) }, id);
  const [source, setSource] = useState(create);
  const { thread, error } = useObserved(source);
  useFocusEffect(source.follow);

  const looking = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  const cursor = looking && thread?.post.mine ? thread.cursor : 0;
  useEffect(() => {
    if (cursor === 0) return;
    account.api
      .call(communityRoutes.markRead, { params: { id }, body: { cursor } })
      // The replies then stay marked as new, which loses nothing.
      .then(invalidate, () => undefined);
  }, [account, id, cursor, invalidate]);

  return {
    thread,
    error,
    refresh: source.refresh,
    /** Reads it all again. A block changes what she may see without changing any reply. */
    reload: () => setSource(create),
  };
}
