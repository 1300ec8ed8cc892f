export { Button, IconButton, TextButton } from './Button';
export { Card, ListRow, RowGroup, RowText } from './Card';
export { Chip, ChipChoice, ChipMultiChoice, optionsOf, toggled, type Option } from './Chips';
export { CardChoice, CheckMark, CheckRow, ChoiceCard, SwitchRow } from './choices';
export { Coil, Strands, type CoilShape } from './Coil';
export { useFeedback } from './feedback';
export { FeedbackProvider } from './FeedbackProvider';
export { Field, FieldError } from './Field';
export { FormButton, FormText } from './form';
export { Icon, type IconShape } from './Icon';
export { Outlet } from './layers';
export { Later } from './Later';
export { Divider, Row, Section, Stack } from './layout';
export { Badge, Notice } from './Notice';
export { PickerField } from './PickerField';
export { Press } from './Press';
export { Measure, ProgressBar, Segments } from './progress';
export { RatingInput, Stars } from './Rating';
export { ListScreen, Screen, useGoBack } from './Screen';
export { Sheet } from './Sheet';
export { EmptyState, Loading } from './states';
export { Stepper } from './Stepper';
export { Text } from './Text';
export { SearchField, TextField } from './TextField';
export {
  prepareStyles,
  ThemeContext,
  themed,
  useProvided,
  useTheme,
  type PickerProps,
  type UiHost,
} from './theme';
export { COLUMN, palettes, radius, TARGET, tones, type Color, type Scheme, type Tone } from './tokens';
export { TrendChart } from './TrendChart';
export { useTextScale } from './useTextScale';
