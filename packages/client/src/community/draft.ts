import { communityRoutes, type PostText, type Topic } from '@hair/core/community';
import { v4 as newId } from 'uuid';
import { isRefusal, ReadableError } from '../errors';
import type { Account } from '../types';
import { createPostSender, type NewImage, type OutgoingPost } from './sendPost';

const NAME = 'post-draft';

interface Stored {
  /** The id that the post will have, however many attempts it takes. */
  id: string;
  text: Partial<PostText>;
  /** She has tried to publish it, so the server may have it. */
  tried?: boolean;
}

interface DraftPhotos<Photo> {
  hold: (draft: string, photos: readonly Photo[]) => Promise<void>;
  held: (draft: string) => Promise<Photo[]>;
}

/** The one post that she is writing, kept on this device until the server has it. */
export function createPostDraft<Photo extends NewImage>(
  account: Account,
  { hold, held }: DraftPhotos<Photo>,
) {
  const { api } = account;
  const stored = account.value<Stored>(NAME);
  const send = createPostSender(api);
  const change = (changes: Partial<Stored>) =>
    stored.set({ id: newId(), text: {}, ...stored.get(), ...changes });

  const isPublished = (id: string) =>
    api.call(communityRoutes.thread, { params: { id }, query: {} }, { timeoutMs: 3000 }).then(
      () => true,
      () => false,
    );

  async function discard(): Promise<void> {
    await Promise.all([stored.set(undefined), hold(NAME, [])]);
  }

  return {
    exists: { get: () => stored.get() !== undefined, subscribe: stored.subscribe },
    discard,

    /** `published` means that an attempt which seemed to fail did reach the server. */
    async open(startingTopic: Topic = 'question') {
      const draft = stored.get();
      const { topic = startingTopic, title = '', body = '' } = draft?.text ?? {};
      return {
        values: { topic, title, body, photos: draft ? await held(NAME) : [] },
        published: draft?.tried === true && (await isPublished(draft.id)),
      };
    },

    /** A draft that she has emptied is over, so whatever she writes next is another post. */
    keepText: ({ photos, ...text }: Partial<PostText> & { photos: readonly Photo[] }) =>
      text.title || text.body || photos.length > 0 ? change({ text }) : stored.set(undefined),

    keepPhotos: (photos: readonly Photo[]) => hold(NAME, photos),

    /** Resolves to the post's id. */
    async publish(post: OutgoingPost): Promise<string> {
      const id = stored.get()?.id ?? newId();
      await change({ id, tried: true });
      await send(id, post).catch(async (error: unknown) => {
        if (!isRefusal(error, 'not_found')) throw error;
        await change({ id: newId(), tried: false });
        throw new ReadableError('You posted this before, then deleted it. Try again to make it a new post.');
      });
      await discard();
      return id;
    },
  };
}
