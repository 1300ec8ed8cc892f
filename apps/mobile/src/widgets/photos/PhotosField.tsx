import Camera from '@lucide/icons/icons/camera';
import Images from '@lucide/icons/icons/images';
import ScanFace from '@lucide/icons/icons/scan-face';
import X from '@lucide/icons/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import type { PhotoSource } from '../../ports/photos';
import type { EditedPhoto, PhotoSlot } from '../../services/photos';
import { Button, Field, Icon, Press, radius, Row, TARGET, Text, themed } from '../../ui';
import type { FieldProps } from '../../ui/Field';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoEditor } from './usePhotoEditor';

const SOURCES = [
  { source: 'camera', icon: Camera, add: 'Take photo', replace: 'Retake' },
  { source: 'gallery', icon: Images, add: 'Choose photo', replace: 'Choose another' },
] as const;

interface Props<Slot> extends FieldProps {
  value: readonly Slot[];
  onChange: (value: (Slot | EditedPhoto)[]) => unknown;
  max: number;
}

/** A form's photos. Nothing is stored until the form hands its value to `photoService.keepAll`. */
export function PhotosField<Slot extends PhotoSlot>({ value, onChange, max, ...field }: Props<Slot>) {
  const styles = useStyles();
  const { pick, blur, editor } = usePhotoEditor();
  const [viewing, view] = useState(-1);
  const viewed = value[viewing];
  const numbered = (words: string, index: number) => (max === 1 ? words : `${words} ${index + 1}`);

  async function add(source: PhotoSource) {
    const photo = await pick(source);
    if (photo) await onChange([...value, photo]);
  }

  async function replace(editing: Promise<EditedPhoto | null>) {
    const photo = await editing;
    if (photo) await onChange(value.map((slot, index) => (index === viewing ? photo : slot)));
  }

  return (
    <Field {...field}>
      {value.length > 0 && (
        <View style={styles.grid}>
          {value.map((slot, index) => (
            <View
              key={typeof slot === 'string' ? slot : slot.id}
              style={[styles.cell, max === 1 && styles.only]}
            >
              <Press aria-label={numbered('View photo', index)} onPress={() => view(index)}>
                <Photo id={slot} size="thumb" label={numbered('Photo', index)} />
              </Press>
              <Press
                aria-label={numbered('Remove photo', index)}
                onPress={() => onChange(value.filter((other) => other !== slot))}
                style={styles.remove}
              >
                <View style={styles.disc}>
                  <Icon shape={X} color="onHero" size={16} />
                </View>
              </Press>
            </View>
          ))}
        </View>
      )}
      {value.length < max && (
        <Row wrap gap={8}>
          {SOURCES.map(({ source, icon, add: label }) => (
            <Press
              key={source}
              onPress={() => add(source)}
              style={[styles.add, value.length > 0 && styles.addMore]}
            >
              <Icon shape={icon} color="primary" size={value.length > 0 ? 20 : 28} />
              <Text variant="label" center>
                {label}
              </Text>
            </Press>
          ))}
        </Row>
      )}
      {viewed === undefined ? (
        editor
      ) : (
        <PhotoViewer id={viewed} label={numbered('Photo', viewing)} onClose={() => view(-1)}>
          {SOURCES.map(({ source, icon, replace: label }) => (
            <Button
              key={source}
              grow
              size="small"
              variant="soft"
              icon={icon}
              label={label}
              onPress={() => replace(pick(source))}
            />
          ))}
          <Button
            grow
            size="small"
            variant="soft"
            icon={ScanFace}
            label="Blur faces"
            onPress={() => replace(blur(viewed))}
          />
          {/* iOS presents a second modal only from inside the first. */}
          {editor}
        </PhotoViewer>
      )}
    </Field>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themed(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.33%', padding: 4 },
  only: { width: '50%' },
  remove: { ...centered, position: 'absolute', top: 4, right: 4, width: TARGET, height: TARGET },
  disc: { padding: 6, borderRadius: 14, backgroundColor: colors.scrim },
  add: {
    ...centered,
    flexGrow: 1,
    minWidth: '45%',
    minHeight: 104,
    gap: 8,
    padding: 8,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  addMore: { flexDirection: 'row', minHeight: 52 },
}));
