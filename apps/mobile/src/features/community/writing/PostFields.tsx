import { MAX_POST_IMAGES, postTextSchema, TOPIC_NAMES, type Topic } from '@hair/core/community';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { EditedPhoto } from '../../../services/photos/pipeline';
import { ChipChoice, FormText, optionsOf, Stack } from '../../../ui';
import { PhotosField } from '../../../widgets/photos';
import { Suspended } from '../Contact';
import { useStanding } from '../standing';

export const postFormSchema = postTextSchema.extend({ photos: z.array(z.instanceof(EditedPhoto)) });
type PostValues = z.infer<typeof postFormSchema>;

const TOPIC_OPTIONS = optionsOf(TOPIC_NAMES);

const PROMPTS: Record<Topic, string> = {
  question: 'What’s going on, and what have you tried?',
  wash_day_win: 'What did you use, and in what order?',
  product_letdown: 'What did you hope for, and what did your hair do?',
  length_check: 'How long has it been, and what helped?',
};

interface Props {
  form: UseFormReturn<PostValues, unknown, PostValues>;
  /** How many images the post has already. `children` show them. */
  posted?: number;
  children?: ReactNode;
}

export function PostFields({ form, posted = 0, children }: Props) {
  const { control } = form;
  const standing = useStanding();
  const topic = useController({ control, name: 'topic' });
  const photos = useController({ control, name: 'photos' }).field;
  return (
    <Stack gap={16}>
      {standing?.suspended && <Suspended contactEmail={standing.contactEmail} />}
      <ChipChoice
        label="Topic"
        options={TOPIC_OPTIONS}
        value={topic.field.value}
        onChange={topic.field.onChange}
        error={topic.fieldState.error?.message}
      />
      <FormText control={control} name="title" label="Title" onNext={() => form.setFocus('body')} />
      <FormText
        control={control}
        name="body"
        label="Your post"
        lines={7}
        placeholder={PROMPTS[topic.field.value]}
      />
      {children}
      {posted < MAX_POST_IMAGES && (
        <PhotosField
          label={posted > 0 ? 'More photos' : 'Photos'}
          hint={`Up to ${MAX_POST_IMAGES}. Every member can see them, so tap one to blur a face.`}
          max={MAX_POST_IMAGES - posted}
          value={photos.value}
          onChange={photos.onChange}
        />
      )}
    </Stack>
  );
}
