import { newId } from '@hair/client';
import { blankIngredient, editorRoutes, ingredientNameSchema } from '@hair/core/catalogue/editing';
import { FAMILIES, FAMILY_NAMES, TAG_NAMES, TAGS, type Ingredient } from '@hair/core/ingredients';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import * as z from 'zod';
import { changedFields, submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import type { Routes } from '../../services/navigation';
import { useReader } from '../../services/reader';
import {
  ChipMultiChoice,
  FormButton,
  FormText,
  Loading,
  optionsOf,
  Screen,
  Stack,
  useFeedback,
  useGoBack,
} from '../../ui';
import { Missing } from '../../widgets/Missing';
import { blankAsNull, linesOf } from './fields';
import { useSave } from './queries';

const schema = z.object({
  inciName: ingredientNameSchema,
  everydayName: blankAsNull.pipe(ingredientNameSchema.nullable()),
  aliases: linesOf(ingredientNameSchema),
  tags: z.array(z.enum(TAGS)),
  families: z.array(z.enum(FAMILIES)),
});

const missingFrom = (names: readonly string[], others: readonly string[]) =>
  others.filter((name) => !names.includes(name));

interface Props {
  title: string;
  ingredient: Ingredient;
  suggestedName?: string;
}

function IngredientForm({ title, ingredient, suggestedName }: Props) {
  const save = useSave();
  const goBack = useGoBack();
  const { toast } = useFeedback();
  const [opened] = useState({
    ...ingredient,
    tags: [...ingredient.tags],
    families: [...ingredient.families],
  });
  const form = useZodForm(schema, {
    ...opened,
    inciName: suggestedName ?? opened.inciName,
    everydayName: opened.everydayName ?? '',
    aliases: opened.aliases.join('\n'),
  });
  const { control } = form;
  const release = useLeaveGuard(form.formState.isDirty);

  const submit = submitter(form, async ({ aliases, ...fields }) => {
    await save(editorRoutes.saveIngredient, {
      params: { id: opened.id },
      body: {
        ...changedFields(opened, fields),
        addAliases: missingFrom(opened.aliases, aliases),
        removeAliases: missingFrom(aliases, opened.aliases),
      },
    });
    toast(`Saved ${fields.inciName}`);
    release();
    goBack();
  });

  return (
    <Screen title={title} footer={<FormButton control={control} label="Save" onPress={submit} />}>
      <Stack gap={16}>
        <FormText
          control={control}
          name="inciName"
          label="INCI name"
          autoCapitalize="words"
          autoCorrect={false}
          onNext={() => form.setFocus('everydayName')}
        />
        <FormText
          control={control}
          name="everydayName"
          label="Everyday name (optional)"
          hint="What members would call it, such as shea butter."
          onNext={() => form.setFocus('aliases')}
        />
        <FormText
          control={control}
          name="aliases"
          label="Aliases"
          lines={4}
          autoCorrect={false}
          hint="Other ways that labels print it, one on each line."
        />
        <Controller
          control={control}
          name="tags"
          render={({ field }) => (
            <ChipMultiChoice
              label="Tags"
              hint="Protein, drying alcohol and buildup silicone raise flags, so they change members’ verdicts."
              options={optionsOf(TAG_NAMES)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="families"
          render={({ field }) => (
            <ChipMultiChoice
              label="Families"
              hint="A member who dislikes a family is warned about everything in it."
              options={optionsOf(FAMILY_NAMES)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Stack>
    </Screen>
  );
}

export default function IngredientScreen({ id, name }: NonNullable<Routes['CatalogueIngredient']>) {
  const reader = useReader();
  const [blank] = useState(() => blankIngredient(newId()));
  if (!id) return <IngredientForm title="Add an ingredient" ingredient={blank} suggestedName={name} />;
  if (!reader) return <Loading />;
  const ingredient = reader.ingredient(id);
  return ingredient ? (
    <IngredientForm key={id} title="Edit ingredient" ingredient={ingredient} />
  ) : (
    <Missing what="ingredient" />
  );
}
