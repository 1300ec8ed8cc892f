import { createPostDraft } from '@hair/client/community';
import { accountService } from '../../../services/account';
import { photoService } from '../../../services/photos';

export const draftService = accountService((account, platform) =>
  createPostDraft(account, photoService(account, platform)),
);
