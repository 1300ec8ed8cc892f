export type { EditedPhoto } from './pipeline';
export { photoService, photoSlotsSchema, type PhotoSlot } from './service';
