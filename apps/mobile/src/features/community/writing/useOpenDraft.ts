import { TOPICS } from '@hair/core/community';
import { PHOTO_SIDES } from '@hair/core/photos';
import { photoIdSchema } from '@hair/core/text';
import { useEffect, useEffectEvent, useState } from 'react';
import { useService } from '../../../services/account';
import { usePlatform } from '../../../services/app';
import { useNav, type Routes } from '../../../services/navigation';
import { photoService } from '../../../services/photos';
import { finish, printed } from '../../../services/photos/pipeline';
import { useFeedback } from '../../../ui';
import { draftService } from './draft';

export type Seed = NonNullable<Routes['NewPost']>;
export type OpenedDraft = Awaited<ReturnType<ReturnType<typeof draftService>['open']>>;

/** Her draft, once it has loaded. What another screen sent replaces it only if she says so. */
export function useOpenDraft({ topic, title, photoId }: Seed): OpenedDraft | undefined {
  const nav = useNav();
  const draft = useService(draftService);
  const { read } = useService(photoService);
  const { darkroom } = usePlatform().photos;
  const { confirm, fail } = useFeedback();
  const [opened, setOpened] = useState<OpenedDraft>();
  const wantedTopic = TOPICS.find((each) => each === topic);

  /** The post gets a photo of its own, so deleting either one leaves the other. */
  async function copyOf(id: string) {
    const print = printed(await darkroom.develop(await read(id), { longestSide: PHOTO_SIDES.full }));
    return finish(darkroom, print, false);
  }

  async function plant() {
    const agreed =
      !draft.exists.get() ||
      (await confirm({
        title: 'Replace your draft?',
        message: 'You have a post that you haven’t finished. Starting this one discards it.',
        confirm: 'Replace',
        cancel: 'Keep my draft',
        destructive: true,
      }));
    if (!agreed) return;
    const id = photoIdSchema.safeParse(photoId).data;
    const photos = id === undefined ? [] : [await copyOf(id)];
    await draft.discard();
    await draft.keepPhotos(photos);
    await draft.keepText({ topic: wantedTopic, title, photos });
  }

  const open = useEffectEvent(async () => {
    if (title || photoId) {
      await plant().catch(fail);
      // A reload must find her draft, and not start it over.
      nav.setParams({ topic: undefined, title: undefined, photoId: undefined });
    }
    return draft.open(wantedTopic);
  });

  useEffect(() => {
    open().then(setOpened, fail);
  }, [fail]);

  return opened;
}
