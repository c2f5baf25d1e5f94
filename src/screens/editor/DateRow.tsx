import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { getFirstAccessibleDate } from '../../domain/access';
import { formatLongDate, formatShortDate } from '../../domain/dateFormat';
import type { DateKey } from '../../domain/dateKey';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { rowStyles } from '../../ui/PressableRow';
import { RowContent } from '../../ui/RowContent';

interface DateRowProps {
  date: DateKey;
  /** The date of a logged day is fixed. Picking another date then switches to that day. */
  isLogged: boolean;
  onChange: (date: DateKey) => void;
}

export function DateRow({ date, isLogged, onChange }: DateRowProps) {
  const { DatePicker } = useAppStore().services.pickers;
  const { today, isPro } = useAccessContext();
  const cardStyle = useCardStyle();
  return (
    <DatePicker
      label={isLogged ? 'Pick another day' : 'Date'}
      value={date}
      valueText={formatLongDate(date, today)}
      minDate={getFirstAccessibleDate(today, isPro)}
      maxDate={today}
      onChange={onChange}
      style={[cardStyle, rowStyles.row]}
    >
      <RowContent
        title={isLogged ? 'Already logged' : 'Date'}
        accessory={
          <AppText preset="bodyStrong" color="accent">
            {isLogged ? 'Pick another day' : formatShortDate(date)}
          </AppText>
        }
      />
      <Icon glyph={ChevronDown} color="textSecondary" size={18} />
    </DatePicker>
  );
}
