import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { IconTile } from './IconTile';
import { PressableRow, rowStyles } from './PressableRow';
import { RowContent, type RowContentProps } from './RowContent';
import type { Tone } from './tokens';

interface ListRowProps extends RowContentProps {
  glyph: Glyph;
  tone?: Tone;
  /** Makes the row a button. */
  onPress?: () => void;
  /** What a screen reader says after the title. Defaults to `detail`. */
  description?: string;
}

export function ListRow({ glyph, tone, onPress, description, ...contentProps }: ListRowProps) {
  const content = (
    <>
      <IconTile glyph={glyph} tone={tone} />
      <RowContent {...contentProps} />
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={rowStyles.row}>
        {content}
      </View>
    );
  }
  const label = [contentProps.title, description ?? contentProps.detail].filter(Boolean).join(', ');
  return (
    <PressableRow label={label} onPress={onPress}>
      {content}
      <Icon glyph={ChevronRight} color="textSecondary" size={18} />
    </PressableRow>
  );
}
