export { createPostDraft } from './draft';
export { createPostSender } from './sendPost';
export { createThread, type Thread } from './thread';
